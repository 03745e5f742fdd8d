import { isLeapYear, type CivilDate } from './civil';
import { formatYear } from './format';
import { civilMonthName } from './names';

/** The range that may be entered: 1 January 3114 BCE to 31 December 2100. */
export const FIRST_YEAR = -3113;
export const LAST_YEAR = 2100;

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export interface DateFault {
  readonly field: keyof CivilDate;
  readonly message: string;
}

const NOT_WHOLE: DateFault = { field: 'year', message: 'A year is a whole number.' };
const TOO_EARLY: DateFault = {
  field: 'year',
  message: 'Too early: the first date is 1 January 3114 BCE.',
};
const TOO_LATE: DateFault = {
  field: 'year',
  message: 'Too late: the last date is 31 December 2100.',
};

const noSuchMonth = (month: number): DateFault => ({
  field: 'month',
  message: `There is no month ${month}: months run 1 to 12.`,
});

const noSuchDay = ({ year, month, day }: CivilDate, length: number): DateFault => ({
  field: 'day',
  message:
    month === 2 && day === 29
      ? `${formatYear(year)} is not a leap year, so its February has 28 days.`
      : `There is no day ${day}: ${civilMonthName(month)} ${formatYear(year)} has ${length} days.`,
});

/** Why a year cannot be charted, if it cannot. */
export function yearFault(year: number): DateFault | undefined {
  if (!Number.isInteger(year)) return NOT_WHOLE;
  if (year < FIRST_YEAR) return TOO_EARLY;
  return year > LAST_YEAR ? TOO_LATE : undefined;
}

/** Why a day and month do not exist in a year, under a leap rule, if they do not. */
export function dayFault(
  date: CivilDate,
  isLeap: (year: number) => boolean,
): DateFault | undefined {
  const { year, month, day } = date;
  const usual = MONTH_LENGTHS[month - 1];
  if (usual === undefined) return noSuchMonth(month);
  if (Number.isInteger(day) && day >= 1 && day <= usual) return undefined;
  const length = month === 2 && isLeap(year) ? 29 : usual;
  return day === length ? undefined : noSuchDay(date, length);
}

/** Why a date cannot be charted, if it cannot. */
export const dateFault = (date: CivilDate): DateFault | undefined =>
  yearFault(date.year) ?? dayFault(date, isLeapYear);
