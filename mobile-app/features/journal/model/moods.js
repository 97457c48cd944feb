import { sumBy } from '../../../utils/collections.js';

export const MOODS = [1, 2, 3, 4, 5];

/** The mood nearest to the average of those that the entries have, or null if none has one. */
export function overallMood(entries) {
  const rated = entries.filter(({ mood }) => mood);
  return rated.length > 0 ? Math.round(sumBy(rated, ({ mood }) => mood) / rated.length) : null;
}
