import { signed, type Step } from '../../engine';

/** A step's three lines: the formula, the formula with its numbers, and the result. */
export const stepLines = (step: Step): [string, string, string] => [
  `${step.symbol} = ${step.formula}`,
  `= ${step.substituted}`,
  `= ${signed(step.result)}${step.meaning ? ` → ${step.meaning}` : ''}`,
];
