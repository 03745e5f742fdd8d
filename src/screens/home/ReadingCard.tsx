import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { Card } from '../../components/base/Card';
import { Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { UnlockAction } from '../../components/layouts/UnlockAction';
import { formatTzolkin } from '../../engine';
import { readingOf } from '../../helpers/dailyWords';
import { useDaybook } from '../../store/context';

export const ReadingCard = observer(function ReadingCard({
  day,
}: {
  readonly day: number;
}): JSX.Element {
  const { birth, pro } = useDaybook();
  return (
    <Card>
      <Stack>
        <Txt kind="title" heading={2}>
          A reading for {formatTzolkin(day)}
        </Txt>
        <Txt kind="caption" ink="muted">
          Our own prompt for reflection, not a Maya teaching
        </Txt>
      </Stack>
      {readingOf(day, birth.chart.dayNumber, pro.isPro).map((paragraph) => (
        <Txt key={paragraph}>{paragraph}</Txt>
      ))}
      {!pro.isPro && <UnlockAction label="Read the rest with Pro" />}
    </Card>
  );
});
