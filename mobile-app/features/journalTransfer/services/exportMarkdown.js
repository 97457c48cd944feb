import { inBatches } from '../../../utils/collections.js';
import { instantOf, wallClock } from '../../../utils/dates/index.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { extensionOf } from '../../../utils/mediaTypes.js';
import { NO_FILTERS } from '../../journal/model/index.js';
import { findRows } from '../../journal/services/index.js';
import { isUnreadableFile } from '../../photos/services/index.js';
import { loadPlaces } from '../../places/services/index.js';
import { loadTags } from '../../tags/services/index.js';
import { createPathMaker, markdownFileOf } from '../model/index.js';
import { writeZip } from './zip.js';

const OPENED_AT_ONCE = 100;

/** Adds an entry's photos and memos, and gives their paths by id, without those that are not on this phone. */
async function addMedia(vault, zip, entry, { folder, mediaPath, date }) {
  const paths = new Map();
  for (const [index, { mediaId }] of [...entry.photos, ...entry.memos].entries()) {
    try {
      const source = await vault.media.open(mediaId);
      const path = mediaPath(index + 1, extensionOf(source.mimeType));
      // Sync brings the last piece last. Finding out now keeps half a file out of the zip.
      await source.read(source.size - 1, 1);
      await zip.addMedia(`${folder}/${path}`, source, date);
      paths.set(mediaId, path);
    } catch (error) {
      if (!isUnreadableFile(error)) throw error;
    }
  }
  return paths;
}

async function* eachEntry(vault, ids) {
  for (const batch of inBatches(ids, OPENED_AT_ONCE)) yield* await vault.getMany('entry', batch);
}

/**
 * Writes the journal, or the entries with some `ids`, into `file` as a zip of Markdown files and their media, in the clear.
 * @returns {Promise<{ entries: number, missingFiles: number }>}
 */
export async function exportMarkdown(vault, file, { ids, signal, onProgress } = {}) {
  const [tags, places, rows] = await Promise.all([loadTags(vault), loadPlaces(vault), findRows(vault, NO_FILTERS)]);
  const wanted = ids && new Set(ids);
  const oldestFirst = rows
    .map(({ id }) => id)
    .filter((id) => wanted?.has(id) ?? true)
    .reverse();
  const pathsOf = createPathMaker();
  const summary = { entries: 0, missingFiles: 0 };
  const zip = writeZip(async (bytes) => {
    stopIfCancelled(signal);
    await file.append(bytes).catch((cause) => Promise.reject(new AppError('common.errors.notSaved', {}, { cause })));
  });

  for await (const entry of eachEntry(vault, oldestFirst)) {
    stopIfCancelled(signal);
    const paths = { ...pathsOf(entry), date: instantOf(wallClock(entry.day, entry.time)) };
    const mediaPaths = await addMedia(vault, zip, entry, paths);
    const tagNames = tags.of(entry.tagIds).map(({ name }) => name);
    await zip.addText(
      `${paths.folder}/${paths.fileName}`,
      markdownFileOf(entry, { tagNames, place: places.get(entry.placeId), mediaPaths }),
      paths.date,
    );
    summary.missingFiles += entry.photos.length + entry.memos.length - mediaPaths.size;
    summary.entries += 1;
    onProgress?.(summary.entries / oldestFirst.length);
  }
  await zip.close();
  return summary;
}
