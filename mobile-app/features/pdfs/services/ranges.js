import { concatBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';

import { CHUNK_BYTES, chunkCountOf } from '../../../services/vault/mediaStore.js';
import { createPromiseCache } from '../../../services/vault/promiseCache.js';
import { range } from '../../../utils/collections.js';

const KEPT_CHUNKS = 8;
const READS_AT_ONCE = 8;

/**
 * A stored file, for a reader that asks for thousands of small neighbouring ranges at once.
 * @returns {Promise<import('../../../utils/bytes.js').ByteSource>}
 */
export async function openForRanges(vault, mediaId) {
  const source = await vault.media.open(mediaId);
  const inTurn = pLimit(READS_AT_ONCE);
  const chunks = createPromiseCache(KEPT_CHUNKS);
  const readChunk = (index) => chunks.load(index, () => source.read(index * CHUNK_BYTES, CHUNK_BYTES));

  async function read(offset, length) {
    const first = Math.floor(offset / CHUNK_BYTES);
    const count = chunkCountOf(Math.min(offset + length, source.size)) - first;
    const parts = await Promise.all(range(count).map((index) => readChunk(first + index)));
    return concatBytes(...parts).subarray(offset % CHUNK_BYTES, (offset % CHUNK_BYTES) + length);
  }

  return { size: source.size, read: (offset, length) => inTurn(read, offset, length) };
}
