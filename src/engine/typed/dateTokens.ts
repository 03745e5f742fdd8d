import { dropOrdinals, eraOfWord, joinEras, monthOfWord, weekdayOfWord, type Era } from './words';

export interface DateTokens {
  /** Runs of digits, in the order typed. */
  readonly numbers: string[];
  month?: number;
  era?: Era;
  /** Whether the era marks the first number as the year, as in "30 BC June 15". */
  eraLeads?: boolean;
  weekday?: number;
  julian?: boolean;
}

const FILLERS = new Set(['of', 'the', 'on', 'de', 'del', 'gregorian', 'calendar']);
/** A clock time after a date. It never changes the count. */
const CLOCK =
  /(?:t|,? at |,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)?(?:z|[+-]\d\d:?\d\d)?$/;

/** Sorts tidied text into numbers and known words, or says which word is not understood. */
export function dateTokens(text: string): DateTokens | { readonly problem: string } {
  const plain = dropOrdinals(joinEras(text.replace(CLOCK, ''))).replace(
    /^(\d{4})(\d\d)(\d\d)$/,
    '$1 $2 $3',
  );
  const tokens: DateTokens = { numbers: [] };
  for (const word of plain.match(/\d+|[^\d\s.,;/\\_()'’"“”-]+/g) ?? []) {
    const month = monthOfWord(word);
    const era = eraOfWord(word);
    const weekday = weekdayOfWord(word);
    if (/^\d/.test(word)) tokens.numbers.push(word);
    else if (month !== undefined) {
      if (tokens.month !== undefined) return { problem: 'That names two months. Give one date.' };
      tokens.month = month;
    } else if (era) {
      if (tokens.era) return { problem: 'That names the era twice. Give CE or BCE once.' };
      tokens.era = era;
      tokens.eraLeads = tokens.numbers.length <= 1 && tokens.month === undefined;
    } else if (weekday !== undefined) tokens.weekday = weekday;
    else if (word === 'julian') tokens.julian = true;
    else if (!FILLERS.has(word)) {
      return { problem: `“${word}” is not a month or an era. Try 21 December 2012 or 9.8.9.13.0.` };
    }
  }
  return tokens;
}
