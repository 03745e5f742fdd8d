import { ALIGNMENT_PROMPTS } from '../content/alignmentPrompts';
import { SIGN_PROMPTS, type SignPrompts } from '../content/signPrompts';
import { TONE_PROMPTS, type TonePrompts } from '../content/tonePrompts';
import { alignmentOf, cyclic, signIndexOf, toneOf } from '../engine';

export const signPromptsOf = (d: number): SignPrompts => cyclic(SIGN_PROMPTS, signIndexOf(d));

export const tonePromptsOf = (d: number): TonePrompts => cyclic(TONE_PROMPTS, toneOf(d) - 1);

/** The action of day d: its sign says what to do, and its tone how. */
export const actionOf = (d: number): string =>
  `${signPromptsOf(d).action} ${tonePromptsOf(d).manner}`;

/** The paragraphs of a day's reading. Free users get the first. */
export function readingOf(d: number, birthDay: number, isPro: boolean): string[] {
  const { reading, question } = signPromptsOf(d);
  if (!isPro) return [reading];
  return [
    reading,
    tonePromptsOf(d).reading,
    `${ALIGNMENT_PROMPTS[alignmentOf(d, birthDay)]} ${question}`,
  ];
}
