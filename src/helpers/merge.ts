import type { Profile, Reading } from '../types/records';

/**
 * All that is known of one record. Each save adds a version and retires those its author saw, so
 * versions stand side by side only when neither device knew of the other's. None means deleted.
 */
export interface Lineage<T> {
  readonly versions: readonly { readonly revision: string; readonly record: T }[];
  readonly retired: readonly string[];
}

/** The union of what each side knows. Order and repetition do not change the result. */
export function mergeLineages<T>(...sides: readonly (Lineage<T> | undefined)[]): Lineage<T> {
  const retired = new Set(sides.flatMap((side) => side?.retired ?? []));
  const all = sides.flatMap((side) => side?.versions ?? []);
  const versions = [...new Map(all.map((version) => [version.revision, version])).values()]
    .filter(({ revision }) => !retired.has(revision))
    .sort((a, b) => (a.revision < b.revision ? -1 : 1));
  return { versions, retired: [...retired].sort() };
}

export type Rivals<T> = readonly [newest: T, ...older: T[]];

/** Two devices' Readings of one date become one that keeps every reflection, oldest first. */
export function joinReadings(rivals: Rivals<Reading>): Reading {
  const texts = new Set(
    rivals
      .map(({ reflection }) => reflection)
      .filter(Boolean)
      .reverse(),
  );
  return {
    ...rivals[0],
    checkInMood: rivals.find(({ checkInMood }) => checkInMood)?.checkInMood,
    actionDone: rivals.some(({ actionDone }) => actionDone),
    reflection: [...texts].join('\n\n'),
  };
}

/** The newest Profile, with a time or place that another device holds for the same date. */
export const joinProfiles = ([newest, ...older]: Rivals<Profile>): Profile =>
  older.reduce(
    (kept, other) => (other.birthDate === kept.birthDate ? { ...other, ...kept } : kept),
    newest,
  );
