import { MOODS, type Reading } from '../types/records';
import { dayOfIso } from './localDate';

/** For each of `size` groups of days, how many check-ins had mood 1, 2, 3, 4 and 5. */
export function moodCounts(
  readings: readonly Reading[],
  size: number,
  groupOf: (dayNumber: number) => number,
): number[][] {
  const counts = Array.from({ length: size }, () => MOODS.map(() => 0));
  for (const { date, checkInMood } of readings) {
    const row = counts[groupOf(dayOfIso(date))];
    if (row && checkInMood) row[checkInMood - 1] = (row[checkInMood - 1] ?? 0) + 1;
  }
  return counts;
}
