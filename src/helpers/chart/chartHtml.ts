import escapeHtml from 'escape-html';
import { inksOf, PALETTES } from '../../constants/theme';
import { daySignDrawing, numeralDrawing } from '../../content/drawings';
import { CONVENTIONS, DIFFER_TITLE, DISCLAIMER } from '../../content/pillarWords';
import {
  factsOfDay,
  formatCalendarRound,
  NOTATION,
  pillarWorking,
  PLACES,
  type Step,
} from '../../engine';
import type { Drawing } from '../../types/drawing';
import { svgMarkup } from '../svgMarkup';
import { chartTitle } from './chartText';
import { openPillars, otherNames, type Chart, type Fact, type OpenPillar } from './describeChart';
import { otherReckonings } from './otherReckonings';
import { stepLines } from './stepLines';

const paper = PALETTES.light;

const STYLE = `
@page { margin: 16mm }
body { font: 10.5pt/1.4 system-ui, sans-serif; color: ${paper.text}; margin: 0 }
h1 { font-size: 19pt; margin: 0 0 12pt } h2 { font-size: 13pt; margin: 0 0 3pt; color: ${paper.accent} }
p { margin: 0 0 5pt } section { margin-top: 16pt } .muted { color: ${paper.muted} }
.hero { display: flex; align-items: center; gap: 10pt; padding: 14pt; border: 1pt solid ${paper.glyphBand}; border-radius: 16pt }
.name { flex: 1; padding-left: 10pt } .name b { font-size: 19pt }
.column td { border: 0; padding: 3pt 5pt; vertical-align: middle } .column { width: auto; margin: 0 }
table { border-collapse: collapse; width: 100%; margin: 6pt 0 }
td { padding: 3pt 0; border-bottom: 0.5pt solid ${paper.border}; vertical-align: top }
td + td { font-weight: 600 } .facts td:first-child { width: 40% }
.step { display: flex; gap: 8pt; margin-top: 7pt } .step > b { min-width: 20pt; color: ${paper.accent} }
pre { font: 9.5pt/1.4 ui-monospace, Menlo, monospace; white-space: pre-wrap; margin: 0 }
.step, .whole, .hero { break-inside: avoid; page-break-inside: avoid }`;

const tag = (name: string, text: string): string => `<${name}>${escapeHtml(text)}</${name}>`;

const picture = (drawing: Drawing, size: number): string => svgMarkup(drawing, inksOf(paper), size);

const table = (facts: readonly Fact[]): string =>
  `<table class="facts">${facts.map(({ label, value }) => `<tr>${tag('td', label)}${tag('td', value)}</tr>`).join('')}</table>`;

function stepHtml(step: Step, number: number): string {
  const lines = stepLines(step).join(`\n${' '.repeat(step.symbol.length + 1)}`);
  return `<div class="step"><b>${number}.</b><div>${tag('p', step.explanation)}${tag('pre', lines)}</div></div>`;
}

/** A section whose heading stays on the page with its first step. */
function section(head: string, steps: readonly Step[] = [], firstNumber = 1): string {
  const [first = '', ...rest] = steps.map((step, index) => stepHtml(step, firstNumber + index));
  return `<section><div class="whole">${head}${first}</div>${rest.join('')}</section>`;
}

function hero({ dayNumber: d }: Chart): string {
  const { tone, signIndex, longCount } = factsOfDay(d);
  const column = PLACES.map(({ id, name }) => {
    const n = longCount[id];
    return `<tr><td>${picture(numeralDrawing(n), 34)}</td>${tag('td', `${n} ${name}`)}</tr>`;
  });
  return (
    `<div class="hero">${picture(numeralDrawing(tone, true), 84)}${picture(daySignDrawing(signIndex, true), 104)}` +
    `<div class="name">${tag('b', formatCalendarRound(d))}${tag('p', otherNames(signIndex))}</div>` +
    `<table class="column">${column.join('')}</table></div>`
  );
}

function pillarSection(pillar: OpenPillar, chart: Chart): string {
  const { opening, steps } = pillarWorking(pillar.id, chart.date);
  const head =
    tag('h2', `${pillar.title}: ${pillar.value}`) +
    tag('p', [pillar.about, pillar.note].filter(Boolean).join(' ')) +
    table(pillar.details);
  return section(head, steps, opening.length + 1);
}

/** The chart as a printable page. The steps to the day number, which all pillars share, come once. */
export function chartHtml(chart: Chart): string {
  const pillars = openPillars(chart);
  const body = [
    tag('h1', chartTitle(chart)),
    hero(chart),
    table(pillars.map(({ title, value }) => ({ label: title, value }))),
    `<div class="muted">${tag('p', DISCLAIMER)}</div>`,
    section(
      tag('h2', 'From the date to the day number') +
        tag('p', `Every pillar starts with these steps and carries on from d. ${NOTATION}`),
      pillarWorking('longCount', chart.date).opening,
    ),
    ...pillars.map((pillar) => pillarSection(pillar, chart)),
    section(
      tag('h2', DIFFER_TITLE) +
        table(otherReckonings(chart)) +
        CONVENTIONS.map((text) => tag('p', text)).join(''),
    ),
  ];
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">${tag('title', chartTitle(chart))}<style>${STYLE}</style></head><body>${body.join('')}</body></html>`;
}
