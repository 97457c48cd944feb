import { groupBy, sortBy } from '../../../utils/collections.js';
import { metresBetween } from '../../../utils/map/index.js';
import { nameKey } from '../../../utils/names.js';

// A phone's idea of where it is wanders by tens of metres, and further across one named place.
const SAME_SPOT_M = 40;
const SAME_NAMED_PLACE_M = 250;

export const isPinned = (place) => typeof place?.lat === 'number' && typeof place.lng === 'number';

/** The saved place that a name, a spot, or both together stand for. Two cafés can share a name. */
export function findSamePlace(places, wanted) {
  const key = nameKey(wanted.name ?? '');
  const hasName = (place) => nameKey(place.name) === key;
  if (!isPinned(wanted)) return sortBy(places.filter(hasName), (place) => !isPinned(place))[0];

  const within = (metres) => places.filter((place) => isPinned(place) && metresBetween(place, wanted) <= metres);
  if (!key)
    return sortBy(
      within(SAME_SPOT_M),
      (place) => !place.name,
      (place) => metresBetween(place, wanted),
    )[0];
  return within(SAME_NAMED_PLACE_M).find(hasName) ?? places.find((place) => !isPinned(place) && hasName(place));
}

/** A place in whichever whole degree of the map holds the most: usually the person's own town. */
export function mostCentral(places) {
  const squares = groupBy(places, ({ lat, lng }) => `${Math.round(lat)},${Math.round(lng)}`);
  return sortBy(squares.values(), ({ length }) => length).at(-1)[0];
}
