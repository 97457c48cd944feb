import { addAttachment } from '../../../services/attachments/index.js';
import { factsOfExif } from '../model/index.js';
import { photosOf } from './editPhotos.js';
import { storePhoto } from './storePhoto.js';

async function addPhoto(tools, { seed, ...owner }, file) {
  const { photo, media } = await storePhoto(tools, file);
  const item = { ...photo, ...factsOfExif(file.exif) };
  await addAttachment(tools.vault, photosOf(owner), { item, media, seed });
  return item;
}

/**
 * Adds picked pictures, and deletes the picker's copies. Each is saved by itself, so one that fails costs only that one.
 * @param {{ type: string, id: string, seed: object }} owner If it is not stored yet, it begins as its `seed`.
 * @returns {Promise<{ added: object[], failures: { name: string, error: Error }[] }>}
 */
export async function addPhotos(tools, owner, files, { signal, onProgress } = {}) {
  const added = [];
  const failures = [];
  for (const [index, file] of files.entries()) {
    try {
      if (signal?.aborted) continue;
      onProgress?.(index);
      added.push(await addPhoto(tools, owner, file));
    } catch (error) {
      failures.push({ name: file.name, error });
    } finally {
      await file.release();
    }
  }
  return { added, failures };
}
