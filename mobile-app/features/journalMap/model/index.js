import { groupBy, sortBy } from '../../../utils/collections.js';
import { isPinned } from '../../places/model/index.js';

const yearOf = ({ day }) => day.slice(0, 4);

export const yearsOf = (entries) => [...new Set(entries.map(yearOf))].sort();

export const withinYears = (entries, { from, to }) =>
  entries.filter((entry) => (!from || yearOf(entry) >= from) && (!to || yearOf(entry) <= to));

/** A pin for each entry that has a spot. A cluster shows its first pin, so photos lead, and then the busiest places. */
export function pinsOfEntries(entries, placeWithId) {
  const byPlace = groupBy(entries, ({ placeId }) => placeId);
  const pins = sortBy(byPlace, ([, there]) => -there.length).flatMap(([placeId, there]) => {
    const place = placeWithId(placeId);
    return isPinned(place)
      ? there.map(({ thumbnailId }) => ({ placeId, thumbnailId, lat: place.lat, lng: place.lng }))
      : [];
  });
  return [...pins.filter(({ thumbnailId }) => thumbnailId), ...pins.filter(({ thumbnailId }) => !thumbnailId)];
}
