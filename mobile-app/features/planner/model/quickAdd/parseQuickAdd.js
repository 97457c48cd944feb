import { addDays, localDay } from '../../../../utils/dates/index.js';
import { ALL_DAY_RULES, DAY_PART_RULES } from './rules/dayParts.js';
import { DAY_RULES } from './rules/days.js';
import { DURATION_RULES, STAY_RULES } from './rules/durations.js';
import { takePriority, takeTags } from './rules/marks.js';
import { takeKnownPlace, takeNamedPlace } from './rules/places.js';
import { asksForReminder, takeNotice, takeRequest } from './rules/reminders.js';
import { REPEAT_END_RULES, REPEAT_START_RULES } from './rules/repeatBounds.js';
import { takeCycle } from './rules/repeats.js';
import { TIME_RULES } from './rules/times.js';
import { settleSchedule } from './schedule/schedule.js';
import { createSentence } from './sentence/sentence.js';
import { titleWithout } from './sentence/title.js';

// Where 3/4 is in March. Languages that write the year first also put the month before the day.
const MONTH_FIRST = /^(?:en|fil|(?:ja|ko|zh|hu|lt|mn)\b.*|en-(?:US|CA|PH|PR|GU|VI|AS|MP|ZA)\b.*|fil-PH)$/i;

function takeDays(sentence) {
  const day = sentence.take('date', DAY_RULES);
  const count = day && !day.lastDate && sentence.take('date', STAY_RULES);
  return count ? { ...day, lastDate: addDays(day.date, count - 1) } : day;
}

/** The order matters: "every Friday" goes before "Friday", and "May 5" before "5-7pm". */
function takeWhen(sentence) {
  const notice = takeNotice(sentence);
  const cycle = takeCycle(sentence);
  const firstDay = cycle && sentence.take('date', REPEAT_START_RULES);
  const ending = cycle && sentence.take('rrule', REPEAT_END_RULES);
  const day = firstDay ?? takeDays(sentence);
  const part = sentence.take('time', DAY_PART_RULES);
  const time = sentence.take('time', TIME_RULES);
  const length = time?.end ? undefined : sentence.take('durationMin', DURATION_RULES);
  const allDay = !time && sentence.take('date', ALL_DAY_RULES);
  return { notice, cycle, ending, day, time, part, length, allDay };
}

/**
 * @typedef {object} Understanding
 * @property {string} title
 * @property {'task' | 'event'} kind
 * @property {string | null} date
 * @property {string | null} lastDate The end of a run of days.
 * @property {string | null} time
 * @property {number | null} durationMin
 * @property {string | null} rrule
 * @property {string | null} place
 * @property {string[]} tags
 * @property {number} priority 1 is the highest, and 0 none.
 * @property {number | null} reminderMin How long before it to remind.
 * @property {{ field: string, start: number, end: number, name?: string }[]} spans The words that were read.
 */

/**
 * Reads a sentence such as "Dentist Friday at 3pm for 45 min". docs/quick-add.md lists the phrases.
 *
 * @param {Date} options.now
 * @param {string} [options.locale] Decides the order of a date in figures.
 * @param {{ start: number, end: number }[]} [options.dismissed] Words to leave in the title.
 * @param {{ tags: string[], places: string[] }} [options.known] Saved names, which may hold spaces.
 * @param {Partial<Understanding>} [options.assumed] Values for what the sentence does not say.
 * @returns {Understanding}
 */
export function parseQuickAdd(text, { now, locale = 'en-US', dismissed = [], known = {}, assumed = {} }) {
  const { tags: knownTags = [], places: knownPlaces = [] } = known;
  const sentence = createSentence(text, dismissed, { today: localDay(now), monthFirst: MONTH_FIRST.test(locale) });

  const knownPlace = takeKnownPlace(sentence, knownPlaces);
  const tags = takeTags(sentence, knownTags);
  const priority = takePriority(sentence);
  // The empty sheet should not wait for the grammar to load.
  const { notice, ...when } = text ? takeWhen(sentence) : {};
  const place = knownPlace ?? takeNamedPlace(sentence, knownPlaces);
  const needsHour = asksForReminder(sentence);
  const schedule = settleSchedule({ ...when, title: sentence.copy, needsHour }, { now, assumed });
  const request = schedule.date ? takeRequest(sentence) : undefined;
  // With no day to remind of, a reminder's words are title.
  const understood = sentence.spans.filter(({ field }) => schedule.date || field !== 'reminderMin');
  const spans = understood.sort((first, second) => first.start - second.start);
  return {
    title: titleWithout(text, spans),
    ...schedule,
    place: place ?? assumed.place ?? null,
    tags,
    priority: priority ?? assumed.priority ?? 0,
    reminderMin: schedule.date && (notice ?? assumed.reminderMin ?? request ?? null),
    spans,
  };
}
