import { formatDay, returnsOf } from '../engine';
import type { Fact } from './chart/describeChart';

/** The three next returns of a birth day, with the days left until each. */
export function returnFacts(birthDay: number, today: number): (Fact & { daysLeft: number })[] {
  const { tzolkin, haab, calendarRound } = returnsOf(birthDay, today);
  const named = [
    ["Tzolk'in return", tzolkin],
    ["Haab' anniversary", haab],
    ['Calendar Round return', calendarRound],
  ] as const;
  return named.map(([label, day]) => ({ label, value: formatDay(day), daysLeft: day - today }));
}
