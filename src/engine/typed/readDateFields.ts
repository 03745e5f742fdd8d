import { flipEra, type CivilDate } from '../civil';
import { formatYear } from '../format';
import { dateFault, type DateFault } from '../validity';
import { askWhich, NO_YEAR_ZERO, yearsMeant } from './typedYear';
import { dropOrdinals, eraOfWord, joinEras, monthOfWord, tidy, type Era } from './words';

/** A date as it stands in the Day, Month and Year fields and the era switch. */
export interface DateFields {
  readonly day: string;
  readonly month: string;
  readonly year: string;
  readonly era: Era;
}

export interface FieldFault extends DateFault {
  /** The years that a short one can mean. */
  readonly years?: readonly number[];
}

export type FieldsReading =
  { readonly date: CivilDate } | { readonly faults: readonly FieldFault[] };

const bare = (text: string): string => tidy(text).replace(/[.,/-]$/, '');

function readDay(text: string): number | FieldFault {
  const digits = dropOrdinals(bare(text));
  if (/^\d{1,3}$/.test(digits)) return Number(digits);
  return { field: 'day', message: 'Enter the day as a number from 1 to 31.' };
}

function readMonth(text: string): number | FieldFault {
  const word = bare(text);
  const month = /^\d{1,3}$/.test(word) ? Number(word) : monthOfWord(word);
  return (
    month ?? { field: 'month', message: 'Enter the month as a name or a number from 1 to 12.' }
  );
}

function readYear(text: string, era: Era): number | FieldFault {
  const fault = (message: string): FieldFault => ({ field: 'year', message });
  const typed = joinEras(bare(text)).replace(/(\d)[,. ](\d{3})\b/, '$1$2');
  if (typed.startsWith('-')) return fault('For an early year, leave out the minus and choose BCE.');

  const [, before, digits, after] = /^ *([a-z]*) *['’]?(\d{1,6}) *([a-z]*) *$/.exec(typed) ?? [];
  const eraWord = `${before ?? ''}${after ?? ''}`;
  const typedEra = eraOfWord(eraWord);
  if (!digits || (eraWord && !typedEra)) return fault('Enter the year as a number, such as 1990.');
  if (typedEra === 'CE' && era === 'BCE') return fault('The year says CE but the switch says BCE.');

  // The switch starts on CE, so only BCE there says anything about a short year.
  const years = yearsMeant(digits, typedEra ?? (era === 'BCE' ? era : undefined));
  const [year, other] = years;
  if (year === undefined) return fault(NO_YEAR_ZERO);
  return other === undefined ? year : { ...fault(askWhich(years.map(formatYear))), years };
}

/** Reads the fields of a date form, or names what is wrong with each. */
export function readDateFields(fields: DateFields): FieldsReading {
  const day = readDay(fields.day);
  const month = readMonth(fields.month);
  const year = readYear(fields.year, fields.era);
  if (typeof day !== 'number' || typeof month !== 'number' || typeof year !== 'number') {
    return { faults: [day, month, year].filter((part) => typeof part !== 'number') };
  }
  const date = { year, month, day };
  const fault = dateFault(date);
  return fault ? { faults: [fault] } : { date };
}

/** A year as the Year field takes it without asking back. */
export const yearFieldText = (year: number): string =>
  year < 1 ? String(flipEra(year)) : year < 100 ? formatYear(year) : String(year);
