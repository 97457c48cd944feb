/** What narrows the list, the calendar and the map. */
export const NO_FILTERS = { query: '', moods: [], tagIds: [], starred: false, hasPhoto: false, hasMemo: false };

/** How many filters are set, apart from the search. */
export const filterCount = ({ moods, tagIds, starred, hasPhoto, hasMemo }) =>
  moods.length + tagIds.length + [starred, hasPhoto, hasMemo].filter(Boolean).length;

export const isNarrowed = (filters) => filters.query.trim() !== '' || filterCount(filters) > 0;

/** A row must pass each kind of filter. Any one of the chosen moods will do, and any one of the tags. */
export const passesFilters = (row, { moods, tagIds, starred, hasPhoto, hasMemo }, tags) =>
  (!starred || row.starred) &&
  (!hasPhoto || row.thumbnailId !== null) &&
  (!hasMemo || row.hasMemo) &&
  (moods.length === 0 || moods.includes(row.mood)) &&
  (tagIds.length === 0 || tagIds.some((tagId) => tags.has(row.tagIds, tagId)));
