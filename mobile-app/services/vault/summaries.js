import isEqual from 'fast-deep-equal';

import { createPromiseCache } from './promiseCache.js';
import { summaryRulesOf } from './summaryRules.js';
import { FORMAT_VERSION, placeholders, upserts } from './tables.js';

export const BUILT_SUMMARIES = 'builtSummaries';

/**
 * Encrypted figures for each bucket, committed with the records that they describe.
 * One that is new or cannot be read is rebuilt from the records when it is next wanted.
 */
export async function openSummaries({ tables, sealer, codec, reader, state, recordTypes, inWriteTurn }) {
  const rules = recordTypes.flatMap(summaryRulesOf);
  const cache = createPromiseCache(rules.length);
  const stored = (await state.read(BUILT_SUMMARIES)) ?? [];
  const built = new Set(rules.map(({ name }) => name).filter((name) => stored.includes(name)));

  // A summary that this release does not keep up would be stale if a later one took it up again.
  if (built.size < stored.length) {
    await tables.commit([
      [`DELETE FROM summaries WHERE name NOT IN ${placeholders([...built])}`, [...built]],
      ...(await state.statements(BUILT_SUMMARIES, [...built])),
    ]);
  }

  const rowId = (rule, bucket) => `${rule.name}/${codec.bucketTag(rule.type, bucket)}`;
  const context = (id) => [FORMAT_VERSION, 'summary', id];

  async function sealRow({ rule, bucket, value }) {
    const id = rowId(rule, bucket);
    return { id, name: rule.name, sealed: await sealer.sealJson([bucket, value], context(id)) };
  }

  /** @returns {Promise<Map | null>} Values by bucket, or null if any is damaged. */
  async function readRows(column, value) {
    const rows = await tables.all(`SELECT id, sealed FROM summaries WHERE ${column} = ?`, [value]);
    return Promise.all(rows.map(({ id, sealed }) => sealer.openJson(sealed, context(id)))).then(
      (entries) => new Map(entries),
      () => null,
    );
  }

  async function rebuild(rule) {
    const values = new Map();
    for await (const [bucket, records] of reader.wholeBuckets(rule.type)) {
      const changes = records.map((after) => ({ id: after.id, type: rule.type, bucket, after }));
      const value = await rule.next({ bucket, changes, loadRecords: () => reader.withChanges([], bucket, changes) });
      if (value !== undefined) values.set(bucket, value);
    }
    const rows = await Promise.all([...values].map(([bucket, value]) => sealRow({ rule, bucket, value })));
    await tables.commit([
      ['DELETE FROM summaries WHERE name = ?', [rule.name]],
      ...upserts('summaries', rows),
      ...(await state.statements(BUILT_SUMMARIES, [...new Set(built).add(rule.name)])),
    ]);
    built.add(rule.name);
    return values;
  }

  async function nextValues({ type, bucket, changes }) {
    const loadRecords = async () => reader.withChanges(await reader.list(type, bucket), bucket, changes);
    const updates = [];
    for (const rule of rules.filter((each) => each.type === type && built.has(each.name))) {
      const last = ((await readRows('id', rowId(rule, bucket))) ?? (await rebuild(rule))).get(bucket);
      const value = await rule.next({ last, bucket, changes, loadRecords });
      if (!isEqual(value, last)) updates.push({ rule, bucket, value });
    }
    return updates;
  }

  function remember({ rule, bucket, value }) {
    cache.revise(rule.name, (values) => {
      const next = new Map(values).set(bucket, value);
      if (value === undefined) next.delete(bucket);
      return next;
    });
  }

  return {
    /** @returns {Promise<Map<string, any>>} Values by bucket. */
    read(name) {
      const rule = rules.find((each) => each.name === name);
      if (!rule) throw new Error(`No record type declares ${name}`);
      return cache.load(
        name,
        async () => (built.has(name) && (await readRows('name', name))) || inWriteTurn(() => rebuild(rule)),
      );
    },

    /** The statements that keep summaries true through a write, and what to call once it commits. */
    async prepare(touchedBuckets) {
      const updates = (await Promise.all(touchedBuckets.map(nextValues))).flat();
      const emptied = updates.filter(({ value }) => value === undefined);
      const rows = await Promise.all(updates.filter(({ value }) => value !== undefined).map(sealRow));
      return {
        statements: [
          ...emptied.map(({ rule, bucket }) => ['DELETE FROM summaries WHERE id = ?', [rowId(rule, bucket)]]),
          ...upserts('summaries', rows),
        ],
        noteCommitted: () => updates.forEach(remember),
      };
    },
  };
}
