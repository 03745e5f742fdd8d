// Draws the app icons, the widget glyphs and the contact sheet from the app's own drawings.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { inksOf, PALETTES } from '../src/constants/theme';
import { daySignDrawing, numeralDrawing } from '../src/content/drawings';
import { SIGNS } from '../src/engine';
import { svgMarkup } from '../src/helpers/svgMarkup';

const { light, dark } = PALETTES;
const AJAW = 19;

const placed = (x: number, y: number, markup: string): string =>
  `<g transform="translate(${x} ${y})">${markup}</g>`;

async function save(
  file: string,
  width: number,
  height: number,
  body: string,
  ground?: string,
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  const image = sharp(Buffer.from(svg));
  await (ground ? image.flatten({ background: ground }) : image)
    .png({ palette: !ground })
    .toFile(file);
}

/** Ajaw in the middle of a square, taking up `share` of its side. */
function saveIcon(name: string, side: number, share: number, ground?: string): Promise<void> {
  const margin = (side * (1 - share)) / 2;
  const glyph = svgMarkup(daySignDrawing(AJAW), inksOf(light), side * share);
  return save(`assets/${name}.png`, side, side, placed(margin, margin, glyph), ground);
}

function saveContactSheet(): Promise<void> {
  const signs = SIGNS.map(({ name }, index) =>
    placed(
      20 + (index % 5) * 240,
      20 + Math.floor(index / 5) * 210,
      svgMarkup(daySignDrawing(index), inksOf(light), 160) +
        placed(170, 66, svgMarkup(daySignDrawing(index), inksOf(light), 36)) +
        `<rect x="166" y="114" width="44" height="44" rx="8" fill="${dark.card}"/>` +
        placed(170, 118, svgMarkup(daySignDrawing(index), inksOf(dark), 36)) +
        `<text x="80" y="186" text-anchor="middle" font-family="sans-serif" font-size="18">${name}</text>`,
    ),
  );
  const numerals = Array.from({ length: 20 }, (_, n) =>
    placed(20 + n * 59, 870, svgMarkup(numeralDrawing(n), inksOf(light), 46)),
  );
  return save('docs/images/glyphs.png', 1210, 935, [...signs, ...numerals].join(''), light.card);
}

mkdirSync('assets/widget', { recursive: true });
void Promise.all([
  saveIcon('icon', 1024, 0.7, light.accent),
  saveIcon('adaptive-icon', 1024, 0.5),
  saveIcon('splash-icon', 512, 0.76),
  saveIcon('favicon', 64, 1),
  saveContactSheet(),
  ...SIGNS.map((_, index) =>
    save(
      `assets/widget/sign-${index}.png`,
      192,
      192,
      svgMarkup(daySignDrawing(index), inksOf(light), 192),
    ),
  ),
]);
