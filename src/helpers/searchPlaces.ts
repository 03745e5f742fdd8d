import gazetteer from '../content/places/towns.generated.json';
import type { Place } from '../types/place';
import { placeKey } from './places';

const RESULTS = 6;

// One town a line, largest first; scripts/buildPlaces.ts describes the columns.
const towns = gazetteer.towns.split('\n');

/** The towns that best fit a name, with or without its region or country. */
export function searchPlaces(query: string): Place[] {
  const phrase = placeKey(query);
  const [first = '', ...rest] = phrase.match(/ \S+/g) ?? [];
  if (phrase.length < 3) return [];

  const found: { rank: number; place: Place }[] = [];
  for (const line of towns) {
    if (!line.includes(first)) continue;
    const [keys = '', name, area, lat, lon, zone] = line.split('\t');
    const [label, areaKey] = gazetteer.areas[Number(area)] ?? [];
    if (!keys.includes(first) || !rest.every((word) => `${keys}${areaKey}`.includes(word)))
      continue;
    const [own = '', ...aliases] = keys.split('|');
    const rank = [
      own === phrase,
      aliases.includes(phrase),
      own.startsWith(phrase),
      own.includes(first),
      true,
    ].indexOf(true);
    const tzId = gazetteer.zones[Number(zone)] ?? '';
    found.push({
      rank,
      place: { name: `${name}, ${label}`, lat: Number(lat), lon: Number(lon), tzId },
    });
  }
  return found
    .sort((a, b) => a.rank - b.rank)
    .slice(0, RESULTS)
    .map(({ place }) => place);
}
