import { NO_FILTER } from '../../../mobile-app/features/planner/model/filters.js';
import { buildAgenda } from '../../../mobile-app/features/planner/model/agenda.js';
import { agendaEntries } from '../../../mobile-app/features/planner/model/listEntries.js';
import { loadHistory } from '../../../mobile-app/features/planner/services/history.js';
import { findTaggedItems, searchItems } from '../../../mobile-app/features/planner/services/hits.js';
import { addItem } from '../../../mobile-app/features/planner/services/itemDrafts.js';
import { completeTask, editItem } from '../../../mobile-app/features/planner/services/itemEdits.js';
import { loadDays, loadListed } from '../../../mobile-app/features/planner/services/itemReads.js';
import { deleteProject, loadProgress, saveProject } from '../../../mobile-app/features/planner/services/projects.js';
import { ensureTags } from '../../../mobile-app/features/tags/services/index.js';
import { at, createPlanner, noticingBuckets } from '../../support/plannerVault.js';

const TODAY = '2027-03-10';
const NOW = `${TODAY}T20:00`;

let planner;
let vault;
beforeEach(async () => {
  planner = await createPlanner();
  ({ vault } = planner);
});

const titles = (items) => items.map(({ title }) => title);
const doneOn = (day) => ({ ...at(day), done: true, doneAt: `${day}T12:00` });

const watched = (opened) => noticingBuckets(vault, opened);

describe('the list', () => {
  test('sorts items into sections, and a past event is not overdue', async () => {
    await planner.add('Late', at('2027-03-09'));
    await planner.add('Just late', at(`${TODAY}T19:59`));
    await planner.add('Under way', at(`${TODAY}T19:45`, 30));
    await planner.add('Tonight', at(TODAY));
    await planner.add('Urgent tonight', { ...at(TODAY), priority: 1 });
    await planner.add('Lunch', at(`${TODAY}T12:00`, 60, 'event'));
    await planner.add('Yesterday’s lunch', at('2027-03-09T12:00', 60, 'event'));
    await planner.add('Trip', at('2027-01-20', 60 * 1440, 'event'));
    await planner.add('Wedding', at('2029-06-02', null, 'event'));
    await planner.add('Some day');
    const agenda = buildAgenda(await loadListed(await planner.restart(), TODAY), NOW);
    expect(Object.values(agenda).map(titles)).toEqual([
      ['Late', 'Just late'],
      ['Trip', 'Lunch', 'Under way', 'Urgent tonight', 'Tonight'],
      ['Wedding'],
      ['Some day'],
    ]);
  });

  test('goes by day for a week and then by month, with holidays among the items', async () => {
    await planner.add('Swim', { ...at('2022-03-04T07:00', 45, 'event'), rrule: 'FREQ=WEEKLY;BYDAY=MO,FR' });
    await planner.add('Birthday', { ...at('1990-04-20', null, 'event'), rrule: 'FREQ=YEARLY' });
    const holidaysOn = (day) => (day === '2027-03-26' ? ['Good Friday'] : []);
    const agenda = buildAgenda(await loadListed(vault, TODAY), NOW);
    const entries = agendaEntries(agenda, { today: TODAY, holidaysOn, isWhole: true });
    expect(entries.map((entry) => entry.item?.title ?? entry.name ?? entry.key).join(', ')).toBe(
      'today, clearDay, upcoming, 2027-03-12, Swim, 2027-03-15, Swim, 2027-03, Good Friday, 2027-04, Birthday',
    );
  });

  test('opens no month that is over', async () => {
    await planner.add('Old', doneOn('2026-11-03'));
    await planner.add('Old party', at('2027-02-03T20:00', 60, 'event'));
    await planner.add('Party', at('2027-05-03T20:00', 60, 'event'));
    const opened = [];
    await loadListed(watched(opened), TODAY);
    expect(opened).toEqual(['2027-05']);
  });

  test('an edit keeps what was changed elsewhere meanwhile', async () => {
    const task = await planner.open(await planner.add('Post', at(TODAY)));
    await vault.update('item', task.id, { priority: 1 });
    await editItem(vault, task, { title: 'Post the parcel', priority: 0 });
    expect(await vault.get('item', task.id)).toMatchObject({ title: 'Post the parcel', priority: 1 });
  });
});

test('a day holds what runs into it, and its tasks that were done in another month', async () => {
  await planner.add('Night train', at('2027-02-28T22:00', 9 * 60, 'event'));
  await planner.add('Film', at('2027-02-28T22:00', 120, 'event'));
  await planner.add('Taxes', { ...doneOn('2027-04-15'), ...at('2027-03-01T10:00') });
  const days = await loadDays(vault, ['2027-02-28', '2027-03-01']);
  expect(days.map(({ items }) => titles(items))).toEqual([
    ['Film', 'Night train'],
    ['Night train', 'Taxes'],
  ]);
});

