import type { CivilDate } from './civil';
import {
  daysSinceStation,
  haabDayOf,
  haabMonthOf,
  nightLordOf,
  signIndexOf,
  toneOf,
  trecenaStartOf,
  tzolkinOf,
  yearStartOf,
  type TzolkinDay,
} from './cycles';
import { dayNumberOf } from './dayNumber';
import { longCountOf, type LongCount } from './longCount';
import { dateFault } from './validity';

/** Changes whenever a formula or a convention does. */
const COMPUTED_VERSION = '1';

export interface ChartFacts {
  readonly longCount: LongCount;
  readonly dayNumber: number;
  readonly tone: number;
  readonly signIndex: number;
  readonly haabDay: number;
  readonly haabMonth: number;
  readonly nightLord: number;
  readonly weekBearer: number;
  readonly yearBearer: TzolkinDay;
  readonly station819: number;
  readonly computedVersion: string;
}

/** The chart of a date. Throws a RangeError if the date does not exist or is out of range. */
export function chartFacts(date: CivilDate): ChartFacts {
  const fault = dateFault(date);
  if (fault) throw new RangeError(fault.message);
  const d = dayNumberOf(date);
  return {
    longCount: longCountOf(d),
    dayNumber: d,
    tone: toneOf(d),
    signIndex: signIndexOf(d),
    haabDay: haabDayOf(d),
    haabMonth: haabMonthOf(d),
    nightLord: nightLordOf(d),
    weekBearer: signIndexOf(trecenaStartOf(d)),
    yearBearer: tzolkinOf(yearStartOf(d)),
    station819: daysSinceStation(d),
    computedVersion: COMPUTED_VERSION,
  };
}
