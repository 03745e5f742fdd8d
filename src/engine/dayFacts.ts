import { longCountOf, type LongCount } from './longCount';

/** Changes whenever a formula or a convention does. */
const COMPUTED_VERSION = '1';

// Day 0 was 4 Ajaw 8 Kumk'u, under G9. Each offset is that day's place in a cycle, from 0.
export const DAY_ZERO_TONE = 3;
export const DAY_ZERO_SIGN = 19;
export const DAY_ZERO_HAAB = 348;
export const DAY_ZERO_LORD = 8;
/** Day 0 came three days after the base station, 1 Kaban 5 Kumk'u. */
export const DAY_ZERO_STATION = 3;

/** The least common multiple of 13, 20, 365, 9 and 819: all the cycles start again together. */
const ALL_CYCLES = 1_195_740;

export interface TzolkinDay {
  /** 1 to 13. */
  readonly tone: number;
  /** 0 (Imix) to 19 (Ajaw). */
  readonly signIndex: number;
}

export interface ChartFacts extends TzolkinDay {
  readonly longCount: LongCount;
  readonly dayNumber: number;
  /** Counted from 0. */
  readonly haabDay: number;
  /** 0 (Pop) to 18 (Wayeb). */
  readonly haabMonth: number;
  /** 1 (G1) to 9 (G9). */
  readonly nightLord: number;
  /** The sign of the last tone-1 day. */
  readonly weekBearer: number;
  /** The Tzolk'in day of the last 0 Pop. */
  readonly yearBearer: TzolkinDay;
  /** Days since the last 819-day station, 0 to 818. */
  readonly station819: number;
  readonly computedVersion: string;
}

// Divisors are written as numbers here and in the Long Count: a compiler turns division by a
// literal into a multiplication, and cannot do so for a name that a bundler made a variable.
const toneOn = (n: number): number => ((n + DAY_ZERO_TONE) % 13) + 1;
const signOn = (n: number): number => (n + DAY_ZERO_SIGN) % 20;

/** The place of day d in every cycle. It holds from the first day of the previous era. */
export function factsOfDay(d: number): ChartFacts {
  // Day n has the same names as day d and is never negative, so % is mod and | 0 rounds down.
  const n = (d + 2 * ALL_CYCLES) | 0;
  const tone = toneOn(n);
  const haabPosition = (n + DAY_ZERO_HAAB) % 365;
  const yearStart = n - haabPosition;
  return {
    longCount: longCountOf(d),
    dayNumber: d,
    tone,
    signIndex: signOn(n),
    haabDay: haabPosition % 20,
    haabMonth: (haabPosition / 20) | 0,
    nightLord: ((n + DAY_ZERO_LORD) % 9) + 1,
    weekBearer: signOn(n - (tone - 1)),
    yearBearer: { tone: toneOn(yearStart), signIndex: signOn(yearStart) },
    station819: (n + DAY_ZERO_STATION) % 819,
    computedVersion: COMPUTED_VERSION,
  };
}
