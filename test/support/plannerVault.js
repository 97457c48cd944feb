import { scheduleFields } from '../../mobile-app/features/planner/model/index.js';
import { createItem, loadOccurrences } from '../../mobile-app/features/planner/services/index.js';
import { loadForEditing } from '../../mobile-app/features/planner/services/itemDrafts.js';
import { createTestVault } from './testVault.js';

/** `at('2027-03-10T09:00', 30)` gives a task's times, and with a kind, an event's. */
export const at = (moment, durationMin = null, kind = 'task') =>
  scheduleFields({ kind, day: moment.slice(0, 10), time: moment.slice(11) || null, durationMin });

/** The same vault, which adds each month that is opened to `opened`. */
export const noticingBuckets = (vault, opened) => ({
  ...vault,
  list(type, bucket) {
    if (bucket) opened.push(bucket);
    return vault.list(type, bucket);
  },
});

/** A test vault with the planner's commonest steps. */
export async function createPlanner(overrides) {
  const phone = await createTestVault(overrides);
  const { vault } = phone;
  return {
    ...phone,
    add: async (title, fields) => (await vault.write((edit) => createItem(edit, { title, ...fields }))).result,
    open: ({ id }, occurrence) => loadForEditing(vault, { id, occurrence, today: '2027-03-10' }),
    /** Such as "03-10T09:00 Standup". */
    agenda: async (from, to) =>
      (await loadOccurrences(vault, from, to)).map((item) => `${(item.start ?? item.due).slice(5)} ${item.title}`),
  };
}
