import { sumBy } from '../../../utils/collections.js';

/** The database file and all media, in bytes. */
export async function loadStorageUsed(vault, database) {
  const [{ bytes }] = await database.all(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()',
    [],
  );
  const mediaSizes = [...(await vault.digest('media', 'size')).values()].flatMap(Object.values);
  return bytes + sumBy(mediaSizes, (size) => size);
}
