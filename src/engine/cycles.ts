import { floorDiv, mod } from './arithmetic';

export const TONES = 13;
export const SIGN_COUNT = 20;
export const TZOLKIN = TONES * SIGN_COUNT;
export const HAAB = 365;
export const HAAB_MONTH = 20;
/** The least common multiple of 260 and 365. */
export const CALENDAR_ROUND = 18980;
export const NIGHT_LORDS = 9;
export const STATION_SPAN = 819;

// Day 0 was 4 Ajaw 8 Kumk'u, under G9. Each offset is that day's place in a cycle, from 0.
export const DAY_ZERO_TONE = 3;
export const DAY_ZERO_SIGN = 19;
export const DAY_ZERO_HAAB = 348;
export const DAY_ZERO_LORD = 8;
/** Day 0 came three days after the base station, 1 Kaban 5 Kumk'u. */
export const DAY_ZERO_STATION = 3;

export interface TzolkinDay {
  readonly tone: number;
  readonly signIndex: number;
}

/** The tone of day d, 1 to 13. */
export const toneOf = (d: number): number => mod(d + DAY_ZERO_TONE, TONES) + 1;

/** The sign of day d, 0 (Imix) to 19 (Ajaw). */
export const signIndexOf = (d: number): number => mod(d + DAY_ZERO_SIGN, SIGN_COUNT);

export const tzolkinOf = (d: number): TzolkinDay => ({
  tone: toneOf(d),
  signIndex: signIndexOf(d),
});

/** Days since the last 0 Pop, 0 to 364. */
export const haabPositionOf = (d: number): number => mod(d + DAY_ZERO_HAAB, HAAB);

/** The Haab' month of day d, 0 (Pop) to 18 (Wayeb). */
export const haabMonthOf = (d: number): number => floorDiv(haabPositionOf(d), HAAB_MONTH);

/** The day within the Haab' month, counted from 0. */
export const haabDayOf = (d: number): number => mod(haabPositionOf(d), HAAB_MONTH);

/** The place of day d in the Calendar Round, where 4 Ajaw 8 Kumk'u is 1. */
export const roundPlaceOf = (d: number): number => mod(d, CALENDAR_ROUND) + 1;

/** The Night Lord of day d, 1 (G1) to 9 (G9). */
export const nightLordOf = (d: number): number => mod(d + DAY_ZERO_LORD, NIGHT_LORDS) + 1;

/** The tone-1 day that opens the trecena of day d. */
export const trecenaStartOf = (d: number): number => d - (toneOf(d) - 1);

/** The 0 Pop that opens the Haab' year of day d. */
export const yearStartOf = (d: number): number => d - haabPositionOf(d);

/** Days since the last 819-day station, 0 to 818. */
export const daysSinceStation = (d: number): number => mod(d + DAY_ZERO_STATION, STATION_SPAN);

/** The last 819-day station on or before day d. */
export const stationOf = (d: number): number => d - daysSinceStation(d);

/** The quarter of that station: 0 east, 1 south, 2 west, 3 north. */
export const stationQuarterOf = (d: number): number =>
  mod(floorDiv(d + DAY_ZERO_STATION, STATION_SPAN), 4);
