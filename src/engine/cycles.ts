import { floorDiv, mod } from './arithmetic';
import { DAY_ZERO_STATION, factsOfDay } from './dayFacts';

export const TONES = 13;
export const SIGN_COUNT = 20;
export const TZOLKIN = TONES * SIGN_COUNT;
export const HAAB = 365;
export const HAAB_MONTH = 20;
/** The least common multiple of 260 and 365. */
export const CALENDAR_ROUND = 18980;
export const NIGHT_LORDS = 9;
export const STATION_SPAN = 819;

export const toneOf = (d: number): number => factsOfDay(d).tone;
export const signIndexOf = (d: number): number => factsOfDay(d).signIndex;
export const haabMonthOf = (d: number): number => factsOfDay(d).haabMonth;
export const haabDayOf = (d: number): number => factsOfDay(d).haabDay;
export const nightLordOf = (d: number): number => factsOfDay(d).nightLord;
export const daysSinceStation = (d: number): number => factsOfDay(d).station819;

/** Days since the last 0 Pop, 0 to 364. */
export const haabPositionOf = (d: number): number => HAAB_MONTH * haabMonthOf(d) + haabDayOf(d);

/** The place of day d in the Calendar Round, where 4 Ajaw 8 Kumk'u is 1. */
export const roundPlaceOf = (d: number): number => mod(d, CALENDAR_ROUND) + 1;

/** The tone-1 day that opens the trecena of day d. */
export const trecenaStartOf = (d: number): number => d - (toneOf(d) - 1);

/** The 0 Pop that opens the Haab' year of day d. */
export const yearStartOf = (d: number): number => d - haabPositionOf(d);

/** The last 819-day station on or before day d. */
export const stationOf = (d: number): number => d - daysSinceStation(d);

/** The quarter of that station: 0 east, 1 south, 2 west, 3 north. */
export const stationQuarterOf = (d: number): number =>
  mod(floorDiv(d + DAY_ZERO_STATION, STATION_SPAN), 4);
