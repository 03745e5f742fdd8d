import { CIVIL_MONTHS, WEEKDAYS } from '../names';

export type Era = 'CE' | 'BCE';

/** Lower case, with one kind of digit, dash and space, and no invisible marks. */
export const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const SPANISH_MONTHS =
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
    ' ',
  );

const indexByPrefix = (names: readonly string[], word: string): number =>
  word.length < 3 ? -1 : names.findIndex((name) => name.toLowerCase().startsWith(word));

/** The month, 1-12, that an English or Spanish name or its first three letters stand for. */
export function monthOfWord(word: string): number | undefined {
  const index = Math.max(indexByPrefix(CIVIL_MONTHS, word), indexByPrefix(SPANISH_MONTHS, word));
  return index < 0 ? undefined : index + 1;
}

/** The weekday, from 0 for Monday, that a name or its first three letters stand for. */
export function weekdayOfWord(word: string): number | undefined {
  const index = indexByPrefix(WEEKDAYS, word);
  return index < 0 ? undefined : index;
}

export function eraOfWord(word: string): Era | undefined {
  if (word === 'bce' || word === 'bc') return 'BCE';
  return word === 'ce' || word === 'ad' ? 'CE' : undefined;
}

/** Joins "b.c.", "b. c. e." and "a.d." into one word each. */
export const joinEras = (text: string): string =>
  text
    .replace(/(^|[^a-z])b\. ?c(\. ?e)?\b\.?/g, '$1 bce ')
    .replace(/(^|[^a-z])(a\. ?d|c\. ?e)\b\.?/g, '$1 ce ');

/** Drops the ending of "21st". */
export const dropOrdinals = (text: string): string => text.replace(/(\d)(st|nd|rd|th)\b/g, '$1');
