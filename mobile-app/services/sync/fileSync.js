import pLimit from 'p-limit';

import { inBatches, range } from '../../utils/collections.js';
import { fileOf } from '../vault/index.js';

const FILES_PER_LISTING = 50;
const FILES_AT_ONCE = 2;

/** Sends the chunks that only this phone has, and fetches those that only the server has. */
export function createFileSync({ vault, connection }) {
  const { replica, sealedFiles } = vault;

  /** @returns {Promise<{ refusal: SyncTrouble | null }>} A full account stops uploads, not downloads. */
  return async function syncFiles(round) {
    let refusal = null;

    async function upload(chunkId, sealed) {
      try {
        const stored = !refusal && (await connection.putMedia(chunkId, sealed, round.options()));
        if (stored) await round.advance({ seen: stored.stamp });
        return Boolean(stored);
      } catch (error) {
        if (error.reason !== 'full') throw error;
        refusal = error;
        return false;
      }
    }

    async function reconcile(due, heldThere) {
      const { id } = due.revision;
      const file = await sealedFiles.open(fileOf(due.revision));

      /** @returns {Promise<boolean>} Whether both sides now hold the chunk. */
      async function reconcileChunk(index) {
        const chunkId = `${id}.${index}`;
        const here = await file.read(index);
        if (!heldThere.has(chunkId)) return Boolean(here) && upload(chunkId, here);
        if (here) return true;
        const fetched = await connection.getMedia(chunkId, round.options());
        if (!fetched || !(await file.isSound(index, fetched))) return false;
        await sealedFiles.write(id, index, fetched);
        return true;
      }

      // A file that cannot be finished now stays due, for when its other chunks have arrived.
      for (const index of range(file.chunkCount)) if (!(await reconcileChunk(index))) return;
      await round.advance({ seen: 0 }, (progress) => replica.settleFile(due, progress));
    }

    for await (const page of replica.filesDue()) {
      for (const batch of inBatches(page, FILES_PER_LISTING)) {
        const { ids, stamp } = await connection.listMedia(
          batch.map(({ revision }) => revision.id),
          round.options(),
        );
        await round.advance({ seen: stamp });
        const heldThere = new Set(ids);
        await eachUntilFailure(batch, (due) => reconcile(due, heldThere));
      }
    }
    return { refusal };
  };
}

/** A few at a time. After a failure none is started, and those under way finish before it is thrown. */
async function eachUntilFailure(items, work) {
  const inTurn = pLimit(FILES_AT_ONCE);
  const failures = [];
  await Promise.all(
    items.map((item) => inTurn(() => failures.length === 0 && work(item).catch((error) => failures.push(error)))),
  );
  if (failures.length > 0) throw failures[0];
}
