import { ensureTags } from '../../../mobile-app/features/tags/services/index.js';
import { loadYearHabits, loadYearReview } from '../../../mobile-app/features/yearReview/services/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { makeDay } from '../../../mobile-app/utils/dates/index.js';
import { createTestVault } from '../../support/testVault.js';
import { MEMO, PHOTO, write } from './support.js';

let vault;
beforeEach(async () => ({ vault } = await createTestVault()));

const review = (today = '2027-06-01', year = null) => loadYearReview(vault, { today, year });

test('three entries make a whole review, and other years stay out of it', async () => {
  await write(vault, { day: '2026-12-31', mood: 1, placeId: 'away', photos: [PHOTO] });
  await write(vault, { day: '2027-01-01', text: 'One two three', mood: 2, placeId: 'away', photos: [PHOTO, PHOTO] });
  await write(vault, { day: '2027-01-02', text: 'Four', mood: 3, placeId: 'home', memos: [MEMO] });
  await write(vault, { day: '2027-05-09', text: 'Five six', mood: 5, placeId: 'home', memos: [MEMO] });

  const year = await review();
  expect(year).toMatchObject({
    years: [2026, 2027],
    entries: 3,
    words: 6,
    photos: 2,
    memoMinutes: 3,
    longestStreak: 2,
    brightestMonth: '2027-05',
    places: [
      { id: 'home', count: 2 },
      { id: 'away', count: 1 },
    ],
    covers: [{ day: '2027-01-01' }],
  });
  expect(year.moods.slice(0, 5).map(({ average }) => average)).toEqual([2.5, null, null, null, 5]);
  expect(year.days.map(({ mood }) => mood)).toEqual([2, 3, 5]);
});

test('an empty journal and a year without moods claim nothing', async () => {
  expect(await review()).toMatchObject({ year: 2027, entries: 0, longestStreak: 0 });
  await write(vault);
  expect(await review()).toMatchObject({ entries: 1, hasMoods: false, brightestMonth: null, covers: [] });
});

test('the photos are spread over the year, and a starred one stands for its month', async () => {
  for (const month of range(12)) await write(vault, { day: makeDay(2027, month + 1, 1), photos: [PHOTO] });
  await write(vault, { day: '2027-03-20', starred: true, photos: [PHOTO] });
  const days = (await review()).covers.map(({ day }) => day.slice(5));
  expect(days).toEqual(['01-01', '03-20', '05-01', '07-01', '09-01', '11-01']);
});

test('habits need five entries and a clear favourite, and the night runs past midnight', async () => {
  const tagIds = await ensureTags(vault, ['garden', 'work']);
  for (const time of ['23:30', '00:10', '04:59', '09:00']) await write(vault, { time, tagIds: tagIds.slice(1) });
  expect(await loadYearHabits(vault, 2027)).toMatchObject({ partOfDay: null, weekday: null });

  for (const time of ['10:00', '13:00', '14:00', '18:00']) await write(vault, { day: '2027-03-14', time, tagIds });
  await write(vault, { day: '2026-03-15', tagIds });
  expect(await loadYearHabits(vault, 2027)).toMatchObject({
    partOfDay: 'night',
    weekday: null,
    themes: [
      { name: 'work', count: 8 },
      { name: 'garden', count: 4 },
    ],
  });
});

test('in January it opens on the year that has just ended', async () => {
  for (const day of ['2026-07-01', '2027-01-02']) await write(vault, { day });
  expect((await review('2027-01-08')).year).toBe(2026);
  expect((await review('2027-01-08', 2027)).year).toBe(2027);
  expect((await review('2027-02-01')).year).toBe(2027);
});
