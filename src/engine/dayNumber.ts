import { jdnOf, unwindJdn, type CivilDate } from './civil';

/** The Julian Day Number of 0.0.0.0.0 under the Goodman-Martínez-Thompson correlation. */
export const GMT_CORRELATION = 584283;

/** The day number d: days since 0.0.0.0.0, 11 August 3114 BCE. */
export const dayNumberOf = (date: CivilDate): number => jdnOf(date) - GMT_CORRELATION;

/** The date of any day number. */
export const dateOfDayNumber = (d: number): CivilDate => unwindJdn(d + GMT_CORRELATION).date;
