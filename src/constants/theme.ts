import type { Inks } from '../types/drawing';

const LIGHT = {
  dark: false as boolean,
  page: '#F5F5F5',
  card: '#FFFFFF',
  chip: '#F4F4F6',
  border: 'rgba(0,0,0,0.1)',
  /** The edge of a field, which needs 3:1 against its ground. */
  outline: '#85858C',
  faint: 'rgba(0,0,0,0.06)',
  backdrop: 'rgba(0,0,0,0.5)',
  text: '#1E1E1E',
  muted: '#5F5F66',
  accent: '#8A45C4',
  onAccent: '#FFFFFF',
  accentSoft: '#F4ECFB',
  danger: '#B3261E',
  activeTab: '#212020',
  onActiveTab: '#FFFFFF',
  ownBubble: '#E1EEFC',
  answerBubble: '#EEE4F8',
  glyphLine: '#3A1D57',
  glyphBand: '#DFC9F3',
};

export type Palette = Readonly<typeof LIGHT>;

const DARK: Palette = {
  dark: true,
  page: '#070C1F',
  card: '#1F1F1F',
  chip: '#2C2C30',
  border: 'rgba(255,255,255,0.12)',
  outline: '#85858C',
  faint: 'rgba(255,255,255,0.08)',
  backdrop: 'rgba(0,0,0,0.7)',
  text: '#F5F5F5',
  muted: '#B0B0B0',
  accent: '#B085D6',
  onAccent: '#1A0B2B',
  accentSoft: '#2C2140',
  danger: '#FFB4AB',
  activeTab: '#43305E',
  onActiveTab: '#FFFFFF',
  ownBubble: '#1B3150',
  answerBubble: '#2C2140',
  glyphLine: '#EBDDF9',
  glyphBand: '#4B3270',
};

export const PALETTES = { light: LIGHT as Palette, dark: DARK } as const;

/** The colours of the four directions, the same in light and dark. */
export const QUARTER_COLOURS = {
  red: '#C8372D',
  white: '#FFFFFF',
  black: '#111111',
  yellow: '#F0C231',
} as const;

export const inksOf = (palette: Palette): Inks => ({
  line: palette.glyphLine,
  field: palette.card,
  band: palette.glyphBand,
});

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { button: 12, card: 16, section: 24, hero: 28, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** Content stops growing at this width, on a tablet or in a wide window. */
export const COLUMN = 640;

export const MONO_FONT = 'JetBrainsMono';

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  value: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  mono: { fontSize: 14, lineHeight: 20, fontFamily: MONO_FONT },
} as const;
