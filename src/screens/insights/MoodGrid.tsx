import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../components/base/Card';
import { Line, Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { usePalette, useTextWidth } from '../../components/hooks/theme';
import { SPACE } from '../../constants/theme';
import { MOOD_NAMES } from '../../content/moods';
import { MOODS } from '../../types/records';

/** The darkest shade on which a count still reaches 4.5:1. */
const DEEPEST = 0.5;

interface Props {
  readonly title: string;
  readonly names: readonly string[];
  /** For each name, the check-ins with mood 1 to 5. */
  readonly counts: readonly (readonly number[])[];
}

function Cells({
  values,
  muted,
}: {
  readonly values: readonly (number | string)[];
  readonly muted?: boolean;
}): JSX.Element {
  return (
    <View style={styles.cells}>
      {values.map((value, index) => (
        <Txt
          key={index}
          kind="label"
          ink={muted || value === 0 ? 'muted' : 'text'}
          centred
          style={styles.cell}
        >
          {value}
        </Txt>
      ))}
    </View>
  );
}

/** Counts of each mood, shaded by size. Rows with no check-in are left out. */
export function MoodGrid({ title, names, counts }: Props): JSX.Element {
  const { accent } = usePalette();
  const width = useTextWidth(68);
  const most = Math.max(...counts.flat());
  return (
    <Card>
      <Txt kind="title" heading={2}>
        {title}
      </Txt>
      <Stack gap="xs">
        <Line gap="xs" wrap aria-hidden>
          <Txt kind="small" ink="muted" style={{ width }}>
            Mood
          </Txt>
          <View style={styles.bar}>
            <Cells values={MOODS} muted />
          </View>
        </Line>
        {counts.map(
          (row, index) =>
            row.some(Boolean) && (
              <Line
                key={index}
                gap="xs"
                wrap
                accessible
                role="img"
                aria-label={`${names[index]}: ${MOODS.map((mood) => `${row[mood - 1]} ${MOOD_NAMES[mood]}`).join(', ')}`}
              >
                <Txt kind="small" style={{ minWidth: width }}>
                  {names[index]}
                </Txt>
                <View style={styles.bar}>
                  <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                    {row.map((count, column) => (
                      <Rect
                        key={column}
                        x={`${column * 20 + 0.5}%`}
                        width="19%"
                        height="100%"
                        rx={6}
                        fill={accent}
                        fillOpacity={Math.max(0.05, (DEEPEST * count) / most)}
                      />
                    ))}
                  </Svg>
                  <Cells values={row} />
                </View>
              </Line>
            ),
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 160 },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, paddingVertical: SPACE.xs },
});
