import { addDays, daysBetween } from '../../../../../utils/dates/index.js';
import { ruleMovedTo } from '../../../../../utils/repeats/index.js';
import { asksForReminder } from '../rules/reminders.js';

/**
 * All that a person has done in the sheet so far.
 * @typedef {object} Draft
 * @property {string} text
 * @property {number} caret Where their last edit ended.
 * @property {{ start: number, end: number }[]} dismissed Words that they turned back into title.
 * @property {object} assumed Values that they picked, or that came with the sheet. Typed words win over these.
 * @property {boolean} [isRequest] Whether they began with "Remind me".
 *
 * @typedef {(draft: Draft) => import('../parseQuickAdd.js').Understanding} Reader
 */

// One phrase can set several of these, as "tonight at 8" and "2-3pm" do.
const ENTANGLED = ['date', 'time', 'durationMin'];

/** @returns {Draft} */
export const startDraft = (assumed = {}) => ({ text: '', caret: 0, dismissed: [], assumed });

/** Dismissed words move with the text around them, and are read afresh once they are edited. */
export function withReplaced(draft, { start, end }, words) {
  const shift = words.length - (end - start);
  const dismissed = draft.dismissed
    .filter((range) => range.end <= start || range.start >= end)
    .map((range) => (range.end <= start ? range : { start: range.start + shift, end: range.end + shift }));
  const text = draft.text.slice(0, start) + words + draft.text.slice(end);
  return { ...draft, text, caret: start + words.length, dismissed };
}

export function withText(draft, text) {
  const last = draft.text;
  const shorter = Math.min(last.length, text.length);
  let [head, tail] = [0, 0];
  while (head < shorter && last[head] === text[head]) head += 1;
  while (head + tail < shorter && last.at(-1 - tail) === text.at(-1 - tail)) tail += 1;
  const edited = withReplaced(draft, { start: head, end: last.length - tail }, text.slice(head, text.length - tail));
  return { ...edited, isRequest: asksForReminder({ copy: text.toLowerCase() }) };
}

/** "Remind me to" takes the sentence's capital with it, so the title gets its own. "iPhone" stays as it is. */
export const titleOf = ({ isRequest }, { title }) =>
  isRequest ? title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()) : title;

/** `name` tells one tag from another. */
export const spansOf = ({ spans }, { field, name }) =>
  spans.filter((span) => span.field === field && span.name === name);

/** Turns a field's words back into title. */
export function withDismissed(draft, read, chip) {
  const ranges = spansOf(read(draft), chip).map(({ start, end }) => ({ start, end }));
  // The length of "2-3pm" has no words of its own.
  if (chip.field === 'durationMin' && ranges.length === 0) return withPicked(draft, read, chip.field, null);
  return {
    ...draft,
    dismissed: [...draft.dismissed, ...ranges],
    assumed: { ...draft.assumed, [chip.field]: undefined },
  };
}

function withoutWords(draft, { start, end }) {
  const range =
    draft.text[start - 1] === ' ' ? { start: start - 1, end } : { start, end: end + Number(draft.text[end] === ' ') };
  return withReplaced(draft, range, '');
}

/** What goes with an item to another day: a run of days keeps its length, and "every Friday" its new weekday. */
function movedWith({ kind, date, lastDate, time, rrule }, day) {
  const movedRule = rrule && ruleMovedTo(rrule, date, day);
  return {
    lastDate: lastDate && addDays(lastDate, daysBetween(date, day)),
    ...(kind === 'event' && !time && { kind }),
    ...(movedRule !== rrule && { rrule: movedRule }),
  };
}

const assuming = (draft, wanted, fields) => ({
  ...draft.assumed,
  ...Object.fromEntries(fields.map((field) => [field, wanted[field]])),
});

/** These fields take their `wanted` values, and their words leave the text. */
const withSettled = (draft, wanted, fields) => ({
  ...wanted.spans.filter(({ field }) => fields.includes(field)).reduceRight(withoutWords, draft),
  assumed: assuming(draft, wanted, fields),
});

/** The same, with the text written afresh: the title, which is never read for dates, then the other phrases. */
function withRewritten(draft, wanted, fields) {
  const kept = wanted.spans.filter(({ field }) => !fields.includes(field));
  return {
    text: [wanted.title, ...kept.map(({ start, end }) => draft.text.slice(start, end))].join(' '),
    caret: 0,
    dismissed: [{ start: 0, end: wanted.title.length }],
    assumed: assuming(draft, wanted, fields),
  };
}

const agree = (understood, wanted, fields) => fields.every((field) => understood[field] === wanted[field]);

/** Sets a field from a picker, taking out as few words as it can without changing what the others mean. */
export function withPicked(draft, read, field, value) {
  const before = read(draft);
  const changes = { [field]: value, ...(field === 'date' && movedWith(before, value)) };
  const wanted = { ...before, ...changes };
  const fields = Object.keys(changes);
  if (!ENTANGLED.includes(field) && !before.spans.some((span) => span.field === field)) {
    return withSettled(draft, wanted, fields);
  }
  // A time with no day of its own goes to the next day that has it.
  const checked = ['title', ...ENTANGLED.filter((each) => each !== 'date' || field !== 'time')];
  const tries = [fields, [...fields, ...ENTANGLED]].map((each) => withSettled(draft, wanted, each));
  return (
    tries.find((each) => agree(read(each), wanted, checked)) ?? withRewritten(draft, wanted, [...fields, ...ENTANGLED])
  );
}

/** The old title may have decided the time, as in "dinner at 8". */
export function withTitle(draft, read, title) {
  const wanted = { ...read(draft), title };
  const retitled = withRewritten(draft, wanted, ['reminderMin']);
  return agree(read(retitled), wanted, ENTANGLED)
    ? retitled
    : withRewritten(draft, wanted, ['reminderMin', ...ENTANGLED]);
}

export function withTagRenamed(draft, read, name, newName) {
  const words = /^\p{L}[\p{L}\p{M}\p{N}_]*$/u.test(newName) ? `#${newName}` : `#"${newName}"`;
  return spansOf(read(draft), { field: 'tags', name }).reduceRight(
    (next, span) => withReplaced(next, span, words),
    draft,
  );
}

/** Starts a tag or a place at the end of the text, which brings up the saved ones. */
export function withMark(draft, mark) {
  const { length } = draft.text.replace(/(?:^|\s)[#@]$/, '').trimEnd();
  return withReplaced(draft, { start: length, end: draft.text.length }, length > 0 ? ` ${mark}` : mark);
}
