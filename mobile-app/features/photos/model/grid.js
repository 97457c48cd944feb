import { groupBy, inBatches } from '../../../utils/collections.js';
import { monthOf } from '../../../utils/dates/index.js';

/** Dated photos as a list's rows: each month's heading, then its photos, with each day's first one marked. */
export function gridRowsOf(photos, columns) {
  const marked = photos.map((photo, index) => ({ ...photo, startsDay: photo.day !== photos[index - 1]?.day }));
  return [...groupBy(marked, ({ day }) => monthOf(day))].flatMap(([month, ofMonth]) => [
    { key: month, month, count: ofMonth.length },
    ...inBatches(ofMonth, columns).map((row, index) => ({ key: `${month} ${index}`, photos: row })),
  ]);
}
