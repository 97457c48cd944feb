import { pause } from '../../../../utils/pause.js';
import { DAY_PART_RULES } from './rules/dayParts.js';
import { DAY_RULES } from './rules/days.js';
import { DURATION_RULES } from './rules/durations.js';
import { REPEAT_END_RULES, REPEAT_START_RULES } from './rules/repeatBounds.js';
import { REPEAT_RULES } from './rules/repeats.js';
import { TIME_RULES } from './rules/times.js';
import { createSentence } from './sentence/sentence.js';

let warming;

async function runEachRule() {
  const rules = [
    DAY_RULES,
    TIME_RULES,
    REPEAT_RULES,
    DAY_PART_RULES,
    DURATION_RULES,
    REPEAT_START_RULES,
    REPEAT_END_RULES,
  ];
  for (const rule of rules.flat()) {
    createSentence('', [], {}).take('title', [rule]);
    await pause();
  }
}

/** A rule's pattern compiles when it first runs. This runs one at a time, so that no key waits for them all. */
export const warmRules = () => (warming ??= runEachRule());
