import { ANSWER_LIMIT } from '../../constants/limits';
import { AI_INSTRUCTIONS } from '../../content/ask/replies';
import { formatDate } from '../../engine';
import { factLine, isProPillar, openPillars, pillarLine, type Chart } from '../chart/describeChart';
import type { Reply } from './fallbackAnswer';
import { claimsIn, holdsIn, isGrounded, settledBy } from './grounding';
import type { Intent, Topic } from './topics';

export interface Prompt {
  readonly instructions: string;
  readonly message: string;
}

/** Questions that get a refusal or a pointer, or that need more than the chart, which is all a prompt holds. */
const BEYOND_THE_CHART: readonly Topic[] = [
  'distress',
  'advice',
  'prediction',
  'otherDate',
  'otherSign',
  'compatibility',
  'birthTime',
  'differ',
  'today',
  'returns',
];

/** Whether a question can be answered from the unlocked facts alone. */
export const suitsAi = ({ topic, pillars }: Intent, chart: Chart): boolean =>
  !BEYOND_THE_CHART.includes(topic) &&
  !chart.pillars.some(({ id, locked }) => locked && pillars.includes(id));

/** The question and the unlocked facts. As JSON, the question cannot pass for one of the facts. */
export function promptFor(question: string, chart: Chart): Prompt {
  const chartFacts = Object.fromEntries(
    openPillars(chart).map(({ title, value, details }) => [
      title,
      Object.fromEntries([
        ['value', value],
        ...details.map((detail) => [detail.label, detail.value]),
      ]),
    ]),
  );
  return { instructions: AI_INSTRUCTIONS, message: JSON.stringify({ chartFacts, question }) };
}

const REFUSAL =
  /^(?:(?:i['’]m |i am )?sorry|i apologi[sz]e)?[,.]? ?(?:but )?i(?: can(?:not|['’]t)| won['’]t|(?:['’]m| am) (?:unable|not able) to) (?:help|assist|answer|comply|fulfil)/i;

/** An AI's text as a reply; nothing if it is empty, too long or a refusal. */
export function acceptedReply(text: string, chart: Chart): Reply | 'ungrounded' | undefined {
  const answer = text.trim();
  if (!answer || answer.length > ANSWER_LIMIT || REFUSAL.test(answer)) return undefined;

  const pillars = openPillars(chart);
  const facts = pillars.flatMap((pillar) => [pillarLine(pillar), ...pillar.details.map(factLine)]);
  if (!isGrounded(answer, [formatDate(chart.date), ...facts])) return 'ungrounded';

  const stated = claimsIn(answer);
  const cited = pillars.filter(({ id, title, value }) => {
    const own = settledBy([value]);
    const quoted = id !== 'calendarRound' && stated.some((claim) => holdsIn(own, claim));
    return quoted || answer.includes(value) || answer.toLowerCase().includes(title.toLowerCase());
  });
  // An AI can put a value in any words, so all that it says from a Pro chart counts as Pro.
  return {
    answer,
    citedFacts: cited.map(pillarLine),
    usesPro: pillars.some(({ id }) => isProPillar(id)),
  };
}
