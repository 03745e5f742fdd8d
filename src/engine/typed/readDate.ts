import { jdnOfJulian, unwindJdn, weekdayOf, type CivilDate } from '../civil';
import { dateOfDayNumber, dayNumberOf } from '../dayNumber';
import { formatDate, formatWeekday } from '../format';
import { dateFault, dayFault } from '../validity';
import { dateTokens, type DateTokens } from './dateTokens';
import { readLongCount } from './readLongCount';
import { askWhich, NO_YEAR_ZERO, yearsMeant } from './typedYear';
import { tidy } from './words';

export const TYPED_DATE_LIMIT = 100;

export type DateReading =
  | { readonly date: CivilDate }
  | {
      readonly problem: string;
      /** The dates that the text can mean, where there are several. */
      readonly choices?: readonly CivilDate[];
    };

interface Arrangement {
  readonly day: string;
  readonly month: number;
  readonly year: string;
}

/** A number that can only be the year. */
const looksLikeYear = (digits: string): boolean => digits.length > 2 || Number(digits) > 31;

/** The ways in which the numbers can be a day, a month and a year. */
function arrangements({ numbers, month, eraLeads }: DateTokens): Arrangement[] {
  const [a = '', b = '', c = ''] = numbers;
  const yearFirst = (looksLikeYear(a) || eraLeads) && !looksLikeYear(numbers.at(-1) ?? '');
  if (month !== undefined)
    return [yearFirst ? { year: a, month, day: b } : { day: a, month, year: b }];
  if (yearFirst) return [{ year: a, month: Number(b), day: c }];
  const dayFirst = { day: a, month: Number(b), year: c };
  const monthFirst = { month: Number(a), day: b, year: c };
  return dayFirst.month > 12 && monthFirst.month <= 12 ? [monthFirst] : [dayFirst, monthFirst];
}

function checked(typed: CivilDate, julian = false): DateReading {
  const julianFault = julian ? dayFault(typed, (year) => year % 4 === 0) : undefined;
  const date = julian ? unwindJdn(jdnOfJulian(typed)).date : typed;
  const fault = julianFault ?? dateFault(date);
  return fault ? { problem: fault.message } : { date };
}

/** One date if the candidates leave one, a question if they leave more, else the first fault. */
function settle(candidates: readonly DateReading[], weekday: number | undefined): DateReading {
  const real = candidates.flatMap((reading) => ('date' in reading ? [reading.date] : []));
  const distinct = [...new Map(real.map((date) => [dayNumberOf(date), date])).values()];
  const [first] = distinct;
  if (!first) return candidates[0] ?? { problem: NO_YEAR_ZERO };

  const choices = distinct.filter((date) => weekday === undefined || weekdayOf(date) === weekday);
  const [date, other] = choices;
  if (!date)
    return {
      problem: `The weekday does not fit: ${formatDate(first)} is a ${formatWeekday(first)}.`,
    };
  return other ? { problem: askWhich(choices.map(formatDate)), choices } : { date };
}

/** Reads a date or a Long Count as a person types it. It never guesses and never throws. */
export function readDate(text: string): DateReading {
  if (text.length > TYPED_DATE_LIMIT) {
    return { problem: `That is too long for a date: the limit is ${TYPED_DATE_LIMIT} characters.` };
  }
  const count = readLongCount(text);
  if (count) return 'problem' in count ? count : checked(dateOfDayNumber(count.dayNumber));

  const typed = tidy(text);
  const tokens = dateTokens(typed);
  if ('problem' in tokens) return tokens;
  const parts = tokens.numbers.length + (tokens.month === undefined ? 0 : 1);
  if (parts !== 3) {
    const fault = parts < 3 ? 'A date needs' : 'That has too many numbers. A date has';
    return { problem: `${fault} a day, a month and a year, as in 21 December 2012.` };
  }

  // ISO 8601 alone has signed years and a year 0000.
  const iso = /^(-\d+|[+-]?0{4,})[-/. ]/.exec(typed);
  if (iso && !tokens.era && tokens.month === undefined) {
    const [, month = 0, day = 0] = tokens.numbers.map(Number);
    return checked({ year: Number(iso[1]) || 0, month, day }, tokens.julian);
  }
  if (/^-|[a-z\d,] -\d+$|\/-\d+$/.test(typed)) {
    return {
      problem: 'For an early year write BCE, as in 11 August 3114 BCE, or use -3113-08-11.',
    };
  }

  const candidates = arrangements(tokens).flatMap(({ day, month, year }) =>
    yearsMeant(year, tokens.era).map((meant) =>
      checked({ year: meant, month, day: Number(day) }, tokens.julian),
    ),
  );
  return settle(candidates, tokens.weekday);
}
