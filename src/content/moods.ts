import type { Mood } from '../types/records';

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Low',
  2: 'Flat',
  3: 'Steady',
  4: 'Good',
  5: 'Bright',
};
