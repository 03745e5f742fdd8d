import type { CivilDate } from '../civil';
import {
  CALENDAR_ROUND,
  daysSinceStation,
  NIGHT_LORDS,
  nightLordOf,
  roundPlaceOf,
  STATION_SPAN,
  stationOf,
  stationQuarterOf,
  trecenaStartOf,
  yearStartOf,
} from '../cycles';
import { DAY_ZERO_LORD, DAY_ZERO_STATION } from '../dayFacts';
import { dayNumberOf } from '../dayNumber';
import { formatCount, formatDay, formatNightLord, formatQuarter } from '../format';
import { stationQuarter } from '../names';
import { pillarValue, type PillarId } from '../pillars';
import { writeHaab, writeHaabPosition, writeLongCount, writeSign, writeTone } from './cycleSteps';
import type { Sheet, Step } from './step';
import { sheetToDayNumber } from './toDayNumber';

export interface Working {
  /** From what was given to the day number d. */
  readonly opening: readonly Step[];
  /** From d to the answer. */
  readonly steps: readonly Step[];
  readonly answer: string;
}

function writeTzolkin(sheet: Sheet, day: string, d: number): void {
  writeTone(sheet, day, d);
  writeSign(sheet, day, d);
}

const WRITERS: Record<PillarId, (sheet: Sheet, d: number) => void> = {
  longCount: (sheet, d) => writeLongCount(sheet, 'd', d),
  daySign: (sheet, d) => writeTzolkin(sheet, 'd', d),
  haab: (sheet, d) => writeHaab(sheet, 'd', d),

  calendarRound(sheet, d) {
    writeTzolkin(sheet, 'd', d);
    writeHaab(sheet, 'd', d);
    sheet.write({
      explanation:
        `Find the day’s place in the round. 73 × 260 and 52 × 365 are both ${formatCount(CALENDAR_ROUND)}, ` +
        'so the two names meet again after that many days. A round has no fixed first day; ' +
        'we give day 0 place 1.',
      symbol: 'place',
      formula: `(d mod ${CALENDAR_ROUND}) + 1`,
      result: roundPlaceOf(d),
    });
  },

  nightLord(sheet, d) {
    sheet.write({
      explanation:
        `${NIGHT_LORDS} lords take a night each. Day 0 belonged to the ninth, who is ` +
        `${DAY_ZERO_LORD} steps on from the first; the last + 1 turns a remainder of 0 into lord 1.`,
      symbol: 'lord',
      formula: `((d + ${DAY_ZERO_LORD}) mod ${NIGHT_LORDS}) + 1`,
      result: nightLordOf(d),
      meaning: formatNightLord(d),
    });
  },

  weekBearer(sheet, d) {
    const start = trecenaStartOf(d);
    writeTone(sheet, 'd', d);
    sheet.write({
      explanation: 'Step back to tone 1, the first day of this 13-day period, the trecena.',
      symbol: 'start',
      formula: 'd − (tone − 1)',
      result: start,
      meaning: formatDay(start),
    });
    writeSign(sheet, 'start', start);
  },

  yearBearer(sheet, d) {
    const start = yearStartOf(d);
    writeHaabPosition(sheet, 'd', d);
    sheet.write({
      explanation: 'Step back to that 0 Pop. Its tone and sign bear the year.',
      symbol: 'start',
      formula: 'd − p',
      result: start,
      meaning: formatDay(start),
    });
    writeTzolkin(sheet, 'start', start);
  },

  station819(sheet, d) {
    const station = stationOf(d);
    sheet.write({
      explanation:
        `Count the days since the last station. Stations are ${STATION_SPAN} days apart ` +
        `(7 × 9 × 13). The base station, 1 Kaban 5 Kumk'u, fell ${DAY_ZERO_STATION} days before ` +
        `day 0, so add ${DAY_ZERO_STATION}.`,
      symbol: 'since',
      formula: `(d + ${DAY_ZERO_STATION}) mod ${STATION_SPAN}`,
      result: daysSinceStation(d),
    });
    sheet.write({
      explanation:
        'Count whole stations since the base one, which stood in the east. They go round four ' +
        'quarters: 0 east, 1 south, 2 west, 3 north.',
      symbol: 'quarter',
      formula: `⌊(d + ${DAY_ZERO_STATION}) ÷ ${STATION_SPAN}⌋ mod 4`,
      result: stationQuarterOf(d),
      meaning: formatQuarter(stationQuarter(d)),
    });
    sheet.write({
      explanation: 'Step back to the station. The remaining steps name that day.',
      symbol: 'station',
      formula: 'd − since',
      result: station,
      meaning: formatDay(station),
    });
    writeTzolkin(sheet, 'station', station);
    writeHaab(sheet, 'station', station);
    writeLongCount(sheet, 'station', station);
  },
};

/** The pencil work from a civil date to one of its pillars. */
export function pillarWorking(id: PillarId, date: CivilDate): Working {
  const d = dayNumberOf(date);
  const sheet = sheetToDayNumber(date);
  const opening = sheet.take();
  WRITERS[id](sheet, d);
  return { opening, steps: sheet.take(), answer: pillarValue(id, d) };
}
