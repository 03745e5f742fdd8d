import { formatDay, formatTzolkin, readDate, toIsoDate } from '../engine';
import type { Reading } from '../types/records';
import { dayOfIso } from './localDate';
import { holdingAll, searchable, type Searchable } from './searchable';
import { folded } from './text';

const searchTexts = new WeakMap<Reading, Searchable>();

/** What a search looks through: the date, the day's name and the reflection. Made once. */
export function searchTextOf(reading: Reading): Searchable {
  let text = searchTexts.get(reading);
  if (text === undefined) {
    const d = dayOfIso(reading.date);
    const whole = `${reading.date} ${formatDay(d)} ${formatTzolkin(d)} ${reading.reflection}`;
    text = searchable(` ${folded(whole)}`);
    searchTexts.set(reading, text);
  }
  return text;
}

/** A test for Readings: those on the date that the query spells, or that hold all its words. */
export function readingMatcher(query: string): (reading: Reading) => boolean {
  const typed = readDate(query);
  const dates = ('date' in typed ? [typed.date] : (typed.choices ?? [])).map(toIsoDate);
  if (dates.length > 0) {
    return (reading) => dates.includes(reading.date) || reading.reflection.includes(query.trim());
  }
  // A number stays with the word after it, so "8 Men" finds neither 18 nor "moment".
  const terms = (folded(query).match(/\b\d{1,2} [a-z]+|\S+/g) ?? []).map((term) =>
    /^\d+ /.test(term) ? ` ${term}` : term,
  );
  const holds = holdingAll(terms);
  return (reading) => holds(searchTextOf(reading));
}
