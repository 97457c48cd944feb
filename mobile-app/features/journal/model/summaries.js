import { groupBy, sortBy, sumBy } from '../../../utils/collections.js';
import { totalSeconds } from '../../memos/model/index.js';
import { coverOf } from '../../photos/model/index.js';
import { MOODS, overallMood } from './moods.js';

// Enough for a year whose photos all come from one month.
const COVERS_KEPT = 6;

/**
 * @typedef {object} WrittenDay
 * @property {string} day
 * @property {number} count
 * @property {number | null} mood
 * @property {number[]} offsets The UTC offsets, in minutes, in which its entries were written.
 */

/** @returns {WrittenDay[]} In order. */
export const writtenDaysOf = (entries) =>
  sortBy(
    groupBy(entries, ({ day }) => day),
    ([day]) => day,
  ).map(([day, ofDay]) => ({
    day,
    count: ofDay.length,
    mood: overallMood(ofDay),
    offsets: [...new Set(ofDay.flatMap(({ utcOffsetMin }) => utcOffsetMin ?? []))],
  }));

/** The covers most worth seeing again: starred first, then the happiest. */
const bestCovers = (entries) =>
  sortBy(
    entries.filter(({ photos }) => photos.length > 0),
    ({ starred }) => -starred,
    ({ mood }) => -(mood ?? 3),
    ({ id }) => id,
  )
    .slice(0, COVERS_KEPT)
    .map(({ id, day, photos }) => ({ id, day, thumbnailId: coverOf(photos).thumbnailId }));

/** A month's share of Year in Review. */
export const figuresOf = (entries) => ({
  words: sumBy(entries, ({ preview }) => preview.wordCount),
  photos: sumBy(entries, ({ photos }) => photos.length),
  memoSeconds: sumBy(entries, ({ memos }) => totalSeconds(memos)),
  moodCounts: MOODS.map((mood) => entries.filter((entry) => entry.mood === mood).length),
  places: [
    ...groupBy(
      entries.filter(({ placeId }) => placeId),
      ({ placeId }) => placeId,
    ),
  ].map(([id, there]) => ({ id, count: there.length })),
  covers: bestCovers(entries),
});

/** The `{ id, count }` of each place in some months' figures, the most written at first. */
export function mostVisited(months) {
  const visits = groupBy(
    months.flatMap(({ places }) => places),
    ({ id }) => id,
  );
  const places = [...visits].map(([id, counts]) => ({ id, count: sumBy(counts, ({ count }) => count) }));
  return sortBy(places, ({ count }) => -count);
}

/**
 * The little that filters and the map need to know of every entry.
 * @typedef {ReturnType<typeof rowOf> & { id: string }} EntryRow
 */
export const rowOf = ({ day, time, mood, starred, tagIds, placeId, photos, memos }) => ({
  day,
  time,
  mood,
  starred,
  tagIds,
  placeId,
  thumbnailId: coverOf(photos)?.thumbnailId ?? null,
  hasMemo: memos.length > 0,
});
