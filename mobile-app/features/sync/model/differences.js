import isEqual from 'fast-deep-equal';

import { EMPTY_DOC, plainTextOf } from '../../../utils/richText/index.js';

/** The fields that a review can spell out, in the order that it shows them, each with its kind of value. */
const FIELDS = {
  title: 'text',
  name: 'text',
  merchant: 'text',
  amountMinor: 'money',
  limitMinor: 'money',
  targetMinor: 'money',
  balanceMinor: 'money',
  openingMinor: 'money',
  body: 'document',
  notes: 'text',
  steps: 'checklist',
  day: 'day',
  date: 'day',
  firstDue: 'day',
  deadline: 'day',
  start: 'moment',
  end: 'moment',
  due: 'moment',
  rrule: 'repeat',
  priority: 'priority',
  mood: 'mood',
  done: 'flag',
  starred: 'flag',
  archived: 'flag',
  trashedAt: 'flag',
  photos: 'count',
  memos: 'count',
  messages: 'count',
  pageOrder: 'count',
  projectId: 'reference',
  categoryId: 'reference',
  accountId: 'reference',
  placeId: 'reference',
  tagIds: 'reference',
};

/** Bookkeeping, and what merely follows from other fields. */
const UNREMARKABLE = ['id', 'updatedAt', 'editId', 'conflictOf', 'preview', 'doneAt', 'createdAt', 'bookedOn'];

const linesOf = (document) => plainTextOf(document).split('\n').filter(Boolean);

/** Of a long text, only the paragraphs that the other version lacks. */
function ownLines(document, other) {
  const shared = new Set(linesOf(other));
  return linesOf(document)
    .filter((line) => !shared.has(line))
    .join('\n');
}

const SHOWN_AS = { document: ownLines, count: (list) => list.length, flag: Boolean };

const shown = (kind, value, other) => (SHOWN_AS[kind] ? SHOWN_AS[kind](value, other) : value);

/** What a losing copy says, for when the record that it would be compared with is gone. */
export function contentsOf(copy) {
  const fields = Object.entries(FIELDS)
    .filter(([name]) => name in copy)
    .map(([name, kind]) => ({ name, kind, copy: shown(kind, copy[name], EMPTY_DOC) }))
    .filter((field) => field.copy && field.copy.length !== 0);
  return { fields, hasOthers: false };
}

/**
 * How a losing copy differs from the record in use.
 * @returns {{ fields: { name, kind, current, copy }[], hasOthers: boolean }} `hasOthers` when there
 *   are differences that `fields` does not show.
 */
export function differencesBetween(current, copy) {
  const fields = Object.entries(FIELDS)
    .filter(([name]) => name in copy && name in current)
    .map(([name, kind]) => ({
      name,
      kind,
      current: shown(kind, current[name], copy[name]),
      copy: shown(kind, copy[name], current[name]),
    }))
    .filter((field) => !isEqual(field.current, field.copy));
  const accounted = [...UNREMARKABLE, ...fields.map(({ name }) => name)];
  const hasOthers = Object.keys({ ...current, ...copy }).some(
    (name) => !accounted.includes(name) && !isEqual(current[name], copy[name]),
  );
  return { fields, hasOthers };
}
