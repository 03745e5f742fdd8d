export type DayPart = 'night' | 'dawn' | 'morning' | 'afternoon' | 'evening' | 'dusk';

const CLOCK_PARTS: readonly (readonly [untilHour: number, DayPart])[] = [
  [5, 'night'],
  [7, 'dawn'],
  [12, 'morning'],
  [17, 'afternoon'],
  [19, 'evening'],
  [20, 'dusk'],
];

/** The part of the day by the clock alone. */
export const dayPartByClock = (minutes: number): DayPart =>
  CLOCK_PARTS.find(([untilHour]) => minutes < untilHour * 60)?.[1] ?? 'night';

/** The altitude of the sun's centre, in degrees, when its top edge is seen on the horizon. */
export const HORIZON = -0.833;
const CIVIL_TWILIGHT = -6;

/**
 * The part of the day by the sun. `pastNoon` is its hour angle, -12 to 12, and `halfDay` the hours
 * from noon to sunset, whose last third is the evening.
 */
export function dayPartBySun(altitude: number, pastNoon: number, halfDay: number): DayPart {
  if (altitude < CIVIL_TWILIGHT) return 'night';
  if (altitude < HORIZON) return pastNoon < 0 ? 'dawn' : 'dusk';
  if (pastNoon < 0) return 'morning';
  return pastNoon < (2 * halfDay) / 3 ? 'afternoon' : 'evening';
}
