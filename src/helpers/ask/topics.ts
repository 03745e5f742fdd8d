import type { FIXED_REPLIES } from '../../content/ask/replies';
import type { Theme } from '../../content/ask/signThemes';
import { formatDate, formatLongCount, PILLAR_IDS, signIndexOf, type PillarId } from '../../engine';
import type { Chart } from '../chart/describeChart';
import { folded } from '../text';
import { claimsIn, holdsIn, settledBy } from './grounding';

export type Topic =
  | keyof typeof FIXED_REPLIES
  | Theme
  | 'pillar'
  | 'working'
  | 'direction'
  | 'today'
  | 'returns'
  | 'otherSign'
  | 'overview';

export interface Intent {
  readonly topic: Topic;
  /** The pillars that the question names. */
  readonly pillars: readonly PillarId[];
  /** A sign that it names. */
  readonly signIndex?: number;
}

// Patterns run on folded text: lower case, with no accents or apostrophes.
const words = (...alternatives: string[]): RegExp =>
  new RegExp(`\\b(?:${alternatives.join('|')})\\b`);

const PILLAR_PATTERNS: Record<PillarId, RegExp> = {
  longCount: words(
    'long ?(count|date)|baktuns?|katuns?|tuns?|[wu]inals?|day number|initial series|(old|age) .*days',
  ),
  daySign: words(
    '(day ?)?signs?|tones?|t[sz]olkin|cholqij|na[wgh]u?al|glyph|kin|kiche|colonial|animal|symbol|zodiac|my (number|day|name)|meaning of (the|my)|does \\d\\d? mean',
  ),
  haab: words('haab|month|[wu]ayeb|365|solar year'),
  calendarRound: words('calend[ae]r ?round|18,?980|full name|52 year cycle'),
  nightLord: words(
    'night ?lords?|lords?|glyph g|g[1-9]|(god|ruler) of (the|my) night|rules my night',
  ),
  weekBearer: words(
    'week ?bearer|trecena|(13|thirteen) day|wavespell|my week (sign|carrier)|(bears|carries|bearer of) (my|the) week',
  ),
  yearBearer: words(
    'year ?(bearer|carrier)|(bears|carries|bearer of) (my|the) (birth )?year|mam|my year(?=\\W*$)',
  ),
  station819: words('819|stations?'),
};

const DISTRESS = words(
  'suicid\\w*|(kill|hurt|harm)(ing)? myself|self harm|end (my life|it all)|want to die',
);
const ADVICE = words(
  'doctor|medic\\w+|meds|pills?|dose|diagnos\\w+|symptoms?|cancer|illness|disease|sick|pregnan\\w+|surgery|therapy|depress\\w+|anxiety|pain|headaches?|health\\w*|diet|vaccin\\w+',
  'lawyer|legal\\w*|sue|lawsuit|court|contract|lease|custody|visa|divorce',
  'invest(ing|ments?)?|stocks?|crypto\\w*|bitcoin|loan|mortgage|debts?|tax(es)?|money|financ\\w+|savings|gambl\\w+|bet|(buy|sell)(ing)? (a|my|some)',
);
const RETURNS = words(
  'returns?|anniversary|(next|maya\\w*|tzolkin|haab) birthday|comes? (a?round|back|up again)|repeats?|recurs?',
  'when .*(again|next)|(how long|days) (until|till)',
);
const CYCLE_WORDS = words(
  '(my|next|kin|a|the|year) returns?|returns|anniversary|birthday|my day|cycle',
);
const COUNT_IN_FUTURE = /^(what|which) .*\bwill\b.* be( (on|in|tomorrow|next)\b.*|\W*)$/;
const PREDICTION = words(
  'predict\\w*|foretell|future|fortune|destin\\w+|fate|horoscope|luck\\w*|lottery|(going to|gonna)|in store|next for me|(should|shall) (i|we) (?!(know|reflect|focus|think|work on|watch|read|ask|(do|spend|approach|use) (today|the day)))',
  'will (?!you\\b)\\w+|(i|we|it) will|(good|bad|best|right) (day|time|year) (to|for)',
);
const OTHER_DAY = words(
  'tomorrows?|yesterdays?|(next|last) (week|month|year|\\w+day)|christmas|(another|other|different) (date|day|birthday)',
  'my (mother|mum|mom|father|dad|sister|brother|son|daughter|child|baby|friend|wife|husband|partner|boyfriend|girlfriend)s (\\w+ )?(sign|chart|tone|birthday|count|nawal)',
);
const WORKING = words(
  'calculat\\w+|comput\\w+|(work|figure)(ed|s)? (\\w+ ){0,4}out|(the|your|show) working|formulas?|maths?|arithmetic|derived?|steps|determined?',
  'how (did|do) you (get|know|find|arrive)|come from|why (is|am) (my|i)',
);

/** Questions about a term, not about the user's chart. */
const EXPLAINERS: readonly (readonly [Topic, RegExp])[] = [
  [
    'badges',
    /^what(s| is| does| do)( an?)? \W?(kin return|same sign|same tone|neutral|alignment)\W?( mean)?\W*$/,
  ],
  [
    'calendar',
    words('(how does|what is|whats|about|explain) the maya\\w* calendar|end of the world'),
  ],
];

