import { range, sumBy } from '../../utils/collections.js';
import { AppError, stopIfCancelled } from '../../utils/errors.js';
import { pause } from '../../utils/pause.js';
import { CHUNK_BYTES, chunkCountOf } from './mediaStore.js';
import { fileOf } from './sealedFiles.js';
import { AMONG_IDS } from './tables.js';

/** Finds what no longer opens, and lets go of it. One damaged record or file never affects another. */
export function createDamageControl({ tables, reader, committer, inWriteTurn }, { media, replica }) {
  /** @returns {Promise<object[]>} The files that the records name. */
  async function openEveryRecord(signal, onProgress) {
    const count = await tables.count('true');
    const files = [];
    let opened = 0;
    for await (const rows of tables.pages('true')) {
      stopIfCancelled(signal);
      files.push(...(await reader.openRows(rows)).map(fileOf).filter(Boolean));
      onProgress((opened += rows.length) / count);
      await pause();
    }
    return files;
  }

  async function isWhole(file, signal) {
    const source = await media.open(file);
    try {
      for (const index of range(chunkCountOf(file.size))) {
        stopIfCancelled(signal);
        await source.read(index * CHUNK_BYTES, CHUNK_BYTES);
      }
      return true;
    } catch (error) {
      if (error instanceof AppError) return false;
      throw error;
    }
  }

  return {
    /** The records that have failed to open since launch, as `{ id, type }`. */
    records: reader.damage.records,
    subscribe: reader.damage.subscribe,

    /** Opens everything, after which `records()` is complete. */
    async check({ signal, onProgress = () => {} } = {}) {
      const files = await openEveryRecord(signal, (fraction) => onProgress(fraction / 2));
      const bytes = sumBy(files, ({ size }) => size) || 1;
      let bytesRead = 0;
      let incompleteFiles = 0;
      for (const file of files) {
        if (!(await isWhole(file, signal))) incompleteFiles += 1;
        onProgress((1 + (bytesRead += file.size) / bytes) / 2);
      }
      return { incompleteFiles };
    },

    /**
     * Drops the records that still do not open. They leave no tombstone, so a good copy on another
     * phone is not deleted, and a backup or the server can bring them back.
     */
    discard: () =>
      inWriteTurn(async () => {
        const suspects = reader.damage.records();
        const ids = suspects.map(({ id }) => id);
        const opened = await reader.revisions(ids);
        const lost = ids.filter((id) => !opened.has(id));
        const statements = [
          ...(await replica.wantBack(lost)),
          [`DELETE FROM records WHERE ${AMONG_IDS}`, [JSON.stringify(lost)]],
        ];
        await committer.commitRows(statements, { types: suspects.map(({ type }) => type), repairedIds: ids });
      }),
  };
}
