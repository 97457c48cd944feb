import { addAttachment } from '../../../services/attachments/index.js';
import { factsOfExif } from '../model/index.js';
import { photosOf } from './editPhotos.js';
import { storePhoto } from './storePhoto.js';

async function addPhoto(tools, entry, file) {
  const { photo, media } = await storePhoto(tools, file);
  const item = { ...photo, ...factsOfExif(file.exif) };
  await addAttachment(tools.vault, photosOf(entry.id), { item, media, seed: entry });
  return item;
}

/**
 * Adds picked pictures to an entry, which need not be stored yet, and deletes the picker's copies.
 * Each is saved by itself, so one that fails costs only that one.
 * @returns {Promise<{ added: object[], failures: { name: string, error: Error }[] }>}
 */
export async function addPhotos(tools, entry, files, { signal, onProgress } = {}) {
  const added = [];
  const failures = [];
  for (const [index, file] of files.entries()) {
    try {
      if (signal?.aborted) continue;
      onProgress?.(index);
      added.push(await addPhoto(tools, entry, file));
    } catch (error) {
      failures.push({ name: file.name, error });
    } finally {
      await file.release();
    }
  }
  return { added, failures };
}
