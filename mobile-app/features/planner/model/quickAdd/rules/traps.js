// Traps that several fields share. Each is true where a phrase belongs to the title.
import { DETERMINERS, LABELS, MENTIONS, UNITS, wordSet } from '../sentence/vocabulary.js';

const WHEN_FIELDS = wordSet('date time rrule');
const TAKES_BY = wordSet('stop swing drop come pop stopping coming');
const TAKES_A_TITLE = wordSet('watch rewatch stream read reread download');
const ENDS_IN_PHRASAL_VERB = /\b(?:(?:walk|run|read|drive|follow) +(?:through|thru)|(?:talk|reply|listen) +to) +$/;
const DAY_OR_MONTH = /\b(?:sun|mon|tue|wed|thu|fri|sat|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*/gi;

export const followsWhen = ({ follows }) => WHEN_FIELDS.has(follows);

export const isBesideWhen = ({ follows, precedes }) => WHEN_FIELDS.has(follows) || WHEN_FIELDS.has(precedes);

/** "The weekly report". */
export const hasNounAfter = ({ closes }) => !closes;

/** "Plan Sunday dinner", but not "Sunday call Gran". */
export const describesNoun = ({ closes, opens, follows }) => !closes && !opens && !follows;

/** "Notes from Monday", "confirm the 3pm". */
export const isMention = ({ previous, before }, { lead }) =>
  !lead && (DETERMINERS.has(previous) || (MENTIONS.has(previous) && !ENDS_IN_PHRASAL_VERB.test(before)));

/** "Wine for Friday dinner". */
export const isPurpose = ({ closes }, { lead }) => lead === 'for' && !closes;

/** In "swing by Friday", the "by" is the verb's. */
export const stealsParticle = ({ previous }, { lead }) => lead === 'by' && TAKES_BY.has(previous);

/** "Watch Wednesday", "read Midnight Sun": the verb's object, with a capital that a date would not have. */
export function isWorkTitle({ before, previous, typed }) {
  if (!/^[A-Z\d]/.test(typed)) return false;
  if (/^ *(?:(?:re)?watch|listen +to) +$/.test(before)) return true;
  return TAKES_A_TITLE.has(previous) && /[A-Z][a-z]/.test(typed.replace(DAY_OR_MONTH, ''));
}

/** "Tomorrow Never Dies", "24 Hour Fitness". */
export const isPartOfName = ({ typed, runsIntoName, opens }) => runsIntoName && !opens && /[A-Z][a-z]/.test(typed);

/** "3/4 inch", "at 5 percent". */
export const isMeasure = ({ next }) => UNITS.has(next);

/** "Pages 10-12", "seat 4a". */
export const isLabel = ({ previous }, { lead }) => !lead && LABELS.has(previous);

/** "Move the call from 2 to 3". */
export const isRescheduling = ({ words, before }) =>
  words.startsWith('from') && /^ *(?:move|reschedule|push|change|switch) +(?!in |out )\w/.test(before);
