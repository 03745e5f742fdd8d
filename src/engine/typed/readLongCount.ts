import { dayNumberOfLongCount, PLACES } from '../longCount';
import { tidy } from './words';

export type LongCountReading = { readonly dayNumber: number } | { readonly problem: string };

const PREVIOUS_ERA = / ?\(?previous era\)?$/;
/** Four or more small numbers in a row: too many for a civil date. */
const SHAPE = /^\d{1,2}(?:[ .,/-]+\d{1,3}){3,}\.?$/;

/** Reads a Long Count, in the current era unless it says otherwise. Undefined for other text. */
export function readLongCount(text: string): LongCountReading | undefined {
  const typed = tidy(text);
  const digits = typed.replace(PREVIOUS_ERA, '');
  if (!SHAPE.test(digits)) return undefined;

  const numbers = (digits.match(/\d+/g) ?? []).map(Number);
  if (numbers.length !== PLACES.length) {
    return {
      problem: `A Long Count has five places, as in 9.8.9.13.0. This has ${numbers.length}.`,
    };
  }
  const [baktun = 0, katun = 0, tun = 0, winal = 0, kin = 0] = numbers;
  const count = { baktun, katun, tun, winal, kin };
  const over = PLACES.find(({ id, base }) => count[id] >= base);
  if (over) {
    return {
      problem: `The ${over.name} runs 0 to ${over.base - 1}, so it cannot be ${count[over.id]}.`,
    };
  }
  const previousEra = digits !== typed;
  const dayNumber = dayNumberOfLongCount(count, previousEra);
  return previousEra && dayNumber > 0
    ? { problem: 'The previous era ended at 13.0.0.0.0.' }
    : { dayNumber };
}
