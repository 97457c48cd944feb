import { firstLineOf, NO_FILTERS } from '../../../mobile-app/features/journal/model/index.js';
import {
  loadCalendarMonth,
  loadEntriesBetween,
  loadEntryList,
  loadFilterChoices,
  loadNeighbours,
  loadOnThisDay,
  searchEntries,
} from '../../../mobile-app/features/journal/services/index.js';
import { ensurePlace } from '../../../mobile-app/features/places/services/index.js';
import { ensureTags, mergeTag } from '../../../mobile-app/features/tags/services/index.js';
import { createTestVault } from '../../support/testVault.js';
import { MEMO, PHOTO, write } from './support.js';

let vault, trips, travel, market;

beforeEach(async () => {
  ({ vault } = await createTestVault());
  [trips, travel] = await ensureTags(vault, ['trips', 'travel']);
  const placeId = await ensurePlace(vault, { name: 'Lisbon', lat: 38.7, lng: -9.1 });
  const photos = [{ ...PHOTO, caption: 'Sardines' }];
  await write(vault, { text: '# Morning', time: '07:00', mood: 2, memos: [{ ...MEMO, title: 'Birdsong' }] });
  await write(vault, { text: '# Evening\n\nTheo cooked.', time: '21:00', mood: 5, starred: true });
  market = await write(vault, {
    text: '# Market\n\nWith Theo.',
    day: '2026-03-10',
    mood: 5,
    placeId,
    tagIds: [trips],
    photos,
  });
  await write(vault, { text: '# Leap', day: '2024-02-29' });
});

const titles = (entries) => entries.map(firstLineOf);
const listed = async (filters) => titles((await loadEntryList(vault, { ...NO_FILTERS, ...filters }, 10)).entries);

test.each([
  [{}, ['Evening', 'Morning', 'Market', 'Leap']],
  [{ moods: [2, 5] }, ['Evening', 'Morning', 'Market']],
  [{ starred: true }, ['Evening']],
  [{ years: ['2024', '2026'] }, ['Market', 'Leap']],
  [{ hasPhoto: true }, ['Market']],
  [{ hasMemo: true }, ['Morning']],
  [{ hasMemo: true, moods: [5] }, []],
  [{ query: 'theo' }, ['Evening', 'Market']],
  [{ query: 'theo', starred: true }, ['Evening']],
  [{ query: 'theo lisbon' }, ['Market']],
  [{ query: '“with THEO”' }, ['Market']],
  [{ query: '"theo with"' }, []],
  [{ query: '"theo with' }, ['Market']],
  [{ query: '#trips' }, ['Market']],
  [{ query: 'sardine' }, ['Market']],
  [{ query: 'birdsong' }, ['Morning']],
])('%j lists %j', async (filters, expected) => {
  expect(await listed(filters)).toEqual(expected);
});

test('a tag filter follows a merge', async () => {
  expect(await listed({ tagIds: [travel] })).toEqual([]);
  await mergeTag(vault, trips, travel);
  expect(await listed({ tagIds: [travel] })).toEqual(['Market']);
});

test('the filters offer only the years and tags that entries have', async () => {
  expect(await loadFilterChoices(vault)).toEqual({ years: ['2027', '2026', '2024'], tagIds: [trips] });
});

test('the first page opens only the months that it shows, and still counts them all', async () => {
  const opened = [];
  const watched = { ...vault, list: (type, month) => opened.push(month) && vault.list(type, month) };
  const { total, monthCounts } = await loadEntryList(watched, NO_FILTERS, 2);
  expect(opened).toEqual(['2027-03']);
  expect([total, monthCounts.get('2026-03')]).toEqual([4, 1]);
});

test('the calendar shares the filters', async () => {
  expect(titles(await loadCalendarMonth(vault, '2027-03', { ...NO_FILTERS, moods: [5] }))).toEqual(['Evening']);
});

test.each([
  ['2027-03-10', ['Market']],
  ['2028-03-10', ['Evening', 'Morning', 'Market']],
  ['2027-02-28', ['Leap']],
  ['2028-02-28', []],
  ['2028-02-29', ['Leap']],
])('on %s, On this day holds %j', async (today, expected) => {
  expect(titles(await loadOnThisDay(vault, today))).toEqual(expected);
});

test('leafing through and reading a stretch both cross empty months', async () => {
  const { older, newer } = await loadNeighbours(vault, market);
  expect(titles([older, newer])).toEqual(['Leap', 'Morning']);
  expect(titles(await loadEntriesBetween(vault, '2026-03-10', '2027-03-10'))).toEqual(['Market', 'Morning', 'Evening']);
});

test('the drawer’s search gets a snippet and the way to the entry', async () => {
  expect(await searchEntries(vault, 'with theo', { limit: 5 })).toEqual([
    {
      id: market.id,
      title: 'Market',
      day: '2026-03-10',
      snippet: {
        text: 'With Theo. Sardines',
        ranges: [
          [0, 4],
          [5, 9],
        ],
      },
      open: { screen: 'EntryEditor', params: { id: market.id, sought: 'with theo' } },
    },
  ]);
});
