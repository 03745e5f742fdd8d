import * as engine from '../../src/engine';
import { ymd } from '../support/dates';
import { PUBLISHED_DAYS } from './publishedDays';

const { chartFacts, dateOfDayNumber, dayNumberOf, fromIsoDate, pillarValue, signAt } = engine;

const days = (longCount) =>
  longCount.split('.').reduce((sum, n, i) => sum + Number(n) * [144000, 7200, 360, 20, 1][i], 0);
const ERA = 1_872_000;
const onDate = (iso) => dayNumberOf(fromIsoDate(iso));

describe.each(Object.entries(PUBLISHED_DAYS))('%s', (_source, table) => {
  test.each(table.trim().split(/\n\s*/))('%s', (row) => {
    const cells = row.split(' | ');
    const [date, longCount] = cells;
    const d = date === '-' ? days(longCount) : onDate(date);
    const ours = [
      date,
      ...['longCount', 'daySign', 'haab', 'nightLord'].map((id) => pillarValue(id, d)),
    ];
    expect(ours.map((value, i) => (cells[i] === '-' ? '-' : value))).toEqual(cells);
  });
});

describe('819-day stations', () => {
  // Lounsbury and Van Laningham are quoted from github.com/kitsuyui/hyper-calendar.
  test.each([
    [
      'the base (Van Laningham, MacLeod and Kinsman)',
      0,
      3,
      '12.19.19.17.17 (previous era)',
      "1 Kaban 5 Kumk'u",
    ],
    [
      'Palenque, Temple of the Cross (Lounsbury)',
      days('12.19.13.4.0') - ERA,
      20,
      '12.19.13.3.0 (previous era)',
      "1 Ajaw 18 Sotz'",
    ],
    [
      'Quirigua Stela K (Morley 1915, pp. 213-214)',
      days('9.18.15.0.0'),
      210,
      '9.18.14.7.10',
      "1 Ok 18 K'ayab",
    ],
    [
      'Palenque, House A Pier A (Stuart 2014)',
      days('9.11.15.11.11'),
      0,
      '9.11.15.11.11',
      '1 Chuwen 19 Pop',
    ],
  ])('%s', (_source, d, since, longCount, round) => {
    const station = engine.stationOf(d);
    expect(d - station).toBe(since);
    expect(engine.formatLongCount(station)).toBe(longCount);
    expect(engine.formatCalendarRound(station)).toBe(round);
  });

  test.each([
    ['the base', 0, 3, 'east, red'],
    ['Temple of the Cross (Lounsbury)', days('12.19.13.4.0') - ERA, 20, 'south, yellow'],
    ["Pakal's birth (Lounsbury 1976)", days('9.8.9.13.0'), 20, 'south, yellow'],
    ["Van Laningham's JDN 2450765 under 584285", 2450765 - 584285, 801, 'west, black'],
  ])('direction: %s', (_source, d, since, quarter) => {
    expect(d - engine.stationOf(d)).toBe(since);
    expect(engine.formatQuarter(engine.stationQuarter(d))).toBe(quarter);
  });

  test("Van Laningham's station is 1 Kawak 7 Mol", () => {
    expect(engine.formatCalendarRound(engine.stationOf(2450765 - 584285))).toBe('1 Kawak 7 Mol');
  });
});

test.each([
  ['mayanastrologyreadings.wordpress.com', '2014-02-20', '2014-03-04', 'Kimi'],
  ['whitepuppress.ca', '2020-07-31', '2020-08-12', 'Kawak'],
  ['whitepuppress.ca', '2022-03-21', '2022-04-02', 'Kaban'],
  ['thefourpillars.net', '2022-09-06', '2022-09-18', 'Kimi'],
])('Week Bearer (%s): %s to %s is %s', (_source, first, last, sign) => {
  for (let d = onDate(first); d <= onDate(last); d++) {
    expect(signAt(chartFacts(dateOfDayNumber(d)).weekBearer).name).toBe(sign);
    expect(engine.trecenaStartOf(d)).toBe(onDate(first));
  }
});

test("Week Bearer (thefourpillars.net): 13 January 2025 is in K'an", () => {
  expect(pillarValue('weekBearer', onDate('2025-01-13'))).toBe("K'an");
});

describe('Year Bearers', () => {
  test('Classic: 5 Kaban in 2016 (thefourpillars.net)', () => {
    expect(chartFacts(ymd(2016, 7, 1)).yearBearer).toEqual({ tone: 5, signIndex: 16 });
  });

  test("Classic: 11 Manik' from 31 March 2022 (prensacomunitaria.org)", () => {
    expect(chartFacts(ymd(2022, 3, 31)).yearBearer).toEqual({ tone: 11, signIndex: 6 });
    expect(engine.yearStartOf(onDate('2022-12-01'))).toBe(onDate('2022-03-31'));
  });

  // K'iche' new years, from Cerigua (2010) and thefourpillars.net.
  test.each([
    ['2010-02-22', 11, 6],
    ['2016-02-21', 4, 16],
    ['2017-02-20', 5, 1],
    ['2019-02-20', 7, 11],
    ['2020-02-20', 8, 16],
    ['2021-02-19', 9, 1],
  ])("the K'iche' year of %s starts 40 days earlier, a tone lower", (start, tone, signIndex) => {
    const classic = onDate(start) + 40;
    expect(engine.formatHaab(classic)).toBe('0 Pop');
    expect(chartFacts(dateOfDayNumber(classic)).yearBearer).toEqual({ tone: tone + 1, signIndex });
  });
});
