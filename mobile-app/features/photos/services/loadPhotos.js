import { sortBy } from '../../../utils/collections.js';

const placed = (entryId, { day, photos }) => photos.map((photo) => ({ ...photo, entryId, day }));

/** An entry's photos in order, each with its `entryId` and `day`. */
export async function loadEntryPhotos(vault, entryId) {
  const entry = await vault.get('entry', entryId);
  return entry ? placed(entryId, entry) : [];
}

/** The same for the whole journal, newest entry first, without opening any entry. */
export async function loadAllPhotos(vault) {
  const entries = [...(await vault.digest('entry', 'photos')).values()].flatMap(Object.entries);
  return sortBy(
    entries,
    ([, { day, time }]) => day + time,
    ([id]) => id,
  )
    .reverse()
    .flatMap(([entryId, digest]) => placed(entryId, digest));
}
