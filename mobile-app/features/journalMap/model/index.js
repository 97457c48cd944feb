import { isPinned } from '../../places/model/index.js';

const yearOf = ({ day }) => day.slice(0, 4);

export const yearsOf = (entries) => [...new Set(entries.map(yearOf))].sort();

export const withinYears = (entries, { from, to }) =>
  entries.filter((entry) => (!from || yearOf(entry) >= from) && (!to || yearOf(entry) <= to));

/** A pin for each entry that has a spot. Those with a photo come first, so that they lead their clusters. */
export function pinsOfEntries(entries, placeWithId) {
  const pins = entries.flatMap(({ placeId, thumbnailId }) => {
    const place = placeWithId(placeId);
    return isPinned(place) ? { placeId, thumbnailId, lat: place.lat, lng: place.lng } : [];
  });
  return [...pins.filter(({ thumbnailId }) => thumbnailId), ...pins.filter(({ thumbnailId }) => !thumbnailId)];
}
