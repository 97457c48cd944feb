import { sumBy } from '../../utils/collections.js';
import { fileOf } from '../vault/index.js';
import { manifestFrame, mediaFrame, recordsFrame } from './contents.js';
import { MANIFEST, MEDIA, readFrames, RECORDS } from './frames.js';
import { damaged, unlockBackup } from './header.js';
import { inSteps, requireSpace } from './steps.js';
import { RECORD_BYTE_WEIGHT } from './writeBackup.js';

/** Records are on disk three times at the peak: staged, in place, and in SQLite's journal. */
const COPIES_OF_RECORDS = 3;

/**
 * Unlocks a backup and says what is in it. It changes nothing.
 * @returns {Promise<OpenBackup>}
 *
 * @typedef {object} OpenBackup
 * @property {{ createdAt: number, counts: Object<string, number> }} manifest
 * @property {Object<string, number>} deletedSince By type, what it holds that this phone has deleted.
 */
export async function openBackup({ vault, cipher }, source, passphrase, { signal, onProgress } = {}) {
  const steps = inSteps({ unlocking: 4, reading: 1 }, onProgress);
  const key = await unlockBackup(cipher, source, passphrase, { signal, onProgress: steps.unlocking });
  const backup = { source, key, files: new Map(), deletedSince: {} };
  let revisionCount = 0;

  for await (const { kind, plain, fraction } of readFrames(source, key, [RECORDS, MANIFEST], signal)) {
    steps.reading(fraction);
    if (kind === MANIFEST) {
      backup.manifest = await manifestFrame.unpack(plain);
      continue;
    }
    const revisions = await recordsFrame.unpack(plain);
    revisionCount += revisions.length;
    for (const file of revisions.map(fileOf).filter(Boolean)) backup.files.set(file.id, file);
    for (const { type } of await vault.transfer.deletedSince(revisions)) {
      backup.deletedSince[type] = (backup.deletedSince[type] ?? 0) + 1;
    }
  }
  if (revisionCount !== backup.manifest.revisions) throw damaged();
  return backup;
}

/** @returns {Promise<number>} How many of this phone's own files it mended. */
async function importFiles(vault, { source, key, files, manifest }, signal, onProgress) {
  const mended = new Set();
  let count = 0;
  for await (const { plain } of readFrames(source, key, [MEDIA], signal)) {
    for (const { id, index, sealed } of await mediaFrame.unpack(plain)) {
      if (!files.has(id)) throw damaged();
      // Judged by this phone's own record where it has one, so that a good chunk is never replaced.
      const own = await vault.get('media', id);
      const file = await vault.sealedFiles.open(own ?? files.get(id));
      if (!(await file.read(index))) {
        await vault.sealedFiles.write(id, index, sealed);
        if (own) mended.add(id);
      }
      onProgress((count += 1) / manifest.chunks);
    }
  }
  if (count !== manifest.chunks) throw damaged();
  return mended.size;
}

async function* revisionsOf({ source, key, manifest }, signal, onProgress) {
  let count = 0;
  for await (const { plain } of readFrames(source, key, [RECORDS], signal)) {
    const revisions = await recordsFrame.unpack(plain);
    yield revisions;
    onProgress((count += revisions.length) / manifest.revisions);
  }
}

/**
 * Merges a backup into the vault. Files go first, where nothing yet points to them, and then all
 * records in one commit, so a failure or a crash at any point leaves the vault as it was.
 * @param {OpenBackup} backup
 * @returns {Promise<{ changed: number }>}
 */
export async function importBackup(vault, backup, { bringBack = false, signal, onProgress } = {}) {
  const { recordBytes } = backup.manifest;
  const here = new Set(await vault.sealedFiles.ids());
  const files = [...backup.files.values()];
  const newFiles = files.filter(({ id }) => !here.has(id));
  await requireSpace(vault, recordBytes * COPIES_OF_RECORDS + sumBy(newFiles, ({ size }) => size));
  const recordWeight = recordBytes * RECORD_BYTE_WEIGHT;
  const steps = inSteps(
    { files: sumBy(files, ({ size }) => size), records: recordWeight, totals: recordWeight / 2 },
    onProgress,
  );

  try {
    const mended = await importFiles(vault, backup, signal, steps.files);
    const batches = revisionsOf(backup, signal, steps.records);
    const { changed } = await vault.transfer.mergeAll(batches, { bringBack, onRebuilt: steps.totals });
    // The import stands either way, and the next launch tries this again.
    await vault.media.reviveUsed().catch(() => {});
    return { changed: changed + mended };
  } catch (error) {
    // Whatever cannot be removed now is left to the sweep.
    await Promise.allSettled(newFiles.map(({ id }) => vault.sealedFiles.remove(id)));
    throw error;
  }
}