describe('history', () => {
  const load = (store, filter, limit = 10) =>
    loadHistory(store, { today: TODAY, filter: { ...NO_FILTER, ...filter }, limit });

  test('comes newest first, a page at a time', async () => {
    for (const day of ['2026-12-01', '2027-01-05', '2027-02-01', '2027-02-20']) await planner.add(day, doneOn(day));
    const opened = [];
    const page = await load(watched(opened), {}, 2);
    expect([titles(page.items), page.hasMore]).toEqual([['2027-02-20', '2027-02-01'], true]);
    expect(opened).not.toContain('2026-12');
  });

  test('a filter opens only the months that can match', async () => {
    const [tagId] = await ensureTags(vault, ['home']);
    await planner.add('Paint', { ...doneOn('2026-06-01'), tagIds: [tagId] });
    await planner.add('Invoice', doneOn('2027-02-01'));
    const opened = [];
    expect(titles((await load(watched(opened), { tagId })).items)).toEqual(['Paint']);
    expect(opened).toEqual(['2026-06']);
  });
});

describe('search', () => {
  const options = { today: TODAY, limit: 5 };

  test('finds what is open by the names of its tags, place and project too', async () => {
    const { id: projectId } = await saveProject(vault, { name: 'Kitchen', color: 'orange' });
    await addItem(vault, { title: 'Buy grout', projectId, tagNames: ['errands'], placeName: 'Tile Depot' });
    await planner.add('Buy milk');
    expect(titles(await searchItems(vault, 'buy kitchen depot #errands', options))).toEqual(['Buy grout']);
  });

  test('finds what is completed by its tag’s name, once', async () => {
    const tagIds = await ensureTags(vault, ['garden']);
    await planner.add('Mow', { ...doneOn('2026-06-01'), tagIds });
    await planner.add('Garden party', { ...doneOn('2026-05-01'), tagIds });
    await planner.add('Other', doneOn('2026-06-02'));
    expect(titles(await searchItems(vault, 'garden', options))).toEqual(['Mow', 'Garden party']);
  });

  test('gives a tag’s items once each: the soonest, the undated, then history', async () => {
    const tagIds = await ensureTags(vault, ['home']);
    await planner.add('Paint', { ...doneOn('2026-06-01'), tagIds });
    await planner.add('Shelves', { tagIds });
    await planner.add('Bins', { ...at('2026-01-01T19:00', 10, 'event'), rrule: 'FREQ=DAILY', tagIds });
    await planner.add('Rent', { ...at('2027-03-01'), tagIds });
    await planner.add('Other');
    const hits = await findTaggedItems(vault, tagIds[0], options);
    expect(hits.map(({ title, day, caption }) => [title, day, caption.key])).toEqual([
      ['Rent', '2027-03-01', 'planner.sections.overdue'],
      ['Bins', TODAY, 'planner.repeats'],
      ['Shelves', null, 'planner.kinds.task'],
      ['Paint', '2026-06-01', 'common.done'],
    ]);
  });

  test('finds titles and notes, open items first', async () => {
    await planner.add('Café with Ana', doneOn('2025-06-01'));
    await planner.add('Meet Theo', { notes: 'At the cafe on Alder' });
    await planner.add('Other');
    expect(titles(await searchItems(vault, 'CAFE', options))).toEqual(['Meet Theo', 'Café with Ana']);
    expect(await searchItems(vault, '?', options)).toEqual([]);
  });
});

describe('a project', () => {
  let projectId;
  let task;
  beforeEach(async () => {
    ({ id: projectId } = await saveProject(vault, { name: 'Kitchen', color: 'orange' }));
    await planner.add('Permit', { ...doneOn('2026-10-01'), projectId });
    await planner.add('Delivery', { ...at('2027-04-01T09:00', 60, 'event'), projectId });
    await planner.add('Unrelated');
    task = await planner.add('Tiles', { projectId });
  });

  test('counts its tasks, and not its events', async () => {
    expect(await loadProgress(vault)).toMatchObject([{ done: 1, total: 2 }]);
    await completeTask(vault, await planner.open(task), NOW);
    expect(await loadProgress(await planner.restart())).toMatchObject([{ done: 2, total: 2 }]);
  });

  test.each([
    [false, ['Tiles', 'Unrelated', 'Delivery']],
    [true, ['Unrelated']],
  ])('deleted with its items (%s) can be brought back', async (withItems, left) => {
    const { undo } = await deleteProject(vault, projectId, { withItems });
    expect([await loadProgress(vault), titles(await loadListed(vault, TODAY))]).toEqual([[], left]);
    await undo();
    expect(await loadProgress(vault)).toMatchObject([{ done: 1, total: 2 }]);
  });
});
