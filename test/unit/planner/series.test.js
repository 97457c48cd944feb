import fc from 'fast-check';

import { loadDoneOn, loadOccurrences } from '../../../mobile-app/features/planner/services/index.js';
import {
  completeTask,
  deleteItem,
  duplicateItem,
  editItem,
  moveOverdueToToday,
  rescheduleAll,
} from '../../../mobile-app/features/planner/services/itemEdits.js';
import { fieldsOf } from '../../../mobile-app/services/vault/recordTypes.js';
import { openVault } from '../../../mobile-app/services/vault/index.js';
import { mergeRevisions } from '../../../mobile-app/services/vault/merge.js';
import { createDatabase } from '../../support/nodePlatform.js';
import { at, createPlanner } from '../../support/plannerVault.js';

const NOW = '2027-03-10T09:30';

let planner;
let vault;
beforeEach(async () => {
  planner = await createPlanner();
  ({ vault } = planner);
});

const march = () => planner.agenda('2027-03-01', '2027-03-31');
const dueOf = async ({ id }) => (await vault.get('item', id))?.due;

test('planning a repeat that was missed for weeks leaves none of it overdue', async () => {
  const task = await planner.add('Bins', { ...at('2027-02-22'), rrule: 'FREQ=WEEKLY' });
  await rescheduleAll(vault, [{ item: await planner.open(task), fields: at('2027-03-10T10:00', 30) }], NOW);
  expect(await planner.agenda('2027-02-01', '2027-03-15')).toEqual(['03-10T10:00 Bins', '03-15T23:59 Bins']);
});

describe('completing a repeating task', () => {
  test('moves it on and logs the one that was done, and Undo moves it back', async () => {
    const task = await planner.add('Bins', { ...at('2027-03-10T20:00'), rrule: 'FREQ=WEEKLY' });
    const { undo } = await completeTask(vault, await planner.open(task), NOW);
    expect(await dueOf(task)).toBe('2027-03-17T20:00');
    expect(await loadDoneOn(vault, '2027-03-10')).toMatchObject([{ title: 'Bins', due: task.due, rrule: null }]);
    await undo();
    expect(fieldsOf(await vault.get('item', task.id))).toEqual(fieldsOf(task));
    expect(await loadDoneOn(vault, '2027-03-10')).toEqual([]);
  });

  test('returns to the 31st after February, and ends with its count', async () => {
    const task = await planner.add('Rent', { ...at('2027-01-31'), rrule: 'FREQ=MONTHLY;COUNT=3' });
    for (const next of ['2027-02-28T23:59', '2027-03-31T23:59', undefined]) {
      await completeTask(vault, await planner.open(task), NOW);
      expect(await dueOf(task)).toBe(next);
    }
    expect(await loadDoneOn(vault, '2027-03-10')).toHaveLength(3);
  });

  test('a second tap on the same one does nothing', async () => {
    const task = await planner.open(await planner.add('Stretch', { ...at('2027-03-10'), rrule: 'FREQ=DAILY' }));
    await Promise.all([completeTask(vault, task, NOW), completeTask(vault, task, NOW)]);
    expect(await dueOf(task)).toBe('2027-03-11T23:59');
    expect(await loadDoneOn(vault, '2027-03-10')).toHaveLength(1);
  });

  test('one that was done early is passed over', async () => {
    const task = await planner.add('Stretch', { ...at('2027-03-10'), rrule: 'FREQ=DAILY' });
    await completeTask(vault, await planner.open(task, '2027-03-11'), NOW);
    await completeTask(vault, await planner.open(task), NOW);
    expect(await vault.get('item', task.id)).toMatchObject({ due: '2027-03-12T23:59', skipped: [] });
  });

  test('can skip the missed ones, but not today’s', async () => {
    const task = await planner.add('Stretch', { ...at('2027-03-05'), rrule: 'FREQ=DAILY' });
    await completeTask(vault, await planner.open(task), NOW, { skipsMissed: true });
    expect(await dueOf(task)).toBe('2027-03-10T23:59');
  });

  test('two phones that complete the same one merge without a copy', async () => {
    const task = await planner.open(await planner.add('Stretch', { ...at('2027-03-10'), rrule: 'FREQ=DAILY;COUNT=5' }));
    const other = await openVault({ ...planner.platform, database: createDatabase(planner.database.fileBytes()) });
    await completeTask(vault, task, NOW);
    await completeTask(other, task, '2027-03-10T18:00');

    const revisionsOn = async (phone, name) =>
      [await phone.get('item', task.id), ...(await loadDoneOn(phone, '2027-03-10'))].map((record) => {
        const { id, updatedAt, editId } = record;
        return { id, type: 'item', updatedAt, editId, deleted: false, vector: { [name]: 1 }, fields: fieldsOf(record) };
      });
    const [mine, theirs] = [await revisionsOn(vault, 'mine'), await revisionsOn(other, 'theirs')];
    expect(mine.map(({ id }) => id)).toEqual(theirs.map(({ id }) => id));
    expect(mine.map((each, index) => mergeRevisions(each, theirs[index], vault.typeNamed).copy)).toEqual([null, null]);
  });
});

