import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeroCard } from '../../components/base/Card';
import { Line, Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { DayGlyph, Numeral } from '../../components/glyphs/Picture';
import { useTextWidth } from '../../components/hooks/theme';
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

/** The width of a sign with a two-bar tone beside it, as a multiple of its size. */
const WIDEST_GLYPH = 1.62;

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
  // On the narrowest phones a smaller glyph leaves room for the column beside it.
  const size = useWindowDimensions().width < 360 ? 84 : 96;
  const name = { flexGrow: 1, flexBasis: useTextWidth(size * WIDEST_GLYPH) };
  return (
    <HeroCard>
      <Txt kind="overline" ink="accent">
        {formatDayInFull(day)}
      </Txt>
      <Line wrap spread style={styles.top}>
        <Stack gap="sm" style={name}>
          <DayGlyph day={day} size={size} pedestal />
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
  numeral: { width: 32 },
});
