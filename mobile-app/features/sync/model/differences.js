import isEqual from 'fast-deep-equal';

import { plainTextOf } from '../../../utils/richText/index.js';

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
const UNREMARKABLE = ['id', 'updatedAt', 'editId', 'conflictOf', 'preview', 'doneAt', 'createdAt'];

const linesOf = (document) => plainTextOf(document).split('\n').filter(Boolean);

/** Of a long text, only the paragraphs that the other version lacks. */
function ownLines(document, other) {
  const shared = new Set(linesOf(other));
  return linesOf(document)
    .filter((line) => !shared.has(line))
    .join('\n');
}

const SHOWN_AS = { document: ownLines, count: (list) => list.length, flag: Boolean };

/**
 * How a losing copy differs from the record in use.
 * @returns {{ fields: { name, kind, current, copy }[], hasOthers: boolean }} `hasOthers` when there
 *   are differences that `fields` does not show.
 */
export function differencesBetween(current, copy) {
  const fields = Object.entries(FIELDS)
    .filter(([name]) => name in copy && name in current)
    .map(([name, kind]) => {
      const shown = SHOWN_AS[kind] ?? ((value) => value);
      return { name, kind, current: shown(current[name], copy[name]), copy: shown(copy[name], current[name]) };
    })
    .filter((field) => !isEqual(field.current, field.copy));
  const accounted = [...UNREMARKABLE, ...fields.map(({ name }) => name)];
  const hasOthers = Object.keys({ ...current, ...copy }).some(
    (name) => !accounted.includes(name) && !isEqual(current[name], copy[name]),
  );
  return { fields, hasOthers };
}
