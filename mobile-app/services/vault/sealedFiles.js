import { fromBase64 } from '../../utils/bytes.js';
import { chunkContext, chunkCountOf, failWith, isFileId, mediaType } from './mediaStore.js';
import { createSealer } from './sealer.js';

const fileSchema = mediaType.schema.pick({ size: true, key: true });

/** The file that a revision stands for, or null. A kind of media that is new to this release counts too. */
export function fileOf({ id, type, deleted, fields }) {
  const isFile = type === mediaType.name && !deleted && isFileId(id) && fileSchema.safeParse(fields).success;
  return isFile ? { id, size: fields.size, key: fields.key } : null;
}

/** Media as the ciphertext that the disk, a backup and the server all hold alike. */
export function createSealedFiles({ chunks, cipher, heldMedia }) {
  return {
    ids: () => chunks.fileIds(),
    freeBytes: () => chunks.freeBytes(),
    remove: (id) => chunks.remove(id),

    write(id, index, sealed) {
      heldMedia.add(id);
      return chunks.write(id, index, sealed).catch(failWith('common.errors.notSaved'));
    },

    /** @param {{ id: string, size: number, key: string }} media */
    async open(media) {
      const sealer = await createSealer(cipher, fromBase64(media.key));
      const isSound = (index, sealed) => sealer.open(sealed, chunkContext(media, index)).then(Boolean, () => false);
      return {
        chunkCount: chunkCountOf(media.size),
        isSound,
        /** Null when the chunk is missing, cut short or altered. */
        async read(index) {
          const sealed = await chunks.read(media.id, index);
          return sealed && (await isSound(index, sealed)) ? sealed : null;
        },
      };
    },
  };
}
