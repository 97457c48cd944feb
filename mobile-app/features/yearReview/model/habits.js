import { groupBy, sortBy } from '../../../utils/collections.js';
import { weekdayOf } from '../../../utils/dates/index.js';

const THEMES_SHOWN = 8;
const FEWEST_FOR_A_HABIT = 5;
const PARTS_OF_DAY = [
  ['22:00', 'night'],
  ['17:00', 'evening'],
  ['12:00', 'afternoon'],
  ['05:00', 'morning'],
  ['00:00', 'night'],
];

const partOfDay = ({ time }) => PARTS_OF_DAY.find(([start]) => time >= start)[1];

const tally = (values) =>
  sortBy(
    [...groupBy(values, (value) => value)].map(([value, { length }]) => ({ value, count: length })),
    ({ count }) => -count,
  );

/** The commonest of the values, or null if there are few, or two come first. */
function usualOf(values) {
  const [first, second] = tally(values);
  return values.length >= FEWEST_FOR_A_HABIT && first.count !== second?.count ? first.value : null;
}

/** What a year's entries were most often tagged with, and when they were most often written. */
export const habitsOf = (rows, tags) => ({
  themes: tally(rows.flatMap(({ tagIds }) => tags.of(tagIds)))
    .slice(0, THEMES_SHOWN)
    .map(({ value: { id, name }, count }) => ({ id, name, count })),
  partOfDay: usualOf(rows.map(partOfDay)),
  weekday: usualOf(rows.map(({ day }) => weekdayOf(day))),
});
