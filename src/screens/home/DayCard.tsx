import type { JSX } from 'react';
import { HeroCard } from '../../components/base/Card';
import { Facts } from '../../components/base/Facts';
import { Line, Stack } from '../../components/base/Stack';
import { Txt } from '../../components/base/Txt';
import { AlignmentPill } from '../../components/chart/AlignmentPill';
import { DayGlyph, SignGlyph } from '../../components/glyphs/Picture';
import { useTextWidth } from '../../components/hooks/theme';
import {
  alignmentOf,
  formatDayInFull,
  formatHaab,
  formatLongCount,
  formatTzolkin,
  signAt,
  signIndexOf,
} from '../../engine';
import { otherNames } from '../../helpers/chart/describeChart';

/** A day, set against the user's own. */
export function DayCard({
  day,
  birthDay,
}: {
  readonly day: number;
  readonly birthDay: number;
}): JSX.Element {
  const words = { flexGrow: 1, flexShrink: 1, flexBasis: useTextWidth(130) };
  return (
    <HeroCard>
      <Txt kind="overline" ink="accent">
        {formatDayInFull(day)}
      </Txt>
      <Line gap="lg" wrap>
        <DayGlyph day={day} size={84} />
        <Stack style={words}>
          <Txt kind="display" heading={2}>
            {formatTzolkin(day)}
          </Txt>
          <Txt>{signAt(signIndexOf(day)).gloss}</Txt>
          <Txt kind="caption" ink="muted">
            {otherNames(signIndexOf(day))}
          </Txt>
        </Stack>
      </Line>
      <Stack gap="xs">
        <Facts
          facts={[
            { label: 'Long Count', value: formatLongCount(day) },
            { label: "Haab'", value: formatHaab(day) },
          ]}
        />
        <Line wrap>
          <SignGlyph signIndex={signIndexOf(birthDay)} size={44} />
          <Stack style={[words, { flexBasis: words.flexBasis * 0.7 }]}>
            <Txt kind="caption" ink="muted">
              Your Day Sign
            </Txt>
            <Txt kind="strong">{formatTzolkin(birthDay)}</Txt>
          </Stack>
          <AlignmentPill alignment={alignmentOf(day, birthDay)} />
        </Line>
      </Stack>
    </HeroCard>
  );
}
