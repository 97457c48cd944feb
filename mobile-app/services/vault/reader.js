import { groupBy, inBatches } from '../../utils/collections.js';
import { createListeners } from '../../utils/listeners.js';
import { createPromiseCache } from './promiseCache.js';
import { LIVE, recordOf } from './recordTypes.js';
import { placeholders } from './tables.js';

const CACHED_BUCKETS = 200;
const IDS_PER_QUERY = 500;
const HEAD_COLUMNS = 'id, type, updatedAt, deleted, head';

const defaultsOf = ({ schema }) =>
  Object.entries(schema.shape)
    .filter(([, field]) => ['default', 'prefault'].includes(field.type))
    .map(([name, field]) => [name, field.parse(undefined)]);

/** Opens records on demand and keeps recent buckets in memory. */
export function createReader({ tables, codec, types, typeNamed }) {
  const buckets = createPromiseCache(CACHED_BUCKETS);
  const damage = createListeners();
  const defaults = new Map();
  const unreadable = new Map();
  let unreadableList = [];

  function changeUnreadable(change) {
    change();
    if (unreadable.size === unreadableList.length) return;
    unreadableList = [...unreadable.values()];
    damage.tell();
  }

  /** A record that an earlier release stored gains the defaults of the fields added since. */
  async function openRow(row) {
    const revision = await codec.open(row);
    const type = types.get(row.type);
    if (!type || revision.deleted) return revision;
    if (!defaults.has(type)) defaults.set(type, defaultsOf(type));
    for (const [name, value] of defaults.get(type)) {
      if (!(name in revision.fields) && ('body' in row || !type.longFields.includes(name)))
        revision.fields[name] = value;
    }
    return revision;
  }

  async function openRows(rows) {
    const results = await Promise.allSettled(rows.map(openRow));
    const failed = rows.filter((_, index) => results[index].status === 'rejected');
    changeUnreadable(() => failed.forEach(({ id, type }) => unreadable.set(id, { id, type })));
    return results.map((result) => result.value).filter(Boolean);
  }

  async function readBucket(typeName, bucket, columns) {
    const params = [typeNamed(typeName).name, codec.bucketTag(typeName, bucket)];
    const rows = await tables.all(`SELECT ${columns} FROM records WHERE type = ? AND bucket = ?`, params);
    return (await openRows(rows)).map(recordOf);
  }

  /** A bucket's records as they stand once the changes are made. */
  function withChanges(records, bucket, changes) {
    const changed = new Set(changes.map(({ id }) => id));
    const arriving = changes.filter((change) => change.bucket === bucket);
    return [
      ...records.filter(({ id }) => !changed.has(id)),
      ...arriving.map(({ type, after }) => codec.withoutLongFields(type, after)),
    ];
  }

  return {
    openRows,
    withChanges,
    damage: { subscribe: damage.subscribe, records: () => unreadableList },
    isUnreadable: (id) => unreadable.has(id),
    noteRewritten: (ids) => changeUnreadable(() => ids.forEach((id) => unreadable.delete(id))),
    forgetBuckets: buckets.clear,

    list: (typeName, bucket = LIVE) =>
      buckets.load(`${typeName}/${bucket}`, () => readBucket(typeName, bucket, HEAD_COLUMNS)),

    listWhole: (typeName, bucket) => readBucket(typeName, bucket, `${HEAD_COLUMNS}, body`),

    /** Every bucket of a type in turn, with long fields, straight from the rows. */
    async *wholeBuckets(typeName) {
      const tags = await tables.all('SELECT DISTINCT bucket FROM records WHERE type = ? AND bucket NOT NULL', [
        typeName,
      ]);
      for (const { bucket: tag } of tags) {
        const rows = await tables.all('SELECT * FROM records WHERE type = ? AND bucket = ?', [typeName, tag]);
        yield* groupBy((await openRows(rows)).map(recordOf), typeNamed(typeName).bucketOf);
      }
    },

    /** @returns {Promise<Map<string, import('./revisions.js').Revision>>} Tombstones too. */
    async revisions(ids, table = 'records') {
      const found = new Map();
      for (const batch of inBatches(ids, IDS_PER_QUERY)) {
        const sql = `SELECT ${HEAD_COLUMNS}, body FROM ${table} WHERE id IN ${placeholders(batch)}`;
        for (const revision of await openRows(await tables.all(sql, batch))) found.set(revision.id, revision);
      }
      return found;
    },

    noteCommitted(touchedBuckets) {
      for (const { type, bucket, changes } of touchedBuckets) {
        buckets.revise(`${type}/${bucket}`, (records) => withChanges(records, bucket, changes));
      }
    },
  };
}
