import { range, sortBy, sumBy } from '../../../utils/collections.js';
import { addMonths } from '../../../utils/dates/index.js';
import { MOODS, mostVisited, runsOf } from '../../journal/model/index.js';

export { habitsOf } from './habits.js';

const PHOTOS_SHOWN = 6;

const greatest = (items, valueOf) => sortBy(items, (item) => -valueOf(item))[0];

function averageMood(moodCounts = []) {
  const rated = sumBy(moodCounts, (count) => count);
  return rated > 0 ? sumBy(MOODS, (mood) => mood * moodCounts[mood - 1]) / rated : null;
}

/** Each month's best cover, spread over the year; the runners-up fill in when few months have any. */
function pickCovers(coversByMonth) {
  const picked = [];
  for (const rank of range(PHOTOS_SHOWN)) {
    const offered = coversByMonth.flatMap((covers) => covers[rank] ?? []);
    const count = Math.min(offered.length, PHOTOS_SHOWN - picked.length);
    picked.push(...range(count).map((index) => offered[Math.floor((index * offered.length) / count)]));
  }
  return sortBy(picked, ({ day }) => day);
}

/**
 * A year of the journal, from its monthly summaries alone.
 * @param {number} year
 * @param {object} journal
 * @param {object[]} journal.writtenDays Of every year, in order.
 * @param {Map<string, object>} journal.figures By month.
 */
export function reviewYear(year, { writtenDays, figures }) {
  const days = writtenDays.filter(({ day }) => day.startsWith(`${year}-`));
  const months = range(12).map((index) => addMonths(`${year}-01`, index));
  const written = months.flatMap((month) => figures.get(month) ?? []);
  const moods = months.map((month) => ({ month, average: averageMood(figures.get(month)?.moodCounts) }));
  const rated = moods.filter(({ average }) => average !== null);
  return {
    year,
    days,
    entries: sumBy(days, ({ count }) => count),
    words: sumBy(written, ({ words }) => words),
    photos: sumBy(written, ({ photos }) => photos),
    memoMinutes: Math.ceil(sumBy(written, ({ memoSeconds }) => memoSeconds) / 60),
    longestStreak: Math.max(0, ...runsOf(days)),
    moods,
    hasMoods: rated.length > 0,
    brightestMonth:
      new Set(rated.map(({ average }) => average)).size > 1 ? greatest(rated, ({ average }) => average).month : null,
    places: mostVisited(written),
    covers: pickCovers(written.map(({ covers }) => covers)),
  };
}

/** The years that have entries, in order. */
export const yearsWritten = (figures) => [...new Set([...figures.keys()].map((month) => Number(month.slice(0, 4))))];

/** The latest year that has entries, except in January, when the one just ended is the one to look back on. */
export function yearToReview(years, today) {
  const thisYear = Number(today.slice(0, 4));
  if (today.startsWith(`${thisYear}-01`) && years.includes(thisYear - 1)) return thisYear - 1;
  return years.filter((year) => year <= thisYear).at(-1) ?? thisYear;
}
