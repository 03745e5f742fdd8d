import { CONVENTION_LINE, DISCLAIMER } from '../../content/pillarWords';
import { formatDate } from '../../engine';
import { factLine, openPillars, pillarLine, type Chart } from './describeChart';

export const chartTitle = (chart: Chart): string =>
  `Maya calendar chart for ${formatDate(chart.date)}`;

/** A chart's unlocked facts as plain text. */
export function chartText(chart: Chart): string {
  const pillars = openPillars(chart).map((pillar) =>
    [pillarLine(pillar), ...pillar.details.map(factLine), pillar.note].filter(Boolean).join('\n  '),
  );
  return [chartTitle(chart), ...pillars, CONVENTION_LINE, DISCLAIMER].join('\n\n');
}
