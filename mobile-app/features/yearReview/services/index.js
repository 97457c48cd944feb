import { NO_FILTERS } from '../../journal/model/index.js';
import { findRows, loadWrittenDays } from '../../journal/services/index.js';
import { loadTags } from '../../tags/services/index.js';
import { habitsOf, reviewYear, yearsWritten, yearToReview } from '../model/index.js';

/** The review of `year`, or of the year that is due one, with the `years` that can be turned to. */
export async function loadYearReview(vault, { year, today }) {
  const [writtenDays, figures] = await Promise.all([loadWrittenDays(vault), vault.summary('entry', 'figures')]);
  const years = yearsWritten(figures);
  return { ...reviewYear(year ?? yearToReview(years, today), { writtenDays, figures }), years };
}

export const loadYearHabits = async (vault, year) =>
  habitsOf(await findRows(vault, { ...NO_FILTERS, years: [String(year)] }), await loadTags(vault));
