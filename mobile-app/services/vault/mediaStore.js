import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { fromBase64, sourceOfBytes, toBase64 } from '../../utils/bytes.js';
import { range } from '../../utils/collections.js';
import { AppError, stopIfCancelled } from '../../utils/errors.js';
import { defineRecordType } from './recordTypes.js';
import { createSealer, KEY_BYTES } from './sealer.js';
import { FORMAT_VERSION } from './tables.js';

export const CHUNK_BYTES = 256 * 1024;

/** A media id names a folder, so one that comes from elsewhere must not be able to name another. */
export const isFileId = (id) => /^[\w-]{1,64}$/.test(id);

export const chunkCountOf = (size) => Math.ceil(size / CHUNK_BYTES);

export const chunkContext = ({ id, size }, index) => [FORMAT_VERSION, 'chunk', id, index, chunkCountOf(size)];

export const mediaType = defineRecordType({
  name: 'media',
  fields: {
    kind: z.enum(['photo', 'thumbnail', 'audio', 'receipt', 'pdf']),
    mimeType: z.string(),
    size: z.int().nonnegative(),
    key: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
  },
  describe: (media) => media.kind,
  // Media are fetched by id, so buckets only need to be small.
  bucket: (media) => media.id.slice(0, 2),
  digests: { kindAndSize: ({ kind, size }) => [kind, size] },
  keepLoser: () => null,
  outlivesDeletion: true,
});

/** @returns {Promise<{ kind: string, size: number }[]>} One for each file. */
export async function loadMediaSizes(vault) {
  const buckets = await vault.digest(mediaType.name, 'kindAndSize');
  return [...buckets.values()].flatMap(Object.values).map(([kind, size]) => ({ kind, size }));
}

export const failWith = (messageKey) => (cause) => {
  throw new AppError(messageKey, {}, { cause });
};

/** Write-once files, encrypted in chunks under a key of their own that their record holds. */
export function createMediaStore({ chunks, cipher, tables, records, heldMedia }) {
  /** Sync then fetches whatever is missing from the server. */
  const askForRepair = (id) =>
    tables
      .commit([['UPDATE records SET fileDue = 1 WHERE id = ? AND deleted = 0 AND fileDue = 0', [id]]])
      .catch(() => {});

  /**
   * Encrypts a file to disk and returns the fields of its record, for the caller to save in the
   * same write as the record that uses it. A file that never gets its record is swept away.
   * @param {Uint8Array | import('../../utils/bytes.js').ByteSource} content
   * @param {{ kind: string, mimeType: string }} fields
   */
  async function store(content, fields, { signal, onProgress } = {}) {
    const source = ArrayBuffer.isView(content) ? sourceOfBytes(content) : content;
    const key = cipher.randomBytes(KEY_BYTES);
    const media = { ...fields, id: cipher.randomId(), size: source.size, key: toBase64(key) };
    const sealer = await createSealer(cipher, key);
    const count = chunkCountOf(source.size);
    heldMedia.add(media.id);
    try {
      for (const index of range(count)) {
        stopIfCancelled(signal);
        const length = Math.min(CHUNK_BYTES, source.size - index * CHUNK_BYTES);
        const plain = await source.read(index * CHUNK_BYTES, length);
        if (plain.length !== length) throw new AppError('common.errors.fileDamaged');
        const sealed = await sealer.seal(plain, chunkContext(media, index));
        await chunks.write(media.id, index, sealed).catch(failWith('common.errors.notSaved'));
        onProgress?.((index + 1) / count);
      }
    } catch (error) {
      await chunks.remove(media.id);
      throw error;
    }
    return media;
  }

  /**
   * @param {string | object} idOrMedia A saved record's id, or what `store` returned.
   * @returns {Promise<import('../../utils/bytes.js').ByteSource & { mimeType: string }>}
   */
  async function open(idOrMedia) {
    const media = typeof idOrMedia === 'string' ? await records.get('media', idOrMedia) : idOrMedia;
    if (!media) throw new AppError('common.errors.fileMissing');
    const sealer = await createSealer(cipher, fromBase64(media.key));

    async function readChunk(index) {
      const sealed = await chunks.read(media.id, index);
      const plain = sealed && (await sealer.open(sealed, chunkContext(media, index)).catch(() => null));
      if (plain) return plain;
      await askForRepair(media.id);
      throw new AppError(sealed ? 'common.errors.fileDamaged' : 'common.errors.fileMissing');
    }

    async function read(offset, length) {
      const end = Math.min(offset + length, media.size);
      if (end <= offset) return new Uint8Array(0);
      const first = Math.floor(offset / CHUNK_BYTES);
      const parts = await Promise.all(range(chunkCountOf(end) - first).map((index) => readChunk(first + index)));
      return concatBytes(...parts).subarray(offset - first * CHUNK_BYTES, end - first * CHUNK_BYTES);
    }

    return { size: media.size, mimeType: media.mimeType, read };
  }

  return {
    store,
    open,
    read: async (idOrMedia) => (await open(idOrMedia)).read(0, Infinity),
    /** Removes a stored file whose record was not saved. */
    discard: (media) => chunks.remove(media.id),
  };
}
