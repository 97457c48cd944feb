import { sortByName } from '../../../utils/collections.js';
import { foldText } from '../../../utils/foldText.js';
import { tidyName } from '../../../utils/names.js';
import { findSamePlace, isPinned } from '../model/index.js';

/** Every place, as `{ id, name, lat, lng }`: `get(id)`, or the `named()` ones in order. */
export async function loadPlaces(vault) {
  const [spots = {}] = (await vault.digest('place', 'spot')).values();
  const get = (id) => spots[id] && { id, name: spots[id][0], lat: spots[id][1], lng: spots[id][2] };
  let named;
  return {
    get,
    named: () =>
      (named ??= sortByName(
        Object.keys(spots)
          .map(get)
          .filter(({ name }) => name),
      )),
  };
}

export function searchPlaces(places, query) {
  const wanted = foldText(query.trim());
  return wanted ? places.named().filter(({ name }) => foldText(name).includes(wanted)) : places.named();
}

/** The saved place with this name, on this spot, or both. */
export const findPlace = async (store, wanted) => findSamePlace(await store.list('place'), wanted);

/**
 * The id of the place with this name, on this spot, or both, which is made if it is new.
 * @param store The vault, or a transaction.
 */
export async function ensurePlace(store, { name, lat = null, lng = null }) {
  const wanted = { name: tidyName(name ?? ''), lat, lng };
  const same = await findPlace(store, wanted);
  if (!same) return (await store.save('place', wanted)).id;
  if (isPinned(wanted) && !isPinned(same)) await store.update('place', same.id, { lat, lng });
  return same.id;
}

/** Renames or moves the place with `id`, or finds or makes one. The `result` is its id. */
export const savePlace = (vault, { id, name, ...spot }) =>
  vault.write(async (transaction) =>
    id
      ? (await transaction.save('place', { id, name: tidyName(name), ...spot })).id
      : ensurePlace(transaction, { name, ...spot }),
  );
