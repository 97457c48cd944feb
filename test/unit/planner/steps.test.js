import { withStepText } from '../../../mobile-app/features/planner/model/steps.js';
import { searchItems } from '../../../mobile-app/features/planner/services/hits.js';
import { completeTask, duplicateItem, editItem } from '../../../mobile-app/features/planner/services/itemEdits.js';
import { loadDoneOn, loadOccurrences } from '../../../mobile-app/features/planner/services/itemReads.js';
import { CONFLICTS } from '../../../mobile-app/services/vault/index.js';
import { at, createPlanner } from '../../support/plannerVault.js';

const TODAY = '2027-03-10';

/** A step that ends in "!" is ticked. */
const stepsOf = (...texts) => texts.map((text) => ({ text: text.replace('!', ''), done: text.endsWith('!') }));
const spelled = ({ steps }) => steps.map(({ text, done }) => (done ? `${text}!` : text)).join(' ');

test('a pasted list becomes steps, in place', () => {
  expect(withStepText(stepsOf('Eggs!', 'Tea'), 0, 'Milk\n\nOats\r\nJam')).toEqual(
    stepsOf('Milk!', 'Oats', 'Jam', 'Tea'),
  );
  expect(withStepText([], 0, 'M')).toEqual(stepsOf('M'));
});

describe('the checklist of a repeat', () => {
  let planner;
  let routine;
  beforeEach(async () => {
    planner = await createPlanner();
    routine = await planner.add('Routine', { ...at(TODAY), rrule: 'FREQ=DAILY', steps: stepsOf('Stretch', 'Feed') });
  });

  const edit = async (day, steps, scope) => editItem(planner.vault, await planner.open(routine, day), { steps }, scope);
  const threeDays = async () => (await loadOccurrences(planner.vault, TODAY, '2027-03-12')).map(spelled);

  test('is ticked for one day, and starts afresh once that is done', async () => {
    await edit(TODAY, stepsOf('Stretch!', 'Feed'));
    expect(await threeDays()).toEqual(['Stretch! Feed', 'Stretch Feed', 'Stretch Feed']);
    expect(await planner.vault.list('item')).toHaveLength(1);

    await completeTask(planner.vault, await planner.open(routine), `${TODAY}T09:00`);
    expect((await loadDoneOn(planner.vault, TODAY)).map(spelled)).toEqual(['Stretch! Feed']);
    expect(await threeDays()).toEqual(['Stretch Feed', 'Stretch Feed']);
  });

  test('gains a step on every day, and each day keeps its ticks', async () => {
    await edit(TODAY, stepsOf('Stretch!', 'Feed'));
    await edit('2027-03-11', stepsOf('Stretch', 'Feed!'));
    await edit('2027-03-12', stepsOf('Stretch', 'Feed', 'Water'), 'all');
    expect(await threeDays()).toEqual(['Stretch! Feed Water', 'Stretch Feed! Water', 'Stretch Feed Water']);
  });

  test('keeps a later day’s ticks that are saved with a change to all', async () => {
    const changes = { title: 'Mornings', steps: stepsOf('Stretch', 'Feed!') };
    await editItem(planner.vault, await planner.open(routine, '2027-03-11'), changes, 'all');
    expect(await threeDays()).toEqual(['Stretch Feed', 'Stretch Feed!', 'Stretch Feed']);
    expect(await planner.vault.list('item')).toMatchObject([{ title: 'Mornings' }, { title: 'Mornings' }]);
  });

  test('that another phone changed is kept to review when a tick overwrites it', async () => {
    const opened = await planner.open(routine);
    await edit(TODAY, stepsOf('Stretch', 'Feed', 'Water'), 'all');
    await editItem(planner.vault, opened, { steps: stepsOf('Stretch!', 'Feed') });
    expect((await planner.vault.list('item', CONFLICTS)).map(spelled)).toEqual(['Stretch Feed Water']);
  });

  test('keeps what was typed for a day that another phone has completed meanwhile', async () => {
    const opened = await planner.open(routine);
    const complete = (minute, changes) => completeTask(planner.vault, opened, `${TODAY}T09:0${minute}`, { changes });
    await complete(0);
    await complete(1, {});
    await complete(2, { steps: stepsOf('Water') });
    expect((await loadDoneOn(planner.vault, TODAY)).map(spelled)).toEqual(['Stretch Feed', 'Water']);
  });

  test('is copied without its ticks, and searched', async () => {
    await edit(TODAY, stepsOf('Stretch!', 'Feed'));
    const { result: copy } = await duplicateItem(planner.vault, await planner.open(routine));
    expect(spelled(copy)).toBe('Stretch Feed');
    expect(await searchItems(planner.vault, 'feed', { today: TODAY, limit: 5 })).toHaveLength(2);
  });
});
