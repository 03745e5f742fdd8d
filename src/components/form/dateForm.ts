import {
  civilMonthName,
  fromIsoDate,
  readDateFields,
  toIsoDate,
  yearFieldText,
  type DateFields,
} from '../../engine';
import type { Problems } from './formErrors';

/** The fields for a stored date, or empty ones. */
export function dateFieldsOf(iso: string | undefined): DateFields {
  if (iso === undefined) return { day: '', month: '', year: '', era: 'CE' };
  const { year, month, day } = fromIsoDate(iso);
  return {
    day: String(day),
    month: civilMonthName(month),
    year: yearFieldText(year),
    era: year < 1 ? 'BCE' : 'CE',
  };
}

export function dateProblems(fields: DateFields): Problems<DateFields> {
  const read = readDateFields(fields);
  return 'faults' in read
    ? Object.fromEntries(read.faults.map(({ field, message }) => [field, message]))
    : {};
}

/** The date in fields that have passed `dateProblems`. */
export function isoOfFields(fields: DateFields): string {
  const read = readDateFields(fields);
  if ('faults' in read) throw new RangeError(read.faults[0]?.message);
  return toIsoDate(read.date);
}
