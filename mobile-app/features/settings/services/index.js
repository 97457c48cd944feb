import { loadMediaSizes } from '../../../services/vault/index.js';
import { sumBy } from '../../../utils/collections.js';

const MEDIA_KINDS = { photos: ['photo', 'thumbnail'], memos: ['audio'], pdfs: ['pdf'], receipts: ['receipt'] };
const DATABASE_SIZE = 'SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()';

/**
 * What the vault takes on disk.
 * @returns {Promise<{ bytes: number, parts: { name: string, bytes: number }[] }>}
 */
export async function loadStorageUsed(vault, database) {
  const [{ bytes: writingBytes }] = await database.all(DATABASE_SIZE, []);
  const files = await loadMediaSizes(vault);
  const bytesOf = (kinds) => sumBy(files, ({ kind, size }) => (kinds.includes(kind) ? size : 0));
  const parts = [
    { name: 'writing', bytes: writingBytes },
    ...Object.entries(MEDIA_KINDS).map(([name, kinds]) => ({ name, bytes: bytesOf(kinds) })),
  ];
  return { parts, bytes: sumBy(parts, ({ bytes }) => bytes) };
}
