import calendars from 'world-calendars';
import { chartFacts, dateOfDayNumber, julianOfJdn } from '../../src/engine';
import { FIRST_DAY, LAST_DAY, oracleDate } from '../support/dates';

const gregorian = calendars.instance('gregorian');
const julian = calendars.instance('julian');
const mayan = calendars.instance('mayan');
// world-calendars has no year 0.
const theirYear = (year) => (year < 1 ? year - 1 : year);
const same = (a, b) => a.year === b.year && a.month === b.month && a.day === b.day;

test('every day agrees with world-calendars and with a day-by-day tally, and converts back', () => {
  const wrong = [];
  // 1 January 3114 BCE: G3, in the trecena of Kib and the year of 7 Eb, 600 days past a station.
  let [lord, week, yearTone, yearSign, since] = [3, 15, 7, 11, 600];

  for (let d = FIRST_DAY; d <= LAST_DAY && wrong.length < 5; d++) {
    const date = oracleDate(d);
    const facts = chartFacts(date);
    const jd = gregorian.toJD(theirYear(date.year), date.month, date.day);
    const [month, haabDay] = mayan._toHaab(jd);
    const [sign, tone] = mayan._toTzolkin(jd);
    // It cannot write a day before day 0, so those are asked for one era later.
    const count = mayan.fromJD(d < 0 ? jd + 1_872_000 : jd);
    const { baktun, katun, tun, winal, kin } = facts.longCount;

    if (tone === 1) week = sign - 1;
    if (month === 1 && haabDay === 0) [yearTone, yearSign] = [tone, sign - 1];

    const agrees =
      facts.dayNumber === d &&
      same(dateOfDayNumber(d), date) &&
      baktun * 400 + katun * 20 + tun === count.year() &&
      katun < 20 &&
      tun < 20 &&
      winal === count.month() &&
      kin === count.day() &&
      facts.tone === tone &&
      facts.signIndex === sign - 1 &&
      facts.haabMonth === month - 1 &&
      facts.haabDay === haabDay &&
      facts.nightLord === lord &&
      facts.weekBearer === week &&
      facts.yearBearer.tone === yearTone &&
      facts.yearBearer.signIndex === yearSign &&
      facts.station819 === since;
    if (!agrees) wrong.push(date);

    lord = lord === 9 ? 1 : lord + 1;
    since = since === 818 ? 0 : since + 1;
  }
  expect(wrong).toEqual([]);
}, 300_000);

test('Julian-calendar dates agree with world-calendars', () => {
  for (let jdn = 584_061; jdn < 2_299_161; jdn += 997) {
    const theirs = julian.fromJD(jdn - 0.5);
    const { year, month, day } = julianOfJdn(jdn);
    expect([theirYear(year), month, day]).toEqual([theirs.year(), theirs.month(), theirs.day()]);
  }
});
