import { signAt, signIndexOf, toneOf } from '../../engine';
import { openPillars, type Chart } from './describeChart';

export interface ComparedFact {
  readonly label: string;
  readonly own: string;
  readonly other: string;
}

function factsOf(chart: Chart): [label: string, value: string][] {
  const sign = signAt(signIndexOf(chart.dayNumber));
  return [
    ['Sign', sign.name],
    ['Tone', String(toneOf(chart.dayNumber))],
    ['Direction', sign.direction],
    ...openPillars(chart)
      .filter(({ id }) => id !== 'daySign')
      .map(({ title, value }): [string, string] => [title, value]),
  ];
}

/** Two charts' facts, row by row. */
export function compareCharts(own: Chart, other: Chart): ComparedFact[] {
  const theirs = new Map(factsOf(other));
  return factsOf(own).map(([label, value]) => ({
    label,
    own: value,
    other: theirs.get(label) ?? '',
  }));
}
