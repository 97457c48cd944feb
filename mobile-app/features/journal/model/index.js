import { entryType } from './entry.js';

export { isAnniversary, yearsBetween } from './anniversaries.js';
export { blankEntry, hasMarks, newestFirst, searchableTextOf, seedOf } from './entry.js';
export { filterCount, isNarrowed, NO_FILTERS, passesFilters } from './filters.js';
export { MOODS, overallMood } from './moods.js';
export { bodyFields, firstLineOf } from './preview.js';
export { questionOf } from './questions.js';
export { runsOf, streaksOf } from './streaks.js';
export { mostVisited } from './summaries.js';

export const recordTypes = [entryType];