/** Topics that outrank the pillars a question names, in order. */
const LEADING: readonly (readonly [Topic, RegExp])[] = [
  [
    'differ',
    words(
      'dreamspell|correlation|5842\\d\\d|gmt|(another|other|different) (calculator|app|site|website)s?|differ\\w* (from|elsewhere|on)|disagree\\w*|wrong',
    ),
  ],
  ['compatibility', words('compatib\\w+|good match|soul ?mate|compare')],
  [
    'birthTime',
    words(
      'birth ?(time|place)|(time|place) of birth|time i was born|moon|sunrise|sunset|time ?zone',
    ),
  ],
  [
    'today',
    words(
      'todays?|tonight|this (morning|evening)|(right|it) now|align\\w*|current (day|sign|tone|kin)|what day is it',
    ),
  ],
  ['direction', words('directions?|colou?rs?|east|west|north|south|cardinal')],
];

const THEMES: readonly (readonly [Topic, RegExp])[] = [
  [
    'relationships',
    words(
      'relationships?|love|partner|friends?|friendships?|family|marriage|romance|dating|get along|other people|wife|husband',
    ),
  ],
  [
    'challenges',
    words(
      'weak\\w*|challeng\\w+|struggl\\w+|shadow|flaws?|blind spots?|improve|grow(th)?|work on|watch out|bad at|stress\\w*|(deal|cope) with|decisions?|habits?',
    ),
  ],
  [
    'work',
    words(
      '(?<!(does|do) (\\w+ ){1,4})work|(about|for|at|my) work|careers?|jobs?|profession\\w*|vocation|business|colleagues?|boss|study|studies',
    ),
  ],
  [
    'strengths',
    words(
      'strengths?|strong|good at|gifts?|talents?|qualities|traits?|personality|character|kind of person|about (me|myself)|who am i|am i an? \\w+|what am i like|creativ\\w+|leader\\w*|purpose|reflect\\w*',
    ),
  ],
];

const OVERVIEW = words(
  'chart|pillars|overview|summar\\w+|everything|birth ?(day|date)|born|what am i|maya\\w* date',
);
const GREETING =
  /^(hi|hello|hey|hola|thanks|thank you|good (morning|evening)|help|how do i use|what can (you|i) (do|ask))\b/;

function namedPillars(text: string): PillarId[] {
  const named = PILLAR_IDS.filter((id) => PILLAR_PATTERNS[id].test(text));
  if (named.length === 0 && /\bbearers?\b/.test(text)) return ['weekBearer', 'yearBearer'];
  // In "the sign of my trecena", the word sign belongs to the other pillar.
  const borrowed = named.length > 1 && !/day ?sign|tzolkin|\band\b/.test(text);
  return borrowed ? named.filter((id) => id !== 'daySign') : named;
}

/** What a question asks, given the chart it is about. */
export function intentOf(question: string, chart: Chart): Intent {
  const text = folded(question).replace(/[-_]/g, ' ');
  const pillars = namedPillars(text);
  const claims = claimsIn(question);
  const own = settledBy([formatDate(chart.date), formatLongCount(chart.dayNumber)]);
  const otherDate = claims.some(
    (claim) => claim.every((meaning) => /^(date|count)/.test(meaning)) && !holdsIn(own, claim),
  );
  const sign = claims.flat().find((meaning) => /^sign \d+$/.test(meaning));
  const signIndex = sign === undefined ? undefined : Number(sign.slice(5));
  const firstOf = (rules: typeof LEADING): Topic | undefined =>
    rules.find(([, pattern]) => pattern.test(text))?.[0];

  const topic = (): Topic => {
    if (DISTRESS.test(text)) return 'distress';
    if (ADVICE.test(text)) return 'advice';
    const explainer = firstOf(EXPLAINERS);
    if (explainer) return explainer;
    const ofTheCalendar = pillars.length > 0 || CYCLE_WORDS.test(text);
    if (RETURNS.test(text) && ofTheCalendar && !/\bis (it )?today\b/.test(text)) return 'returns';
    // "What will my sign be?" asks for a count, not a prophecy.
    const asksCount = pillars.length > 0 && COUNT_IN_FUTURE.test(text);
    if (PREDICTION.test(text) && !asksCount) return 'prediction';
    if (otherDate || OTHER_DAY.test(text)) return 'otherDate';
    const leading = firstOf(LEADING);
    if (leading) return leading;
    if (WORKING.test(text)) return 'working';
    const theme = firstOf(THEMES);
    if (theme && pillars.every((id) => id === 'daySign')) return theme;
    const foreign = signIndex !== undefined && signIndex !== signIndexOf(chart.dayNumber);
    if (foreign && pillars.every((id) => id === 'daySign')) return 'otherSign';
    if (pillars.length > 0 || signIndex !== undefined) return 'pillar';
    if (OVERVIEW.test(text)) return 'overview';
    return GREETING.test(text) ? 'greeting' : 'unknown';
  };
  return { topic: topic(), pillars, signIndex };
}
