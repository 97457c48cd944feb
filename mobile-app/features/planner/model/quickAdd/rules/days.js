import { DOUBTFUL, LIKELY, NO, SURE, sureIf } from '../sentence/sentence.js';
import { wordSet } from '../sentence/vocabulary.js';
import { DAY_PART } from '../terms/calendar.js';
import { DATE_IN_FIGURES, FEAST, ORDINAL_DAY, SPAN_OF_DAYS, WRITTEN_DATE } from '../terms/dates.js';
import { itself, phrase, words } from '../terms/phrases.js';
import { DAY_AFTER_A_WAIT, NAMED_WEEKDAY, NEAR_DAY, POINT_IN_A_PERIOD } from '../terms/relativeDays.js';

const LEAD = words({
  'due|due:|due on|due by|due before|is due|is due on|are due|before|on or before|no later than': 'due',
  by: 'by',
  on: 'on',
  for: 'for',
});

/** "By" belongs to these verbs: "swing by Friday". */
export const TAKES_BY = wordSet('stop swing drop come pop stopping coming');

export const RESCHEDULING = /\b(?:move|reschedule|push|shift|change|switch) /;

const ALSO_A_WORD = /\b(?:sun|sat|wed|mon)\.?$/;
const FRACTION = /(?:^| )(?:[1-3]\/[2-4]|[1357]\/(?:8|16))$/;
const COUNTED_THINGS = wordSet('floor street st avenue ave try attempt page day hole shelf');

function trustDay(around, { lead }) {
  if (around.isWorkTitle || (lead === 'by' && TAKES_BY.has(around.previous))) return NO;
  // "Buy wine for Friday" gives way to any other day.
  if (lead === 'for') return around.closes ? DOUBTFUL : NO;
  if (!lead && around.isMentioned) return NO;
  if (around.closes) return SURE;
  if (around.opens || around.follows) return LIKELY;
  return lead ? DOUBTFUL : NO;
}

/** "Tomorrow" and "in 3 days" seldom describe a noun, and never take "on": "turn it on tomorrow". */
function trustAdverb(around, day) {
  if (day.lead === 'on' && !/day in /.test(around.words)) return NO;
  const isName = around.isWorkTitle || (around.hasCapitals && around.runsIntoName);
  return trustDay(around, day) || (day.lead || around.isMentioned || isName ? NO : DOUBTFUL);
}

function trustWeekday(around, day) {
  const isWord =
    around.isAcronym || !around.closes || /\b(?:get|full|more|in|morning|afternoon) +$/.test(around.before);
  if (ALSO_A_WORD.test(around.words) && isWord) return NO;
  // A time before it shows that the sentence has come to when.
  return trustDay(around, day) || (/\d(?:[ap]m)?$/.test(around.previous) && !around.runsIntoName ? DOUBTFUL : NO);
}

function trustWrittenDate(around, day) {
  const startsWithHour = around.previous === 'at' && /^\d+ /.test(around.words);
  return (around.isMeasure && !around.closes) || startsWithHour ? NO : trustDay({ ...around, isWorkTitle: false }, day);
}

function trustFigures(around, day) {
  if (/\d{4}/.test(around.words)) return trustDay(around, day);
  const isFraction =
    FRACTION.test(around.words) && (!around.closes || /^\d+$/.test(around.previous) || around.next === 'in');
  const isScore = !day.lead && (around.isLabelled || ['in', 'a', 'at'].includes(around.previous));
  return around.isMeasure || (isFraction && !day.lead) || isScore ? NO : trustDay(around, day);
}

function trustOrdinal(around, day) {
  const hasArticle = /\bthe |day,? /.test(around.words);
  const isIntroduced = /\d/.test(around.words)
    ? day.lead || hasArticle || /^[a-z]/.test(around.words)
    : day.lead && hasArticle;
  const standsAlone = around.closes || (around.opens && day.lead && !COUNTED_THINGS.has(around.next));
  return isIntroduced && standsAlone && !/^ +(?:and|&) /.test(around.after) ? trustDay(around, day) : NO;
}

/** `pins` is what the day says about a repeat: "weekly at 3 on Friday" is every Friday. */
const rule = (term, trust, pins) => ({
  term: phrase`(?:${LEAD} )?${term}`.means((lead, date) => ({ date, lead, pins })),
  trust,
});

/** Each means `{ date, lastDate?, part?, pins? }`. */
export const DAY_RULES = [
  rule(NEAR_DAY, trustAdverb),
  rule(DAY_AFTER_A_WAIT, trustAdverb),
  rule(NAMED_WEEKDAY, trustWeekday, 'weekday'),
  rule(POINT_IN_A_PERIOD, (around, day) =>
    around.closes || day.lead || /^(?:this|next)/.test(around.words) ? trustDay(around, day) : NO,
  ),
  rule(WRITTEN_DATE, trustWrittenDate),
  rule(DATE_IN_FIGURES, trustFigures),
  rule(ORDINAL_DAY, trustOrdinal, 'dayOfMonth'),
  rule(FEAST, (around, { lead }) => (lead && lead !== 'for' && around.closes ? LIKELY : NO)),
  {
    term: phrase`(?:${LEAD} )?(?:later )?(?:tonight|tonite|2nite|this ${DAY_PART})`.means((lead, part, { today }) => ({
      date: today,
      lead,
      part: part ?? 'tonight',
    })),
    trust: trustAdverb,
  },
  {
    term: phrase`(?:from |on )?${SPAN_OF_DAYS}`.means(itself),
    trust: (around) =>
      sureIf((around.closes || around.opens) && !around.isMentioned && !RESCHEDULING.test(around.before)),
  },
];

const isBesideDay = ({ follows, precedes }) => [follows, precedes].some((field) => ['date', 'rrule'].includes(field));

export const ALL_DAY_RULES = [
  {
    term: phrase`all(?: |-)day(?: long)?`.means(() => true),
    trust: (around) => sureIf(around.closes && isBesideDay(around)),
  },
];

export const DAY_PART_RULES = [
  {
    term: phrase`(?:early |late |first thing )?(?:in the |at )?${DAY_PART}`.means(itself),
    trust(around) {
      if (!around.closes && !around.opens) return NO;
      const isIntroduced = /in the |at /.test(around.words);
      const isBesideWhen = ['date', 'rrule', 'time'].includes(around.follows) || (isIntroduced && around.precedes);
      return sureIf(isBesideWhen || /in the morning$/.test(around.words));
    },
  },
  { term: phrase`first thing`.means(() => 'morning'), trust: (around) => sureIf(isBesideDay(around)) },
];
