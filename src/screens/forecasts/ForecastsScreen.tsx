import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { Line, Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { AlignmentPill } from '../../components/chart/AlignmentPill';
import { SignGlyph } from '../../components/glyphs/Picture';
import { useTextWidth } from '../../components/hooks/theme';
import { InnerScreen } from '../../components/layouts/Screen';
import { SPACE } from '../../constants/theme';
import { alignmentOf, formatDayInFull, formatTzolkin, signIndexOf } from '../../engine';
import { useDaybook } from '../../store/context';

const DAYS_AHEAD = 20;

export const ForecastsScreen = observer(function ForecastsScreen(): JSX.Element {
  const { birth, today } = useDaybook();
  const birthDay = birth.chart.dayNumber;
  const flexBasis = useTextWidth(88);
  return (
    <InnerScreen title="Forecasts">
      <Txt kind="small" ink="muted" centred>
        The next {DAYS_AHEAD} days beside your {formatTzolkin(birthDay)}. They tell you each day’s
        name, not what it will bring.
      </Txt>
      <Card role="list" style={styles.days}>
        {Array.from({ length: DAYS_AHEAD }, (_, index) => today.dayNumber + 1 + index).map(
          (day) => (
            <Line key={day} role="listitem" accessible wrap>
              <SignGlyph signIndex={signIndexOf(day)} />
              <Stack style={[styles.words, { flexBasis }]}>
                <Txt kind="strong">{formatTzolkin(day)}</Txt>
                <Txt kind="caption" ink="muted">
                  {formatDayInFull(day)}
                </Txt>
              </Stack>
              <AlignmentPill alignment={alignmentOf(day, birthDay)} />
            </Line>
          ),
        )}
      </Card>
    </InnerScreen>
  );
});

const styles = StyleSheet.create({
  days: { gap: SPACE.lg },
  words: { flexGrow: 1, flexShrink: 1 },
});
