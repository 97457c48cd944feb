import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import { createPromiseCache } from './promiseCache.js';
import { summaryRulesOf } from './summaryRules.js';
import { FORMAT_VERSION, placeholders, upserts } from './tables.js';

export const BUILT_SUMMARIES = 'builtSummaries';

// Years of a search digest, opened all at once, would be decoded in one long task.
const ROWS_AT_ONCE = 4;

const context = (id) => [FORMAT_VERSION, 'summary', id];
const namesOf = (rules) => rules.map(({ name }) => name);
const deletion = (names) => [`DELETE FROM summaries WHERE name IN ${placeholders(names)}`, names];

/**
 * Encrypted figures for each bucket, committed with the records that they describe.
 * One that is new or cannot be read is rebuilt from the records when it is next wanted.
 */
export async function openSummaries({ tables, sealer, codec, reader, state, recordTypes, inWriteTurn }) {
  const rules = recordTypes.flatMap(summaryRulesOf);
  const rulesOf = (type) => rules.filter((rule) => rule.type === type);
  const cache = createPromiseCache(rules.length);
  let built = (await state.read(BUILT_SUMMARIES)) ?? [];
  const isBuilt = ({ name }) => built.includes(name);

  const rowId = (rule, bucket) => `${rule.name}/${codec.bucketTag(rule.type, bucket)}`;

  async function sealRow({ rule, bucket, value }) {
    const id = rowId(rule, bucket);
    return { id, name: rule.name, sealed: await sealer.sealJson([bucket, value], context(id)) };
  }

  /** @returns {Promise<Map | null>} Values by bucket, or null if any is damaged. */
  async function readRows(column, value) {
    const rows = await tables.all(`SELECT id, sealed FROM summaries WHERE ${column} = ?`, [value]);
    const inTurn = pLimit(ROWS_AT_ONCE);
    return Promise.all(rows.map(({ id, sealed }) => inTurn(() => sealer.openJson(sealed, context(id))))).then(
      (entries) => new Map(entries),
      () => null,
    );
  }

  async function readBuilt(rule) {
    const values = isBuilt(rule) && (await readRows('name', rule.name));
    // A write may have dropped it while the rows were being read.
    return isBuilt(rule) && values;
  }

  /** All of a type's figures in one pass, so that they always describe the same records. */
  async function rebuild(type) {
    const updates = [];
    for await (const [bucket, records] of reader.wholeBuckets(type)) {
      const changes = records.map((after) => ({ id: after.id, type, bucket, after }));
      for (const rule of rulesOf(type)) {
        const value = await rule.next({ bucket, changes, loadRecords: () => reader.withChanges([], bucket, changes) });
        if (value !== undefined) updates.push({ rule, bucket, value });
      }
    }
    const names = namesOf(rulesOf(type));
    const nextBuilt = [...new Set([...built, ...names])];
    const rows = await Promise.all(updates.map(sealRow));
    await tables
      .commit([deletion(names), ...upserts('summaries', rows), ...(await state.statements(BUILT_SUMMARIES, nextBuilt))])
      .then(() => (built = nextBuilt))
      // A full disk must not stop anyone from reading.
      .catch(() => {});
    return updates;
  }

  async function readOrRebuild(rule) {
    const values = await readBuilt(rule);
    if (values) return values;
    const updates = await rebuild(rule.type);
    for (const other of rulesOf(rule.type)) if (other !== rule) cache.forget(other.name);
    return new Map(updates.filter((update) => update.rule === rule).map(({ bucket, value }) => [bucket, value]));
  }

  async function nextValues({ type, bucket, changes }, staleTypes) {
    const loadRecords = async () => reader.withChanges(await reader.list(type, bucket), bucket, changes);
    const updates = [];
    for (const rule of rulesOf(type).filter(isBuilt)) {
      const values = !staleTypes.has(type) && (await readRows('id', rowId(rule, bucket)));
      if (!values) {
        staleTypes.add(type);
        break;
      }
      const value = await rule.next({ last: values.get(bucket), bucket, changes, loadRecords });
      if (!isEqual(value, values.get(bucket))) updates.push({ rule, bucket, value });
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

  function ruleNamed(name) {
    const rule = rules.find((each) => each.name === name);
    if (!rule) throw new Error(`No record type declares ${name}`);
    return rule;
  }

  return {
    /** @returns {Promise<Map<string, any>>} Values by bucket. */
    read(name) {
      const rule = ruleNamed(name);
      return cache.load(name, async () => (await readBuilt(rule)) || inWriteTurn(() => readOrRebuild(rule)));
    },

    /** The same for a caller that holds the write turn, which `read` might wait for. */
    readInTurn: (name) => readOrRebuild(ruleNamed(name)),

    /** The statements that keep summaries true through a write, and what to call once it commits. */
    async prepare(touchedBuckets, typesToRebuild) {
      const staleTypes = new Set(typesToRebuild);
      const found = await Promise.all(touchedBuckets.map((touched) => nextValues(touched, staleTypes)));
      const updates = found.flat().filter(({ rule }) => !staleTypes.has(rule.type));
      const emptied = updates.filter(({ value }) => value === undefined);
      const rows = await Promise.all(updates.filter(({ value }) => value !== undefined).map(sealRow));
      // Another release's summaries go too: they would be stale if it took them up again.
      const kept = namesOf(rules.filter((rule) => isBuilt(rule) && !staleTypes.has(rule.type)));
      const dropped = built.filter((name) => !kept.includes(name));
      return {
        statements: [
          ...emptied.map(({ rule, bucket }) => ['DELETE FROM summaries WHERE id = ?', [rowId(rule, bucket)]]),
          ...upserts('summaries', rows),
          ...(dropped.length > 0 ? [deletion(dropped), ...(await state.statements(BUILT_SUMMARIES, kept))] : []),
        ],
        noteCommitted() {
          built = kept;
          updates.forEach(remember);
          const types = new Set([...staleTypes, ...touchedBuckets.map(({ type }) => type)]);
          for (const rule of rules) if (types.has(rule.type) && !isBuilt(rule)) cache.forget(rule.name);
        },
      };
    },
  };
}
