import { sortBy } from '../../../utils/collections.js';
import { entryOwner } from '../model/index.js';

const placed = (owner, { day, photos }) => photos.map((photo) => ({ ...photo, owner, day }));

/** A record's photos in order, each with its `owner`, and with the `day` of one that is an entry. */
export async function loadPhotosOf(vault, owner) {
  const record = await vault.get(owner.type, owner.id);
  return record ? placed(owner, record) : [];
}

/** The same for the whole journal, newest entry first, without opening any entry. */
export async function loadJournalPhotos(vault) {
  const entries = [...(await vault.digest('entry', 'photos')).values()].flatMap(Object.entries);
  return sortBy(
    entries,
    ([, { day, time }]) => day + time,
    ([id]) => id,
  )
    .reverse()
    .flatMap(([id, digest]) => placed(entryOwner(id), digest));
}
