/** What narrows the list, the calendar, the photos and the map. */
export const NO_FILTERS = {
  query: '',
  moods: [],
  years: [],
  tagIds: [],
  starred: false,
  hasPhoto: false,
  hasMemo: false,
};

/** How many filters are set, apart from the search. */
export const filterCount = ({ moods, years, tagIds, starred, hasPhoto, hasMemo }) =>
  moods.length + years.length + tagIds.length + [starred, hasPhoto, hasMemo].filter(Boolean).length;

export const isNarrowed = (filters) => filters.query.trim() !== '' || filterCount(filters) > 0;

/** A row must pass each kind of filter. Among several moods, years or tags, any one will do. */
export const passesFilters = (row, { moods, years, tagIds, starred, hasPhoto, hasMemo }, tags) =>
  (!starred || row.starred) &&
  (!hasPhoto || row.thumbnailId !== null) &&
  (!hasMemo || row.hasMemo) &&
  (moods.length === 0 || moods.includes(row.mood)) &&
  (years.length === 0 || years.some((year) => row.day.startsWith(year))) &&
  (tagIds.length === 0 || tagIds.some((tagId) => tags.has(row.tagIds, tagId)));
