export { fallsOn, lastDayOfRule, nextOccurrences, occurrencesBetween } from './occurrences.js';
export { ruleAsOf, ruleEndingBefore, ruleMovedTo, ruleRewoundTo } from './reshape.js';
export { describeRule } from './ruleWords.js';
export { BLANK_RULE, LAST, nthWeekdayOf, readRule, ruleSchema, UNITS, writeRule } from './ruleText.js';
