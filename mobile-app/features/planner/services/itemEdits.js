import { differingFields } from '../../../services/vault/transaction.js';
import { dayOf } from '../../../utils/dates/index.js';
import { derivedId } from '../../../utils/ids.js';
import { blankItem } from '../model/itemTypes.js';
import { dayOfItem, isOverdue, momentOf, scheduleFields, scheduleOf } from '../model/schedule.js';
import {
  advancedPast,
  alignedToRule,
  editableOccurrence,
  missedOccurrences,
  occurrencesOf,
  occursOn,
  withoutOccurrence,
} from '../model/series.js';
import {
  changesForRelative,
  copyOf,
  editedFrom,
  editedThroughout,
  endedBefore,
  familyOf,
} from '../model/seriesEdits.js';
import { onlyTicks, unticked } from '../model/steps.js';
import { loadRelatives } from './itemReads.js';

/** Saves a new item, whose times come from `scheduleFields`. A repeat starts on its rule's first day. */
export const createItem = (transaction, fields) => transaction.save('item', alignedToRule({ ...blankItem, ...fields }));

const updateOrRemove = (transaction, id, fields) =>
  fields ? transaction.update('item', id, fields) : transaction.remove('item', id);

/** An occurrence's series, or null if it no longer holds that day. */
async function seriesOf(transaction, item) {
  const series = await transaction.get('item', item.id);
  return series?.rrule && occursOn(series, item.occurrence) ? series : null;
}

const isBareTick = ({ done, doneAt, ...edits }) => done && Object.keys(edits).length === 0;

/** Takes an occurrence out of its series as a record of its own, under the id that any phone would give it. */
async function splitOff(transaction, item, changes) {
  const fields = { ...copyOf(item), ...changes, rrule: null, skipped: [], seriesId: familyOf(item) };
  const series = await seriesOf(transaction, item);
  // It was settled elsewhere meanwhile. An edit is still worth keeping, but a second tick is not.
  if (!series) return isBareTick(changes) ? null : transaction.save('item', fields);

  const occurrenceSalt = series.occurrenceSalt ?? series.editId;
  const remaining = withoutOccurrence(series, item.occurrence);
  await updateOrRemove(transaction, series.id, remaining && { ...remaining, occurrenceSalt });
  const id = derivedId('occurrence', occurrenceSalt, item.occurrence);
  return transaction.save('item', (await transaction.get('item', id)) ? fields : { ...fields, id });
}

/** A series holds the ticks of its first occurrence, which therefore need not leave it. */
async function changeOccurrence(transaction, item, changes) {
  const series = onlyTicks(changes, item) && (await seriesOf(transaction, item));
  if (!series || dayOfItem(series) !== item.occurrence) return splitOff(transaction, item, changes);
  return transaction.update('item', series.id, changes, { base: copyOf(item) });
}

function changeOne(transaction, item, changes) {
  if (item.occurrence) return changeOccurrence(transaction, item, changes);
  const base = copyOf(item);
  return transaction.update('item', item.id, alignedToRule({ ...base, ...changes }), { base });
}

/** Ticks stay with the occurrence that they were made on, whatever else applies to all. */
async function changeAll(transaction, series, day, changes) {
  const edited = await transaction.update('item', series.id, editedThroughout(series, day, changes));
  const hasOwnTicks = day !== dayOfItem(series) && changes.steps?.some(({ done }) => done);
  if (edited.rrule && hasOwnTicks) {
    const newDay = dayOfItem(editedFrom(series, day, changes));
    const ticked = occursOn(edited, newDay) && editableOccurrence(edited, newDay);
    if (ticked) await changeOccurrence(transaction, ticked, { steps: changes.steps });
  }
  return edited;
}

async function skipMissed(transaction, id, now) {
  const series = await transaction.get('item', id);
  const last = series?.rrule && missedOccurrences(series, now).at(-1);
  if (last) await updateOrRemove(transaction, id, advancedPast(series, last.occurrence));
}

async function relativesInScope(vault, item, scope) {
  const relatives = await loadRelatives(vault, item);
  return scope === 'all' ? relatives : relatives.filter((relative) => dayOfItem(relative) > item.occurrence);
}

