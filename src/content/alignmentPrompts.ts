import type { Alignment } from '../engine';

export const ALIGNMENT_FACTS: Record<Alignment, string> = {
  'Kin return': 'Your own tone and sign together. This happens every 260 days.',
  'Same sign': 'Your birth sign with another tone. This happens every 20 days.',
  'Same tone': 'Your birth tone with another sign. This happens every 13 days.',
  Neutral: 'Neither your sign nor your tone, like most days.',
};

export const ALIGNMENT_PROMPTS: Record<Alignment, string> = {
  'Kin return':
    'The day has the very name you were born under. Look back over the 260 days since it last came round.',
  'Same sign':
    'The day carries your own sign, so its image is a familiar one. See whether it reads differently this time.',
  'Same tone': 'The day shares your tone: a pace you know, set to another image.',
  Neutral:
    'The day shares neither your sign nor your tone. Meet it as you would a neighbour, with some curiosity.',
};
