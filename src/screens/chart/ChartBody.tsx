import { observer } from 'mobx-react-lite';
import type { ComponentProps, JSX } from 'react';
import { Action } from '../../components/base/Action';
import { Card } from '../../components/base/Card';
import { Facts } from '../../components/base/Facts';
import { Line } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { useTextWidth } from '../../components/hooks/theme';
import { CONVENTIONS, DIFFER_TITLE, DISCLAIMER } from '../../content/pillarWords';
import type { Chart } from '../../helpers/chart/describeChart';
import { otherReckonings } from '../../helpers/chart/otherReckonings';
import { ChartHero } from './ChartHero';
import { LockedPillarCard, PillarCard } from './PillarCard';
import { useChartSharing } from './useChartSharing';

export type ChartAction = ComponentProps<typeof Action>;

/** A whole chart: the user's own, or one in the preview. */
export const ChartBody = observer(function ChartBody({
  chart,
  actions = [],
}: {
  readonly chart: Chart;
  readonly actions?: readonly ChartAction[];
}): JSX.Element {
  const { pdfLocked, shareText, exportPdf } = useChartSharing(chart);
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: useTextWidth(136) };
  const all: ChartAction[] = [
    { label: 'Share as text', icon: 'share', onPress: () => void shareText() },
    {
      label: 'Export PDF',
      icon: pdfLocked ? 'lock' : 'file-text',
      spoken: pdfLocked ? 'Export PDF, locked, part of Pro' : undefined,
      onPress: () => void exportPdf(),
    },
    ...actions,
  ];
  return (
    <>
      <ChartHero day={chart.dayNumber} />
      <Line gap="sm" wrap style={{ alignItems: 'stretch' }}>
        {all.map((action) => (
          <Action key={action.label} {...action} style={half} />
        ))}
      </Line>
      {chart.pillars.map((pillar) =>
        pillar.locked ? (
          <LockedPillarCard key={pillar.id} pillar={pillar} />
        ) : (
          <PillarCard key={pillar.id} pillar={pillar} date={chart.date} />
        ),
      )}
      <Card>
        <Txt kind="title" heading={2}>
          {DIFFER_TITLE}
        </Txt>
        <Facts facts={otherReckonings(chart)} />
        {CONVENTIONS.map((text) => (
          <Txt key={text} kind="small" ink="muted">
            {text}
          </Txt>
        ))}
      </Card>
      <Txt kind="caption" ink="muted" centred>
        {DISCLAIMER}
      </Txt>
    </>
  );
});
