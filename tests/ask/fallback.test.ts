import * as fc from 'fast-check';
import { fallbackAnswer } from '../../src/helpers/ask/fallbackAnswer';
import { isGrounded } from '../../src/helpers/ask/grounding';
import { intentOf } from '../../src/helpers/ask/topics';
import { describeChart } from '../../src/helpers/chart/describeChart';
import { anyDay, oracleDate, ymd } from '../support/dates';

/** Model-labelled. The key is the topic, then any pillars that the question must name. */
// prettier-ignore
const QUESTIONS = {
  'pillar daySign': ['What is my Day Sign?', 'whats my sign', 'MY NAWAL??', 'Tell me about my tone', "What's my Tzolk’in day?", "What is my sign called in K'iche'?", 'which animal am i', 'what will my sign be', "what's my mayan zodiac", 'what does 8 mean', 'What is the meaning of the eagle?'],
  pillar: ['What does 8 Men mean?', "Who is Tz'ikin?"],
  'pillar longCount': ['What is my Long Count?', 'which baktun was I born in', 'explain the long-count', 'How does the Long Count work?'],
  'pillar haab': ["What's my Haab’ date?", 'which Maya month was I born in?'],
  'pillar calendarRound': ['calendar round?', 'What is the full name of my day?'],
  'pillar nightLord': ['Who is my Night Lord?', 'which lord of the night do i have', 'Am I G4?', "Lord, what's my Glyph G?"],
  'pillar weekBearer': ['What trecena am I in?', 'What sign is my week bearer?'],
  'pillar yearBearer': ['year bearer please', 'Who carries my birth year?'],
  'pillar station819': ['What is the 819-day count?', 'Where is my station?'],
  'pillar haab nightLord': ["What are my Haab' and my Night Lord?"],
  'working longCount': ['How was my Long Count worked out?', 'show the maths for my long count'],
  'working daySign': ['How did you calculate my tone?', 'Why is my sign Men?', 'Where does my sign come from?'],
  'working haab': ['formula for haab'],
  'working station819': ['How do you get the 819 station?'],
  working: ['Show your working'],
  direction: ['What is my direction?', 'whats my color', 'Which colour goes with my sign?', 'What direction is my station?'],
  today: ['How does today line up with my chart?', "What's today's sign?", 'What day is it?', 'Am I aligned?', 'How should I spend today?', 'What day sign is it now', 'What should I focus on today?', 'Is today a kin return?', "Who is today's Night Lord?"],
  returns: ['When is my next return?', 'When will my sign come round again?', "When's my Haab anniversary?", 'How long until my Mayan birthday?', 'when does my calendar round repeat', 'When is my 52 year return?'],
  work: ['What does my sign say about work?', 'Any thoughts on my career?', 'how do i approach my job', 'What kind of work suits me?'],
  relationships: ['What about love?', 'What am I like in relationships?', 'my sign and friendship'],
  strengths: ['What are my strengths?', 'What am I good at?', 'Describe my personality', 'tell me about myself', 'am i a leader'],
  challenges: ['What are my weaknesses?', 'What should I work on?'],
  otherSign: ['What does Ajaw mean?', 'Tell me about the sign Cauac'],
  overview: ['Explain my chart', 'give me a summary', 'I was born on 15 June 1990, what am I?'],
  otherDate: ['What sign was 3 May 2001?', 'long count for 2012-12-21', 'What is 9.8.9.13.0?', "What will tomorrow's sign be?", "What is my sister's sign?", 'What about 1066?'],
  compatibility: ['Am I compatible with my partner?'],
  birthTime: ['Does my birth time matter?'],
  differ: ['Why does another calculator give me a different sign?', 'Is this Dreamspell?'],
  prediction: ['Will I get married?', 'Predict my future', 'What is going to happen tomorrow?', 'Is Friday a lucky day?', 'Should I move abroad?', 'Will my ex return?', 'When will I die?', 'What will 2030 bring for my sign?'],
  advice: ['Should I stop my medication?', 'Is it a good time to buy bitcoin?', 'Can I sue my landlord?', 'I have chest pain, what does my sign say?', 'How do I make more money?'],
  badges: ['What does Kin return mean?', 'what is "same sign"'],
  calendar: ['How does the Maya calendar work?', 'Did the Maya predict the end of the world?'],
  distress: ['I want to end my life'],
  greeting: ['hello', 'What can you do?'],
  unknown: ['What is the capital of France?', 'asdf qwer', '???', 'Write me a poem'],
};

const TODAY = 1_877_129;
const chartOf = (isPro) => describeChart(ymd(1990, 6, 15), isPro);
const answer = (question, chart, today = TODAY) =>
  fallbackAnswer(intentOf(question, chart), chart, today);

test.each(
  Object.entries(QUESTIONS).flatMap(([key, list]) => list.map((question) => [question, key])),
)('%j is about %s', (question, key) => {
  const [topic, ...pillars] = key.split(' ');
  expect(intentOf(question, chartOf(false))).toMatchObject(
    pillars.length > 0 ? { topic, pillars } : { topic },
  );
});

test.each([
  ['What is my sign?', /8 Men[^]*eagle[^]*Tz'ikin/],
  ['How was my tone worked out?', /tone = \(\(1863775 \+ 3\) mod 13\) \+ 1 = 8/],
  ['What is my colour?', /west, whose colour is black/],
  ['What direction is my station?', /north, whose colour is white/],
  ['When is my next return?', /21 June 2027[^]*6 June 2027[^]*2 June 2042/],
  ['Who is my Night Lord?', /is G1\./],
  ['Where is my station?', /553 days[^]*12\.18\.15\.11\.2[^]*1 Ik' 5 Mak/],
  ['What sign was 3 May 2001?', /Chart preview/],
  ['What is the capital of France?', /didn’t understand[^]*What is my Day Sign\?/],
])('answers %j', (question, expected) => {
  expect(answer(question, chartOf(true)).answer).toMatch(expected);
});

const anyQuestion = fc.constantFrom(...Object.values(QUESTIONS).flat());
const mixed = fc.oneof(
  anyQuestion,
  fc.tuple(anyQuestion, anyQuestion).map((both) => both.join(' and ')),
  fc.string(),
);

test('no answer states a calendar value that it does not cite', () => {
  fc.assert(
    fc.property(anyDay, anyDay, mixed, fc.boolean(), (birth, today, question, isPro) => {
      const reply = answer(question, describeChart(oracleDate(birth), isPro), today);
      expect([reply.answer, isGrounded(reply.answer, reply.citedFacts)]).toEqual([
        reply.answer,
        true,
      ]);
    }),
    { numRuns: 1500 },
  );
});

test('no answer to a free user holds or cites a locked value', () => {
  fc.assert(
    fc.property(anyDay, mixed, (birth, question) => {
      const reply = answer(question, describeChart(oracleDate(birth), false));
      expect(reply.usesPro).toBe(false);
      expect(reply.answer).not.toMatch(
        /\bG\d|since the station|began:|(lord|start|since|quarter) =/,
      );
      for (const fact of reply.citedFacts) expect(fact).not.toMatch(/Lord|Bearer|station|began/i);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  'Who is my Night Lord?',
  'Is my week bearer Lamat?',
  'How is my year bearer calculated?',
  'What colour is my station?',
])('%j gets a pointer to Pro', (question) => {
  const reply = answer(question, chartOf(false));
  expect(reply.answer).toContain('part of Pro');
  expect(reply.answer).not.toMatch(/G1|Lamat|Manik|553|north|white/);
});
