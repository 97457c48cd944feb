import { wordSet } from '../sentence/vocabulary.js';
import { ADVERB, EVERY_NTH, EVERY_PERIOD, LISTED_WEEKDAYS, PLACED_CYCLES } from '../terms/cycles.js';
import { hasNounAfter, isMention, isWorkTitle } from './traps.js';

const BEFORE_NO_REPEAT = wordSet('twice times 2x 3x or hate love like closed');

const saysEvery = ({ words }) => /every |each |alternat/.test(words);

/** "Twice daily" is more than a rule can hold, and "monthly or yearly" is a question. */
const isOnlyTalkedOf = (around, cycle) =>
  isMention(around, cycle) || BEFORE_NO_REPEAT.has(around.previous) || around.next === 'or';

/** "Sundays", "Tue/Thu" and "Mon-Fri 8am" repeat. "Saturday and Sunday" is one weekend. */
function happensOnce({ words, before, after }, { weekdays }) {
  const isTimetable =
    weekdays.length > 2 && !/(?:week|work)\w* ?(?:day|night)$/.test(words) && /\d/.test(before + after);
  return !/(?:day|end|night)s\b|\/|mwf|tth/.test(words) && !isTimetable;
}

const HOW_OFTEN_RULES = [
  { term: EVERY_PERIOD, unless: [isWorkTitle] },
  { term: ADVERB, unless: [hasNounAfter, isOnlyTalkedOf], isWeak: true },
];

const WEEKDAYS_RULE = {
  term: LISTED_WEEKDAYS,
  unless: [happensOnce, isOnlyTalkedOf, ({ closes, opens, words }) => !closes && !(opens && words.startsWith('on '))],
  isWeak: true,
};

export const REPEAT_RULES = [
  ...HOW_OFTEN_RULES,
  WEEKDAYS_RULE,
  ...PLACED_CYCLES.map((term) => ({
    term,
    unless: [(around, cycle) => !saysEvery(around) && (hasNounAfter(around) || isOnlyTalkedOf(around, cycle))],
  })),
  // "Every 15th customer".
  { term: EVERY_NTH, unless: [({ closes, words }, { weekdays }) => !closes && !weekdays && !words.endsWith('month')] },
];

const WEEKLY_RULES = HOW_OFTEN_RULES.map((rule) => ({
  ...rule,
  unless: [...rule.unless, (_, { unit }) => unit !== 'week'],
}));

/** Gives a Cycle. A weekly one may come in two pieces: "every other week at noon on Thursdays". */
export function takeCycle(sentence) {
  const cycle = sentence.take('rrule', REPEAT_RULES);
  if (cycle?.unit !== 'week') return cycle;
  const rest = sentence.take('rrule', cycle.weekdays ? WEEKLY_RULES : [WEEKDAYS_RULE]);
  return rest ? { ...cycle, ...rest, size: Math.max(cycle.size, rest.size) } : cycle;
}
