import { HAAB_MONTHS, SIGNS } from '../../engine';
import { folded } from '../text';

/** Spellings beyond the modern, colonial and K'iche' ones that the engine holds. */
const SIGN_VARIANTS: Readonly<Record<string, number>> = {
  akabal: 2,
  aqbal: 2,
  chikchaan: 4,
  keme: 5,
  came: 5,
  kiej: 6,
  quej: 6,
  kanil: 7,
  hix: 13,
  balam: 13,
  tziquin: 14,
  eznab: 17,
  edznab: 17,
  cawac: 18,
  kauak: 18,
  kawuq: 18,
  ahaw: 19,
  ajau: 19,
  junajpu: 19,
  hunahpu: 19,
  ahpu: 19,
};
const MONTH_VARIANTS: Readonly<Record<string, number>> = {
  pohp: 0,
  woh: 1,
  sots: 3,
  zodz: 3,
  tzek: 4,
  tsek: 4,
  zec: 4,
  cumku: 17,
  kumkuh: 17,
  wayeeb: 18,
};

/** Aztec lords of the night and day names. No Maya chart holds one. */
const AZTEC =
  'xiuhtecuhtli xiuhtecutli tezcatlipoca itztli piltzintecuhtli piltzintecutli centeotl cinteotl mictlantecuhtli ' +
  'mictlantecutli chalchiuhtlicue tlazolteotl tepeyollotl tepeyolotl tlaloc cipactli ehecatl calli cuetzpalin coatl ' +
  'miquiztli mazatl tochtli itzcuintli ozomatli malinalli acatl ocelotl cuauhtli cozcacuauhtli ollin tecpatl quiahuitl xochitl';

/** Names that are also English words or people's names. */
export const EVERYDAY_WORDS = new Set(
  'men ok pop sip zip mac ben e pax mol kat chen zac wo aj came'.split(' '),
);

const meanings = new Map<string, string[]>();

function learn(name: string, meaning: string): void {
  const key = folded(name);
  meanings.set(key, [...new Set([...(meanings.get(key) ?? []), meaning])]);
}

SIGNS.forEach(({ name, colonial, kiche }, index) =>
  [name, colonial, kiche].forEach((word) => learn(word, `sign ${index}`)),
);
HAAB_MONTHS.forEach(({ name, colonial }, index) =>
  [name, colonial].forEach((word) => learn(word, `haab ${index}`)),
);
Object.entries(SIGN_VARIANTS).forEach(([word, index]) => learn(word, `sign ${index}`));
Object.entries(MONTH_VARIANTS).forEach(([word, index]) => learn(word, `haab ${index}`));
AZTEC.split(' ').forEach((word) => learn(word, `aztec ${word}`));

/** What a word can name. "Kan" is two signs, colonial K'an and K'iche' Chikchan; "K'an" is one. */
export function meaningsOfName(word: string): readonly string[] {
  const found = meanings.get(folded(word)) ?? [];
  return /^k'an$/i.test(word) ? found.slice(0, 1) : found;
}

/** The signs that an English gloss such as "jaguar" stands for. */
export const meaningsOfGloss = (word: string): string[] =>
  SIGNS.flatMap(({ gloss }, index) =>
    gloss.toLowerCase().split(/,? /).includes(word.toLowerCase()) ? [`sign ${index}`] : [],
  );

const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth'.split(
    ' ',
  );

export const CARDINAL = `\\d+|${CARDINALS.join('|')}`;
export const ORDINAL = `\\d+(?:st|nd|rd|th)|${ORDINALS.join('|')}`;

/** The value of "9", "9th", "nine" or "ninth". */
export function numberOf(word: string): number {
  const spelled = Math.max(
    CARDINALS.indexOf(word.toLowerCase()),
    ORDINALS.indexOf(word.toLowerCase()),
  );
  return spelled < 0 ? parseInt(word, 10) : spelled;
}
