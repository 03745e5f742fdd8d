import { floorDiv, mod } from './arithmetic';

/** A proleptic Gregorian date. Months run 1-12, and year 0 is 1 BCE. */
export interface CivilDate {
  readonly year: number;
  readonly month: number;
  readonly day: number;
}

/** Years are counted from 1 March 4801 BCE, so that a leap day is the last day of its year. */
export const MARCH_EPOCH_YEARS = 4800;
/** Days from the eve of 1 March 4801 BCE (Gregorian) to Julian Day 0. */
export const MARCH_EPOCH_TO_JDN = 32045;
/** The same span when that 1 March is a Julian-calendar date. */
const JULIAN_MARCH_EPOCH_TO_JDN = 32083;

/** Converts a BCE year to the astronomical one, or back: 1 BCE is year 0. */
export const flipEra = (year: number): number => 1 - year;

export const isLeapYear = (year: number): boolean =>
  year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

// Nothing is negative after the March epoch, so % is mod and | 0 rounds down.

/** Whole March-to-February years since the March epoch. */
export const marchYear = (date: CivilDate): number =>
  date.year + MARCH_EPOCH_YEARS - (((14 - date.month) / 12) | 0);

/** Whole months since the last 1 March. */
export const marchMonth = (date: CivilDate): number => (date.month + 9) % 12;

/** The days in the first m months from March. */
export const daysInMarchMonths = (m: number): number => ((153 * m + 2) / 5) | 0;

/** The Gregorian leap days in the first y March years. */
export const leapDaysIn = (y: number): number => ((y / 4) | 0) - ((y / 100) | 0) + ((y / 400) | 0);

/** The Julian Day Number of a Gregorian date, from the March epoch on. */
export function jdnOf(date: CivilDate): number {
  const y = marchYear(date);
  const days = 365 * y + leapDaysIn(y) + daysInMarchMonths(marchMonth(date)) + date.day;
  return days - MARCH_EPOCH_TO_JDN;
}

/** The Julian Day Number of a date in the Julian calendar. */
export function jdnOfJulian(date: CivilDate): number {
  const y = marchYear(date);
  const days = 365 * y + floorDiv(y, 4) + daysInMarchMonths(marchMonth(date)) + date.day;
  return days - JULIAN_MARCH_EPOCH_TO_JDN;
}

/** Every quantity met on the way from a Julian Day Number back to a date. */
export interface Unwinding {
  readonly elapsed: number;
  readonly centuries: number;
  readonly dayOfCentury: number;
  readonly years: number;
  readonly dayOfYear: number;
  readonly months: number;
  readonly date: CivilDate;
}

/** Takes whole years, then whole months, out of a run in which every fourth year is leap. */
function unwindYears(elapsed: number, centuries: number, dayOfCentury: number): Unwinding {
  const years = floorDiv(4 * dayOfCentury + 3, 1461);
  const dayOfYear = dayOfCentury - floorDiv(1461 * years, 4);
  const months = floorDiv(5 * dayOfYear + 2, 153);
  const date = {
    year: 100 * centuries + years - MARCH_EPOCH_YEARS + floorDiv(months, 10),
    month: mod(months + 2, 12) + 1,
    day: dayOfYear - daysInMarchMonths(months) + 1,
  };
  return { elapsed, centuries, dayOfCentury, years, dayOfYear, months, date };
}

/** The Gregorian date of a Julian Day Number, with the quantities that lead to it. */
export function unwindJdn(jdn: number): Unwinding {
  const elapsed = jdn + MARCH_EPOCH_TO_JDN - 1;
  const centuries = floorDiv(4 * elapsed + 3, 146097);
  return unwindYears(elapsed, centuries, elapsed - floorDiv(146097 * centuries, 4));
}

/** The Julian-calendar date of a Julian Day Number. */
export function julianOfJdn(jdn: number): CivilDate {
  const elapsed = jdn + JULIAN_MARCH_EPOCH_TO_JDN - 1;
  return unwindYears(elapsed, 0, elapsed).date;
}

/** The day of the week, where 0 is Monday. */
export const weekdayOf = (date: CivilDate): number => mod(jdnOf(date), 7);
