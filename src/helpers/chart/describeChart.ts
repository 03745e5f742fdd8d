import { ERA_NOTES, PILLAR_WORDS, WAYEB_NOTE } from '../../content/pillarWords';
import * as engine from '../../engine';
import type { CivilDate, PillarId } from '../../engine';

export interface Fact {
  readonly label: string;
  readonly value: string;
}

interface PillarHead {
  readonly id: PillarId;
  readonly title: string;
  readonly about: string;
}

export interface OpenPillar extends PillarHead {
  readonly locked: false;
  readonly value: string;
  readonly details: readonly Fact[];
  readonly note?: string;
  /** The day sign that the pillar names, if it names one. */
  readonly signIndex?: number;
}

/** A locked pillar carries no value, so nothing that is built from it can show one. */
export type Pillar = OpenPillar | (PillarHead & { readonly locked: true });

/** The one description of a chart that the screen, shared text, PDF and Ask all read. */
export interface Chart {
  readonly date: CivilDate;
  readonly dayNumber: number;
  readonly pillars: readonly Pillar[];
}

const PRO_PILLARS: readonly PillarId[] = ['nightLord', 'weekBearer', 'yearBearer', 'station819'];

export const isProPillar = (id: PillarId): boolean => PRO_PILLARS.includes(id);

const fact = (label: string, value: string | number): Fact => ({ label, value: String(value) });

function signNames(d: number): Fact[] {
  const sign = engine.signAt(engine.signIndexOf(d));
  return [
    fact('Gloss', sign.gloss),
    fact("K'iche' name", sign.kiche),
    fact('Colonial spelling', sign.colonial),
  ];
}

const quarter = ({ direction, colour }: engine.Quarter): Fact[] => [
  fact('Direction', direction),
  fact('Colour', colour),
];

const period = (label: string, start: number): Fact[] => [
  fact(label, engine.formatDay(start)),
  ...signNames(start),
];

const DETAILS: Record<PillarId, (d: number) => Fact[]> = {
  longCount: (d) => engine.PLACES.map(({ id, name }) => fact(name, engine.longCountOf(d)[id])),
  daySign: (d) => [...signNames(d), ...quarter(engine.signAt(engine.signIndexOf(d)))],
  haab: (d) => [
    fact('Day of the year', `${engine.haabPositionOf(d) + 1} of 365`),
    fact('Colonial spelling', engine.haabMonthAt(engine.haabMonthOf(d)).colonial),
  ],
  calendarRound: (d) => [
    fact(
      'Place in the round',
      [engine.roundPlaceOf(d), engine.CALENDAR_ROUND].map(engine.formatCount).join(' of '),
    ),
  ],
  nightLord: () => [],
  weekBearer: (d) => period('Trecena began', engine.trecenaStartOf(d)),
  yearBearer: (d) => period('Year began', engine.yearStartOf(d)),
  station819: (d) => [
    fact('Station Long Count', engine.formatLongCount(engine.stationOf(d))),
    fact('Station Calendar Round', engine.formatCalendarRound(engine.stationOf(d))),
    fact('Station date', engine.formatDay(engine.stationOf(d))),
    ...quarter(engine.stationQuarter(d)),
  ],
};

const NAMED_DAYS: Partial<Record<PillarId, (d: number) => number>> = {
  daySign: (d) => d,
  weekBearer: engine.trecenaStartOf,
  yearBearer: engine.yearStartOf,
  station819: engine.stationOf,
};

function noteOn(id: PillarId, d: number): string | undefined {
  if (id === 'longCount' && d <= 0) return d === 0 ? ERA_NOTES.dayZero : ERA_NOTES.previous;
  return id === 'yearBearer' && engine.haabMonthOf(d) === engine.WAYEB ? WAYEB_NOTE : undefined;
}

export function describeChart(date: CivilDate, isPro: boolean): Chart {
  const d = engine.chartFacts(date).dayNumber;
  const pillars = engine.PILLAR_IDS.map((id): Pillar => {
    const head = { id, ...PILLAR_WORDS[id] };
    if (!isPro && isProPillar(id)) return { ...head, locked: true };
    const named = NAMED_DAYS[id];
    return {
      ...head,
      locked: false,
      signIndex: named && engine.signIndexOf(named(d)),
      value: engine.pillarValue(id, d),
      details: DETAILS[id](d),
      note: noteOn(id, d),
    };
  });
  return { date, dayNumber: d, pillars };
}

export const openPillars = (chart: Chart): OpenPillar[] =>
  chart.pillars.filter((pillar) => !pillar.locked);

export const factLine = ({ label, value }: Fact): string => `${label}: ${value}`;

export const pillarLine = ({ title, value }: OpenPillar): string =>
  factLine({ label: title, value });

/** "K'iche' Tz'ikin · colonial Men". */
export function otherNames(signIndex: number): string {
  const { kiche, colonial } = engine.signAt(signIndex);
  return `K'iche' ${kiche} · colonial ${colonial}`;
}
