import { loadMediaSizes } from '../../../services/vault/index.js';
import { sumBy } from '../../../utils/collections.js';

/** The database file and all media, in bytes. */
export async function loadStorageUsed(vault, database) {
  const [{ bytes }] = await database.all(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()',
    [],
  );
  return bytes + sumBy(await loadMediaSizes(vault), ({ size }) => size);
}
