import type { Drawing } from '../../types/drawing';
import { roundedBox, rounds } from './paths';

const LENGTH = 100;
const THICKNESS = 18;
const GAP = 6;
const PITCH = THICKNESS + GAP;

const SHELL: Drawing = {
  box: [0, 0, LENGTH, 48],
  label: '0, written as a shell',
  shapes: [
    { d: 'M4 25Q50 -17 96 25Q50 63 4 25Z', fill: 'band', stroke: 5 },
    { d: 'M8 25Q50 35 92 25M36 8Q31 18 35 28M51 5Q47 18 50 29M66 8Q62 18 65 28', stroke: 4 },
  ],
};

const counted = (n: number, thing: string): string[] =>
  n === 0 ? [] : [`${n} ${thing}${n === 1 ? '' : 's'}`];

/**
 * A number from 0 to 19 in bars and dots. Level, the dots lie above the bars; upright, as it
 * stands beside a sign, they lie to their left.
 */
export function numeralDrawing(n: number, upright = false): Drawing {
  if (n === 0) return SHELL;
  const [bars, dots] = [Math.floor(n / 5), n % 5];
  const firstBar = dots > 0 ? PITCH : 0;
  const depth = firstBar + bars * PITCH - GAP;
  const radius = THICKNESS / 2;

  const dotPaths = Array.from({ length: dots }, (_, i) => {
    const along = LENGTH / 2 + (i - (dots - 1) / 2) * (PITCH + 2);
    return rounds(radius, upright ? [radius, along] : [along, radius]);
  });
  const barPaths = Array.from({ length: bars }, (_, i) => {
    const at = firstBar + i * PITCH;
    return upright
      ? roundedBox(at, 0, THICKNESS, LENGTH, 6)
      : roundedBox(0, at, LENGTH, THICKNESS, 6);
  });
  return {
    box: upright ? [-1, 0, depth + 2, LENGTH] : [0, -1, LENGTH, depth + 2],
    label: `${n}, written as ${[...counted(bars, 'bar'), ...counted(dots, 'dot')].join(' and ')}`,
    shapes: [{ d: [...dotPaths, ...barPaths].join(''), fill: 'line' }],
  };
}
