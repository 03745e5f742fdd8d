import type { CivilDate } from './civil';
import { dateFault } from './validity';

const padded = (n: number, width: number): string => String(n).padStart(width, '0');

/** "1990-06-15", or "-3113-08-11" with the astronomical year. */
export const toIsoDate = ({ year, month, day }: CivilDate): string =>
  `${year < 0 ? '-' : ''}${padded(Math.abs(year), 4)}-${padded(month, 2)}-${padded(day, 2)}`;

/** The date that `toIsoDate` wrote. */
export const fromIsoDate = (text: string): CivilDate => ({
  year: Number(text.slice(0, -6)),
  month: Number(text.slice(-5, -3)),
  day: Number(text.slice(-2)),
});

/** Whether a text is what `toIsoDate` writes for a date in the range. */
export const isIsoDate = (text: string): boolean =>
  /^-?\d{4}-\d\d-\d\d$/.test(text) && !dateFault(fromIsoDate(text));
