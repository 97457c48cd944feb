import { createListeners } from '../../utils/listeners.js';
import { upserts } from './tables.js';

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

/** Stores changes with their summaries and outbox flags in one transaction, then tells listeners. */
export function createCommitter({ tables, codec, reader, summaries, typeNamed }) {
  const listeners = createListeners();

  const sealRow = async ({ type, revision }) => ({
    ...(await codec.seal(revision)),
    pending: Number(!typeNamed(type).local),
  });

  return {
    subscribe: listeners.subscribe,

    async commit(changes) {
      if (changes.length === 0) return;
      const touched = touchedBuckets(changes);
      const [rows, summaryWork] = await Promise.all([Promise.all(changes.map(sealRow)), summaries.prepare(touched)]);
      await tables.commit([...upserts('records', rows), ...summaryWork.statements]);
      reader.noteCommitted(touched);
      summaryWork.noteCommitted();
      listeners.tell({ types: new Set(changes.map(({ type }) => type)) });
    },
  };
}
