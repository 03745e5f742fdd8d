import { cyclic } from './arithmetic';
import { stationQuarterOf } from './cycles';

export interface Quarter {
  readonly direction: 'east' | 'north' | 'west' | 'south';
  readonly colour: 'red' | 'white' | 'black' | 'yellow';
}

const EAST: Quarter = { direction: 'east', colour: 'red' };
const NORTH: Quarter = { direction: 'north', colour: 'white' };
const WEST: Quarter = { direction: 'west', colour: 'black' };
const SOUTH: Quarter = { direction: 'south', colour: 'yellow' };

/** The order in which the day signs take the directions. */
export const SIGN_QUARTERS: readonly Quarter[] = [EAST, NORTH, WEST, SOUTH];
/** Stations go round the other way. */
export const STATION_QUARTERS: readonly Quarter[] = [EAST, SOUTH, WEST, NORTH];

export interface Sign extends Quarter {
  readonly name: string;
  readonly colonial: string;
  readonly kiche: string;
  readonly gloss: string;
}

const SIGN_WORDS = [
  ['Imix', 'Imix', 'Imox', 'waterlily, crocodile'],
  ["Ik'", 'Ik', "Iq'", 'wind'],
  ["Ak'bal", 'Akbal', "Aq'ab'al", 'night'],
  ["K'an", 'Kan', "K'at", 'maize, net'],
  ['Chikchan', 'Chicchan', 'Kan', 'snake'],
  ['Kimi', 'Cimi', 'Kame', 'death'],
  ["Manik'", 'Manik', 'Kej', 'deer'],
  ['Lamat', 'Lamat', "Q'anil", 'Venus, star'],
  ['Muluk', 'Muluc', 'Toj', 'water, jade'],
  ['Ok', 'Oc', "Tz'i'", 'dog'],
  ['Chuwen', 'Chuen', "B'atz'", 'howler monkey'],
  ['Eb', 'Eb', 'E', 'rain'],
  ['Ben', 'Ben', 'Aj', 'young maize'],
  ['Ix', 'Ix', "I'x", 'jaguar'],
  ['Men', 'Men', "Tz'ikin", 'eagle'],
  ['Kib', 'Cib', 'Ajmaq', 'wax'],
  ['Kaban', 'Caban', "No'j", 'earth'],
  ["Etz'nab", 'Etznab', 'Tijax', 'flint'],
  ['Kawak', 'Cauac', 'Kawoq', 'rain storm'],
  ['Ajaw', 'Ahau', 'Ajpu', 'lord, sun'],
] as const;

export const SIGNS: readonly Sign[] = SIGN_WORDS.map(([name, colonial, kiche, gloss], index) => ({
  name,
  colonial,
  kiche,
  gloss,
  ...cyclic(SIGN_QUARTERS, index),
}));

export interface HaabMonth {
  readonly name: string;
  readonly colonial: string;
}

const MONTH_WORDS = [
  ['Pop', 'Pop'],
  ['Wo', 'Uo'],
  ['Sip', 'Zip'],
  ["Sotz'", 'Zotz'],
  ['Sek', 'Tzec'],
  ['Xul', 'Xul'],
  ["Yaxk'in", 'Yaxkin'],
  ['Mol', 'Mol'],
  ["Ch'en", 'Chen'],
  ['Yax', 'Yax'],
  ['Sak', 'Zac'],
  ['Keh', 'Ceh'],
  ['Mak', 'Mac'],
  ["K'ank'in", 'Kankin'],
  ['Muwan', 'Muan'],
  ['Pax', 'Pax'],
  ["K'ayab", 'Kayab'],
  ["Kumk'u", 'Cumhu'],
  ['Wayeb', 'Uayeb'],
] as const;

export const HAAB_MONTHS: readonly HaabMonth[] = MONTH_WORDS.map(([name, colonial]) => ({
  name,
  colonial,
}));

export const WAYEB = HAAB_MONTHS.length - 1;

export const CIVIL_MONTHS: readonly string[] =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const WEEKDAYS: readonly string[] =
  'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

export const signAt = (index: number): Sign => cyclic(SIGNS, index);

export const haabMonthAt = (index: number): HaabMonth => cyclic(HAAB_MONTHS, index);

export const civilMonthName = (month: number): string => cyclic(CIVIL_MONTHS, month - 1);

/** The direction and colour of the last station on or before day d. */
export const stationQuarter = (d: number): Quarter => cyclic(STATION_QUARTERS, stationQuarterOf(d));
