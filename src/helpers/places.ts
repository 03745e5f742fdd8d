import type { Place } from '../types/place';
import type { BirthData } from '../types/records';
import { folded } from './text';

/** A name as place search compares it: folded words, each after one space. */
export const placeKey = (text: string): string =>
  ` ${folded(text)
    .replace(/[\s.,;/()|-]+/g, ' ')
    .trim()
    .replace(/\bst\b/g, 'saint')}`;

/** The birth place, where one is stored. */
export function placeOf({ birthPlaceName: name, lat, lon, tzId }: BirthData): Place | undefined {
  return name && tzId && lat !== undefined && lon !== undefined
    ? { name, lat, lon, tzId }
    : undefined;
}
