import { AppError } from '../../../utils/errors.js';

const FULL = { side: 4096, quality: 0.85 };
const THUMBNAIL = { side: 720, quality: 0.7 };
const SHOWN_EVERYWHERE = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

/**
 * Encrypts a picture and a thumbnail of it. The caller saves `media` along with the entry.
 * With `keepOriginal`, a format that every phone shows is not compressed again.
 * @param {import('../../../services/device/plainFiles.js').PlainFile} file
 * @returns {Promise<{ photo: object, media: object[] }>}
 */
export async function storePhoto({ vault, imageTools, chunks }, file, { keepOriginal = false } = {}) {
  const copies = [];
  const media = [];

  async function upright(source, { side, quality }) {
    try {
      copies.push(await imageTools.upright(source, side, quality));
      return copies.at(-1);
    } catch (cause) {
      const hasRoom = (await chunks.freeBytes()) > source.size;
      throw new AppError(hasRoom ? 'photos.errors.unreadable' : 'common.errors.notSaved', {}, { cause });
    }
  }

  try {
    const full = keepOriginal && SHOWN_EVERYWHERE.includes(file.mimeType) ? file : await upright(file, FULL);
    const thumbnail = await upright(full, THUMBNAIL);
    media.push(await vault.media.store(full, { kind: 'photo', mimeType: full.mimeType }));
    media.push(await vault.media.store(thumbnail, { kind: 'thumbnail', mimeType: thumbnail.mimeType }));
    return {
      media,
      photo: { mediaId: media[0].id, thumbnailId: media[1].id, aspect: thumbnail.width / thumbnail.height },
    };
  } catch (error) {
    await Promise.all(media.map(vault.media.discard));
    throw error;
  } finally {
    await Promise.all(copies.map((copy) => copy.release()));
  }
}