describe('a weekly event, edited on its third Tuesday', () => {
  const event = (moment) => at(moment, 60, 'event');
  let series;
  let third;
  beforeEach(async () => {
    series = await planner.add('Class', { ...event('2027-03-02T09:00'), rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=4' });
    third = await planner.open(series, '2027-03-16');
  });
  const times = async () => (await march()).map((line) => line.slice(3, 8));

  test.each([
    ['this', ['02T09', '09T09', '17T14', '23T09']],
    ['following', ['02T09', '09T09', '17T14', '24T14']],
    ['all', ['03T14', '10T14', '17T14', '24T14']],
  ])('a move to Wednesday afternoon applies to %s, and can be undone', async (scope, expected) => {
    const before = await march();
    const { undo } = await editItem(vault, third, event('2027-03-17T14:00'), scope);
    expect(await times()).toEqual(expected);
    await undo();
    expect(await march()).toEqual(before);
  });

  test.each([
    ['this', ['02T09', '09T09', '23T09']],
    ['following', ['02T09', '09T09']],
    ['all', []],
  ])('a deletion applies to %s', async (scope, expected) => {
    await deleteItem(vault, third, scope);
    expect(await times()).toEqual(expected);
  });

  test('a deleted week stays deleted when all of them move', async () => {
    await deleteItem(vault, await planner.open(series, '2027-03-09'));
    await editItem(vault, third, event('2027-03-17T09:00'), 'all');
    expect(await times()).toEqual(['03T09', '17T09', '24T09']);
  });

  test('“all” reaches what was split off, which keeps a time of its own', async () => {
    await editItem(vault, await planner.open(series, '2027-03-09'), event('2027-03-09T07:00'));
    await editItem(vault, await planner.open(series, '2027-03-23'), { notes: 'Exam' }, 'following');
    third = await planner.open(series, '2027-03-16');
    await editItem(vault, third, { title: 'Japanese', ...event('2027-03-16T10:00') }, 'all');
    expect(await march()).toEqual(['02T10', '09T07', '16T10', '23T10'].map((time) => `03-${time}:00 Japanese`));
    await deleteItem(vault, third, 'all');
    expect(await march()).toEqual([]);
  });

  test('a new rule for the following leaves the earlier ones', async () => {
    await editItem(vault, third, { rrule: 'FREQ=DAILY;COUNT=2' }, 'following');
    expect(await times()).toEqual(['02T09', '09T09', '16T09', '17T09']);
  });

  test('removing the rule for the following makes that one the last', async () => {
    await editItem(vault, third, { rrule: null }, 'following');
    expect(await times()).toEqual(['02T09', '09T09', '16T09']);
  });

  test('an edit is kept when the series was deleted meanwhile', async () => {
    await vault.remove('item', series.id);
    await editItem(vault, third, { title: 'Last class' }, 'all');
    expect(await march()).toEqual(['03-16T09:00 Last class']);
  });

  test('a duplicate is a series of its own from there on', async () => {
    await duplicateItem(vault, third);
    await deleteItem(vault, third, 'all');
    expect(await times()).toEqual(['16T09', '23T09']);
  });
});

test('renaming, in any order and scope, never adds, drops or moves an occurrence', async () => {
  const rules = [
    'FREQ=DAILY;INTERVAL=3',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TH',
    'FREQ=MONTHLY',
    'FREQ=MONTHLY;BYDAY=2TU',
  ];
  const edits = fc.array(fc.tuple(fc.nat(7), fc.constantFrom('this', 'following', 'all')), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...rules), edits, async (rule, steps) => {
      const phone = await createPlanner();
      await phone.add('Start', { ...at('2027-01-31T23:00', 120, 'event'), rrule: `${rule};COUNT=8` });
      const load = () => loadOccurrences(phone.vault, '2026-01-01', '2028-12-31');
      const before = (await load()).map(({ start }) => start);
      for (const [step, [index, scope]] of steps.entries()) {
        const chosen = (await load())[index];
        await editItem(phone.vault, await phone.open(chosen, chosen.occurrence), { title: `Step ${step}` }, scope);
        expect((await load())[index].title).toBe(`Step ${step}`);
      }
      expect((await load()).map(({ start }) => start)).toEqual(before);
    }),
    { numRuns: 40 },
  );
});

test('moving overdue tasks to today leaves none overdue, and each once', async () => {
  const tasks = [
    await planner.add('Evening call', at('2027-03-08T18:00')),
    await planner.add('Morning call', at('2027-03-08T08:00')),
    await planner.add('Stretch', { ...at('2027-03-05'), rrule: 'FREQ=DAILY' }),
    await planner.add('Water', { ...at('2027-03-01'), rrule: 'FREQ=WEEKLY' }),
  ];
  await moveOverdueToToday(vault, tasks, NOW);
  expect(await planner.agenda('2027-03-01', '2027-03-10')).toEqual([
    '03-10T18:00 Evening call',
    '03-10T23:59 Morning call',
    '03-10T23:59 Stretch',
    '03-10T23:59 Water',
  ]);
  expect(await dueOf(tasks[3])).toBe('2027-03-15T23:59');
});
