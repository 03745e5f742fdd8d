import { acceptedReply } from '../../src/helpers/ask/aiExchange';
import { describeChart } from '../../src/helpers/chart/describeChart';
import { ymd } from '../support/dates';

// 12.18.17.2.15, 8 Men 8 Sotz'.
const free = describeChart(ymd(1990, 6, 15), false);
const pro = describeChart(ymd(1990, 6, 15), true);

// prettier-ignore
test.each([
  '9 Men', '9 men', '9-Men', '9Men', '**9** Men', 'Nine Men', "9 Tz'ikin", '9 Eagle', '4 Ahau', '4 AJAW', 'Ajpu', 'Junajpu',
  'ak’bal', 'Akʼbʼal', 'AK`BAL', 'ak´bal', 'Aqꞌabꞌal', "Ajaw's", 'Cauac', 'Kan', 'Cipactli', '8 Ok', 'the sign ok', 'Ok',
  'your sign is the jaguar', "9 Sotz'", '8 Pop', '0 pop', 'Zac', 'Uayeb', 'tone 9', 'your tone is nine', 'the ninth tone',
  'G4', 'g-4', 'G1', 'the fourth lord', 'Tlaloc', 'TLÁLOC', 'Xiuhtecuhtli', 'Lamat', "5 Manik'",
  '13.0.0.0.0', '12.18.17.2.16', '12.18.17.2', 'March 3, 2031', '3rd of march', '3 Mar 2031', '16 June 1990', 'June 15, 1991',
  '15 June 1990 BCE', '2031-03-03', '3/3/2031', '30/02/1990', 'March 2031', '2031', '3114 BCE', 'October', 'next May',
])('%s is not in the facts', (value) => {
  expect(acceptedReply(`For you, ${value} matters most.`, free)).toBe('ungrounded');
});

test.each(['Ok is your sign.', 'Pop means mat.'])(
  '%s names a value though it opens the sentence',
  (answer) => {
    expect(acceptedReply(answer, free)).toBe('ungrounded');
  },
);

test.each([
  'many men and women find it ok to rest',
  'Ok, take one sip of water and let ideas pop. It is OK. You may march on.',
  'Pop outside, e.g. for a walk. An idea came to two men.',
  'You are 8 Men, or 8 Tz’ikin in K’iche’, the Eagle, with tone 8.',
  "8 men 8 ZOTZ is your day, and Men's direction is west.",
  'Your Long Count is 12.18.17.2.15.',
  'You were born on June 15th, 1990 (1990-06-15, or 15/6/1990), in June of 1990.',
  'There are 13 tones and 20 signs, making 260 days; the round has 18,980 days.',
  '1. Rest.\n2. Breathe.',
])('keeps %j', (answer) => {
  expect(acceptedReply(answer, free)).toMatchObject({ answer });
});

test('Pro values are allowed only with Pro, and are cited', () => {
  const answer = 'G1 and 5 Manik’ are yours, and the trecena began on 8 June 1990.';
  expect(acceptedReply(answer, free)).toBe('ungrounded');
  expect(acceptedReply(answer, pro).citedFacts).toEqual([
    'Night Lord: G1',
    "Year Bearer: 5 Manik'",
  ]);
});

test("Kan is K'iche' for Chikchan, but K'an is another sign", () => {
  const chikchan = describeChart(ymd(50, 6, 15), false);
  expect(acceptedReply('You are 3 Kan.', chikchan)).toMatchObject({ usesPro: false });
  expect(acceptedReply("You are 3 K'an.", chikchan)).toBe('ungrounded');
});
