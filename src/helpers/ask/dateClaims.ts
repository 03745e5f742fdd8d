import { CIVIL_MONTHS, monthOfWord, readDate, type CivilDate } from '../../engine';

/** A calendar value that a text states, as a list of the things it could mean. */
export type Claim = readonly string[];

const MONTH = `(${CIVIL_MONTHS.map((name) => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')}|sept)\\b\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?\\b';
const ERA = '(?: ?(?:b\\.?c\\.?e?|c\\.?e|a\\.?d)\\b)';
const YEAR = `(\\d{1,4}${ERA}|\\d{3,4}\\b)`;

const LONG_COUNT = /\d+(?:\. ?\d+){3,}/g;
const NUMERIC = /-?\b\d{1,4}([/.-])\d{1,2}\1\d{1,4}\b/g;
const DAY_FIRST = new RegExp(`\\b${DAY}(?: of)?[ -]${MONTH}(?:(?:,? |-| of )${YEAR})?`, 'gi');
const MONTH_FIRST = new RegExp(`\\b${MONTH} (?:the )?${DAY}(?!${ERA})(?:,? ${YEAR})?`, 'gi');
const MONTH_AND_YEAR = new RegExp(`\\b${MONTH},? (?:of )?${YEAR}`, 'gi');
/** A month alone. "May" and "March" count only after a word that introduces a time. */
const MONTH_ALONE = new RegExp(
  `\\b(${CIVIL_MONTHS.filter((name) => !name.startsWith('Ma')).join('|')})\\b|\\b(?:in|of|next|last|until|by|on) (may|march)\\b`,
  'gi',
);
/** A year alone. A number inside arithmetic, or a count of days, is not one. */
const YEAR_ALONE = new RegExp(
  `\\b\\d{1,4}${ERA}|(?:[=⌊+−] ?\\(?|\\d,)?\\b[12]\\d{3}\\b(?! (?:days|[+−×÷]|mod))`,
  'gi',
);

const yearOf = (text: string): number =>
  /b/i.test(text) ? 1 - parseInt(text, 10) : parseInt(text, 10);

const wholeDate = ({ year, month, day }: CivilDate): string => `date ${year} ${month} ${day}`;

/** The claims of a written date: the date, and each part of it that could be quoted alone. */
function written(
  day: string | undefined,
  monthName: string,
  yearText: string | undefined,
): Claim[] {
  const month = monthOfWord(monthName.toLowerCase()) ?? 0;
  const year = yearText === undefined ? undefined : yearOf(yearText);
  return [
    [`date month ${month}`],
    ...(day === undefined ? [] : [[`date day ${month} ${Number(day)}`]]),
    ...(year === undefined ? [] : [[`date year ${year}`], [`date ${year} ${month}`]]),
    ...(day === undefined || year === undefined
      ? []
      : [[wholeDate({ year, month, day: Number(day) })]]),
  ];
}

function numeric(text: string): Claim {
  const read = readDate(text);
  return ('date' in read ? [read.date] : (read.choices ?? [])).map(wholeDate);
}

/** The dates and Long Counts in a text, and the text without them. */
export function dateClaims(text: string): { claims: Claim[]; rest: string } {
  const claims: Claim[] = [];
  let rest = text;
  const take = (pattern: RegExp, read: (...groups: string[]) => Claim[]): void => {
    rest = rest.replace(pattern, (...groups: string[]) => {
      claims.push(...read(...groups));
      return '#';
    });
  };
  take(LONG_COUNT, (count) => [[`count ${count.split('.').map(Number).join('.')}`]]);
  take(NUMERIC, (date) => [numeric(date)]);
  take(DAY_FIRST, (_, day, month, year) => written(day, month, year));
  take(MONTH_FIRST, (_, month, day, year) => written(day, month, year));
  take(MONTH_AND_YEAR, (_, month, year) => written(undefined, month, year));
  take(MONTH_ALONE, (_, month, short) => written(undefined, month ?? short, undefined));
  take(YEAR_ALONE, (year) =>
    /^\d+\b(?!,)|^\d+[a-z]/i.test(year) ? [[`date year ${yearOf(year)}`]] : [],
  );
  return { claims, rest };
}
