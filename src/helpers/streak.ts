export interface Run {
  readonly first: number;
  readonly last: number;
}

export const runLength = ({ first, last }: Run): number => last - first + 1;

/** The runs of consecutive days among ascending day numbers. */
export function runsOf(days: readonly number[]): Run[] {
  const runs: { first: number; last: number }[] = [];
  for (const day of days) {
    const open = runs[runs.length - 1];
    if (open?.last === day - 1) open.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

/** The run that reaches today, or yesterday until today ends. Later days are not counted yet. */
export function streakOn(today: number, runs: readonly Run[]): number {
  const run = runs.find(({ first, last }) => first <= today && last >= today - 1);
  return run ? Math.min(run.last, today) - run.first + 1 : 0;
}
