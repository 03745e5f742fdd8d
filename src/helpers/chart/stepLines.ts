import { signed, type Step } from '../../engine';

/** Keeps a short bracket, a short rounded term and a divisor on one line each. */
const unbroken = (sum: string): string =>
  sum.replace(/⌊[^⌋]{1,12}⌋|\([^()]{1,10}\)|÷ \d+/g, (term) => term.replace(/ /g, '\u00a0'));

/** A step's three lines: the formula, the formula with its numbers, and the result. */
export const stepLines = (step: Step): [string, string, string] => [
  `${step.symbol} = ${unbroken(step.formula)}`,
  `= ${unbroken(step.substituted)}`,
  `= ${signed(step.result)}${step.meaning ? ` → ${step.meaning}` : ''}`,
];
