import * as fc from 'fast-check';
import * as engine from '../../src/engine';
import { anyDay, oracleDate, ymd } from '../support/dates';

/** Works out printed arithmetic as a reader with a pencil would. It shares no code with the engine. */
function pencil(text, names = {}) {
  const tokens = text.match(/\d+|[A-Za-z][A-Za-z']*|\S/g);
  const atom = () => {
    const token = tokens.shift();
    if (token === '−') return 0 - atom();
    if (token === '(' || token === '⌊') {
      const inner = sum();
      expect(tokens.shift()).toBe(token === '(' ? ')' : '⌋');
      return token === '(' ? inner : Math.floor(inner);
    }
    return /\d/.test(token) ? Number(token) : (names[token] ?? NaN);
  };
  const product = () => {
    let value = atom();
    while (['×', '÷', 'mod'].includes(tokens[0])) {
      const [operator, right] = [tokens.shift(), atom()];
      if (operator === '×') value *= right;
      else if (operator === '÷') value /= right;
      else value -= right * Math.floor(value / right);
    }
    return value;
  };
  const sum = () => {
    let value = product();
    while (['+', '−'].includes(tokens[0])) value += (tokens.shift() === '+' ? 1 : -1) * product();
    return value;
  };
  const value = sum();
  expect(tokens).toEqual([]);
  return value + 0;
}

/** Redoes every step, from the numbers and from the names, and returns all that was found. */
function redo({ opening, steps }, given) {
  const found = { ...given };
  for (const step of [...opening, ...steps]) {
    expect(pencil(step.substituted)).toBe(step.result);
    expect(pencil(step.formula, found)).toBe(step.result);
    found[step.symbol] = step.result;
  }
  return found;
}

const tzolkin = (n) => `${n.tone} ${engine.SIGNS[n.sign].name}`;
const haab = (n) => `${n.haabDay} ${engine.HAAB_MONTHS[n.haabMonth].name}`;
const longCount = (n) =>
  [n["b'ak'tun"], n["k'atun"], n.tun, n.winal, n["k'in"]].join('.') +
  ('n' in n ? ' (previous era)' : '');

const READ_OFF = {
  longCount,
  daySign: tzolkin,
  haab,
  calendarRound: (n) => `${tzolkin(n)} ${haab(n)}`,
  nightLord: (n) => `G${n.lord}`,
  weekBearer: (n) => engine.SIGNS[n.sign].name,
  yearBearer: tzolkin,
  station819: (n) => `${n.since} day${n.since === 1 ? '' : 's'} since the station`,
};

const given = ({ year, month, day }) =>
  year < 1 ? { BCE: 1 - year, month, day } : { year, month, day };

test.each(engine.PILLAR_IDS)('the working of %s can be redone and ends at its value', (id) => {
  fc.assert(
    fc.property(anyDay, (d) => {
      const date = oracleDate(d);
      const working = engine.pillarWorking(id, date);
      const found = redo(working, given(date));
      expect(found.d).toBe(d);
      expect(READ_OFF[id](found)).toBe(working.answer);
      expect(working.answer).toBe(engine.pillarValue(id, d));
    }),
    { numRuns: 60, examples: [[-222], [-3], [-1], [0], [1137142], [1904151]] },
  );
});

test("the station's working names the station", () => {
  const date = ymd(1990, 6, 15);
  const found = redo(engine.pillarWorking('station819', date), date);
  expect([longCount(found), tzolkin(found), haab(found), found.quarter]).toEqual([
    '12.18.15.11.2',
    "1 Ik'",
    '5 Mak',
    3,
  ]);
});

test('the working from a Long Count ends at its civil date', () => {
  fc.assert(
    fc.property(anyDay, (d) => {
      const { baktun, katun, tun, winal, kin } = engine.longCountOf(d);
      const places = { "b'ak'tun": baktun, "k'atun": katun, tun, winal, "k'in": kin };
      expect(redo(engine.civilDateWorking(d), places)).toMatchObject(oracleDate(d));
    }),
    { numRuns: 60 },
  );
});
