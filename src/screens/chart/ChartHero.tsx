import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/base/Card';
import { Line, Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { DayGlyph, Numeral } from '../../components/glyphs/Picture';
import { SPACE } from '../../constants/theme';
import {
  formatDayInFull,
  formatHaab,
  formatTzolkin,
  longCountOf,
  PLACES,
  signAt,
  signIndexOf,
} from '../../engine';
import { otherNames } from '../../helpers/chart/describeChart';

/** The Long Count as a monument has it: a column, highest place first. */
function LongCountColumn({ day }: { readonly day: number }): JSX.Element {
  const count = longCountOf(day);
  return (
    <Stack gap="md">
      {PLACES.map(({ id, name }) => (
        <Line key={id} gap="sm">
          <View style={styles.numeral}>
            <Numeral n={count[id]} size={32} />
          </View>
          <Stack>
            <Txt kind="label">{count[id]}</Txt>
            <Txt kind="caption" ink="muted">
              {name}
            </Txt>
          </Stack>
        </Line>
      ))}
    </Stack>
  );
}

export function ChartHero({ day }: { readonly day: number }): JSX.Element {
  return (
    <HeroCard>
      <Txt kind="overline" ink="accent">
        {formatDayInFull(day)}
      </Txt>
      <Line wrap spread style={styles.top}>
        <Stack gap="sm" style={styles.name}>
          <DayGlyph day={day} size={96} pedestal />
          <Stack>
            <Txt kind="display" heading={2}>
              {formatTzolkin(day)}
            </Txt>
            <Txt>
              {signAt(signIndexOf(day)).gloss} · {formatHaab(day)}
            </Txt>
          </Stack>
        </Stack>
        <LongCountColumn day={day} />
      </Line>
      <Txt kind="small" ink="muted">
        {otherNames(signIndexOf(day))}
      </Txt>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start', columnGap: SPACE.xs },
  name: { flexGrow: 1, flexBasis: 156 },
  numeral: { width: 32 },
});
