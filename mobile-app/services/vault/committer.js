import { groupBy } from '../../utils/collections.js';
import { createListeners } from '../../utils/listeners.js';
import { MOVE_STAGED_ROWS, upserts } from './tables.js';

/** With this many changes to a type and more on the way, its summaries are cheaper to rebuild at the end. */
const FLOOD = 100;

/** Each bucket that a record enters, leaves or changes in, with those changes. */
function touchedBuckets(changes) {
  const touched = new Map();
  for (const change of changes) {
    for (const bucket of new Set([change.lastBucket, change.bucket].filter(Boolean))) {
      const key = `${change.type}/${bucket}`;
      if (!touched.has(key)) touched.set(key, { type: change.type, bucket, changes: [] });
      touched.get(key).changes.push(change);
    }
  }
  return [...touched.values()];
}

/**
 * Stores changes with their summaries and outbox flags in one transaction, then tells listeners.
 * A draft vault has `takeOver`, whose statements open the commit of its import.
 */
export function createCommitter({ tables, codec, reader, summaries, typeNamed, heldMedia, takeOver = async () => [] }) {
  const listeners = createListeners();
  let untold = new Set();

  function announce() {
    const types = untold;
    untold = new Set();
    if (types.size > 0) listeners.tell({ types });
  }

  async function rowOf({ type: typeName, before, revision }) {
    const type = typeNamed(typeName);
    // Undo, or an editor that is still open, could put the earlier version back.
    if (before) type.mediaIds?.(before).forEach((id) => heldMedia.add(id));
    return {
      ...(await codec.seal(revision)),
      pending: Number(!type.local),
      fileDue: Number(typeName === 'media' && !revision.deleted),
    };
  }

  /** Summaries cannot take away the share of a record that would not open. */
  const typesToRebuild = (changes, moreFollow) =>
    [...groupBy(changes, ({ type }) => type)]
      .filter(([, some]) => (moreFollow && some.length >= FLOOD) || some.some(({ id }) => reader.isUnreadable(id)))
      .map(([type]) => type);

  /** For statements that move or drop rows without opening them. All that was known of their `types` is dropped. */
  async function commitRows(statements, { types, repairedIds }) {
    const summaryWork = await summaries.prepare([], types);
    await tables.commit([...statements, ...summaryWork.statements]);
    summaryWork.noteCommitted();
    reader.forgetBuckets();
    reader.noteRewritten(repairedIds);
    for (const type of types) untold.add(type);
    announce();
  }

  return {
    subscribe: listeners.subscribe,
    announce,
    commitRows,

    /** `statements` are stored with the changes. With `moreFollow`, listeners wait for `announce`. */
    async commit(changes, { statements = [], moreFollow = false } = {}) {
      if (changes.length + statements.length === 0) return;
      const touched = touchedBuckets(changes);
      const [rows, summaryWork] = await Promise.all([
        Promise.all(changes.map(rowOf)),
        summaries.prepare(touched, typesToRebuild(changes, moreFollow)),
      ]);
      await tables.commit([...upserts('records', rows), ...summaryWork.statements, ...statements]);
      reader.noteCommitted(touched);
      reader.noteRewritten(changes.map(({ id }) => id));
      summaryWork.noteCommitted();
      for (const { type } of changes) untold.add(type);
      if (!moreFollow) announce();
    },

    /** One commit of more than memory holds: `work(stage)` sets changes aside on disk, a batch at a time. */
    async commitStaged(work) {
      const clearStage = () => tables.commit([['DELETE FROM staged', []]]);
      const types = new Set();
      const repairedIds = [];
      await clearStage();
      try {
        await work(async (changes) => {
          await tables.commit(upserts('staged', await Promise.all(changes.map(rowOf))));
          for (const { type } of changes) types.add(type);
          repairedIds.push(...changes.map(({ id }) => id).filter(reader.isUnreadable));
        });
        await commitRows([...(await takeOver()), ...MOVE_STAGED_ROWS], { types, repairedIds });
      } catch (error) {
        // If this fails too, the next import clears it.
        await clearStage().catch(() => {});
        throw error;
      }
    },
  };
}