/**
 * @param {import('../model/series.js').Occurrence} item As the person saw it.
 * @param {'this' | 'following' | 'all'} scope
 */
export async function editItem(vault, item, fields, scope = 'this') {
  const changes = differingFields(fields, item);
  if (!item.occurrence || scope === 'this') return vault.write((transaction) => changeOne(transaction, item, changes));

  const relatives = await relativesInScope(vault, item, scope);
  return vault.write(async (transaction) => {
    const day = item.occurrence;
    const series = await seriesOf(transaction, item);
    if (!series) return splitOff(transaction, item, changes);
    for (const relative of relatives) {
      await transaction.update('item', relative.id, changesForRelative(relative, item, changes));
    }
    if (scope === 'all' || day === dayOfItem(series)) return changeAll(transaction, series, day, changes);
    await transaction.update('item', series.id, endedBefore(series, day));
    return transaction.save('item', { ...copyOf(editedFrom(series, day, changes)), seriesId: familyOf(series) });
  });
}

function remainderAfterDeleting(series, day, scope) {
  if (scope === 'this') return withoutOccurrence(series, day);
  return day === dayOfItem(series) ? null : endedBefore(series, day);
}

/** What was already completed stays in history, whatever the scope. */
export async function deleteItem(vault, item, scope = 'this') {
  const relatives = item.occurrence && scope !== 'this' ? await relativesInScope(vault, item, scope) : [];
  return vault.write(async (transaction) => {
    for (const { id } of relatives) await transaction.remove('item', id);
    if (!item.occurrence || scope === 'all') return transaction.remove('item', item.id);
    const series = await seriesOf(transaction, item);
    return series && updateOrRemove(transaction, item.id, remainderAfterDeleting(series, item.occurrence, scope));
  });
}

export const completeTask = (vault, task, now, { skipsMissed = false, changes } = {}) =>
  vault.write(async (transaction) => {
    await changeOne(transaction, task, { ...changes, done: true, doneAt: now });
    if (skipsMissed) await skipMissed(transaction, task.id, now);
  });

export const reopenTask = (vault, task, changes) => editItem(vault, task, { ...changes, done: false, doneAt: null });

/** The copy of a repeat starts at the occurrence that was copied. */
export const duplicateItem = (vault, item) =>
  vault.write(async (transaction) => {
    const series = item.occurrence && (await seriesOf(transaction, item));
    const original = series ? editableOccurrence(series, item.occurrence) : item;
    const afresh = { done: false, doneAt: null, steps: unticked(original.steps), seriesId: null, skipped: [] };
    return createItem(transaction, { ...copyOf(original), ...afresh });
  });

/** The same time on another day, unless that is already past: then it is due by the end of the day. */
function fieldsOnDay(item, day, now) {
  const schedule = { ...scheduleOf(item), day };
  const fields = scheduleFields(schedule);
  return item.kind === 'task' && momentOf(fields) < now ? scheduleFields({ ...schedule, time: null }) : fields;
}

export const moveToDay = (vault, item, day, now) => editItem(vault, item, fieldsOnDay(item, day, now));

/** A repeat that was missed several times comes to today once. */
export const moveOverdueToToday = (vault, tasks, now) =>
  vault.write(async (transaction) => {
    const today = dayOf(now);
    const stored = await transaction.getMany(
      'item',
      tasks.map(({ id }) => id),
    );
    for (const task of stored.filter((each) => isOverdue(each, now))) {
      const comesTodayAnyway = task.rrule && occurrencesOf(task, today, today).some((each) => !isOverdue(each, now));
      if (!comesTodayAnyway) await changeOne(transaction, editableOccurrence(task), fieldsOnDay(task, today, now));
      await skipMissed(transaction, task.id, now);
    }
  });

/**
 * Here too, a repeat that was missed several times comes once.
 * @param {{ item: object, fields: object }[]} moves
 */
export const rescheduleAll = (vault, moves, now) =>
  vault.write(async (transaction) => {
    for (const { item, fields } of moves) {
      await changeOne(transaction, item, fields);
      await skipMissed(transaction, item.id, now);
    }
  });
