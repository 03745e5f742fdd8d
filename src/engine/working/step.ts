/** One line of pencil work. */
export interface Step {
  /** What the step does, and where its constants come from. */
  readonly explanation: string;
  /** The name that later steps use for the result. */
  readonly symbol: string;
  readonly formula: string;
  /** The formula with this date's numbers in it. */
  readonly substituted: string;
  readonly result: number;
  /** What the result stands for, where it names something. */
  readonly meaning?: string;
}

export const NOTATION =
  '⌊x⌋ means x rounded down to a whole number. “a mod b” is the remainder of a ÷ b, ' +
  'never negative: −1 mod 20 is 19.';

/** A number with a true minus sign. */
export const signed = (n: number): string => (n < 0 ? `−${-n}` : String(n));

/**
 * A sheet of working. It remembers each result under its symbol and fills later formulas from
 * them. It computes nothing: every result is handed in from the function that gives the chart
 * its value.
 */
export class Sheet {
  private steps: Step[] = [];
  private readonly known: Map<string, number>;

  constructor(given: Readonly<Record<string, number>>) {
    this.known = new Map(Object.entries(given));
  }

  write(step: Omit<Step, 'substituted'>): void {
    const substituted = step.formula.replace(/[A-Za-z][A-Za-z']*/g, (word) => {
      const value = this.known.get(word);
      if (value === undefined) return word;
      return value < 0 ? `(${signed(value)})` : String(value);
    });
    this.steps.push({ ...step, substituted });
    this.known.set(step.symbol, step.result);
  }

  /** The steps written since the last call. */
  take(): readonly Step[] {
    const steps = this.steps;
    this.steps = [];
    return steps;
  }
}
