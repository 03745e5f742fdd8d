import { isLeapYear, monthLength, type CivilDate } from './civil';
import { formatYear } from './format';
import { civilMonthName } from './names';

/** The range that may be entered: 1 January 3114 BCE to 31 December 2100. */
export const FIRST_YEAR = -3113;
export const LAST_YEAR = 2100;

export interface DateFault {
  readonly field: keyof CivilDate;
  readonly message: string;
}

/** Why a year cannot be charted, if it cannot. */
export function yearFault(year: number): DateFault | undefined {
  if (!Number.isInteger(year)) return { field: 'year', message: 'A year is a whole number.' };
  if (year < FIRST_YEAR) {
    return { field: 'year', message: 'Too early: the first date is 1 January 3114 BCE.' };
  }
  if (year > LAST_YEAR) {
    return { field: 'year', message: 'Too late: the last date is 31 December 2100.' };
  }
  return undefined;
}

/** Why a day and month do not exist in a year, if they do not. */
export function dayFault({ year, month, day }: CivilDate, leap: boolean): DateFault | undefined {
  if (!Number.isInteger(month) || month < 1 || month > 12) {
    return { field: 'month', message: `There is no month ${month}: months run 1 to 12.` };
  }
  const length = monthLength(month, leap);
  if (Number.isInteger(day) && day >= 1 && day <= length) return undefined;
  const message =
    month === 2 && day === 29
      ? `${formatYear(year)} is not a leap year, so its February has 28 days.`
      : `There is no day ${day}: ${civilMonthName(month)} ${formatYear(year)} has ${length} days.`;
  return { field: 'day', message };
}

/** Why a date cannot be charted, if it cannot. */
export const dateFault = (date: CivilDate): DateFault | undefined =>
  yearFault(date.year) ?? dayFault(date, isLeapYear(date.year));
