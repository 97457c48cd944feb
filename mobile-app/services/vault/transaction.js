import isEqual from 'fast-deep-equal';

import { copyOfLoser } from './merge.js';
import { fieldsOf, LIVE, recordOf } from './recordTypes.js';
import { nextRevision, storableFields } from './revisions.js';

/**
 * @typedef {object} Change
 * @property {string} id
 * @property {string} type
 * @property {object | null} before The whole record, or null if there was none.
 * @property {object | null} after
 * @property {string | null} lastBucket
 * @property {string | null} bucket
 * @property {import('./revisions.js').Revision} revision
 */

/** @returns {Change} */
export function changeBetween(stored, revision, typeNamed) {
  const { bucketOf } = typeNamed(revision.type);
  const [before, after] = [recordOf(stored), recordOf(revision)];
  const { id, type } = revision;
  return {
    id,
    type,
    before,
    after,
    lastBucket: before && bucketOf(before),
    bucket: after && bucketOf(after),
    revision,
  };
}

/** The fields of `wanted` whose values differ from those of `record`. */
export const differingFields = (wanted, record) =>
  Object.fromEntries(Object.entries(fieldsOf(wanted)).filter(([name, value]) => !isEqual(value, record[name])));

/** Gathers the edits of one write. Its reads see its own edits; nothing is stored until it ends. */
export function beginTransaction({ reader, typeNamed, editor }) {
  const stored = new Map();
  const staged = new Map();

  async function load(ids) {
    const missing = ids.filter((id) => !stored.has(id));
    if (missing.length === 0) return;
    const found = await reader.revisions(missing);
    for (const id of missing) stored.set(id, found.get(id) ?? null);
  }

  const latest = (id) => staged.get(id)?.revision ?? stored.get(id);
  const current = (typeName, id) => (latest(id)?.type === typeName ? recordOf(latest(id)) : null);
  const stage = (revision) => staged.set(revision.id, changeBetween(stored.get(revision.id), revision, typeNamed));

  function edit(typeName, id, wantedFields) {
    const last = latest(id);
    if (last && last.type !== typeName) throw new Error(`A ${last.type} already has this ${typeName}'s id`);
    const type = typeNamed(typeName);
    const deleted = wantedFields === null;
    const fields = deleted ? { ...(type.outlivesDeletion && last.fields) } : storableFields(type, wantedFields);
    if (last?.deleted === deleted && isEqual(last.fields, fields)) return recordOf(last);
    // An unreadable record's vector is lost with it. Under a new name, this edit cannot pass for an old one.
    const phoneId = !last && reader.isUnreadable(id) ? editor.cipher.randomId() : editor.phoneId;
    stage(nextRevision(last ?? { id, type: typeName }, { fields, deleted }, { ...editor, phoneId }));
    return staged.get(id).after;
  }

  async function keepOverwritten(revision) {
    const copy = copyOfLoser(revision, typeNamed);
    if (!copy) return;
    await load([copy.id]);
    if (!latest(copy.id)) stage(copy);
  }

  const transaction = {
    async get(typeName, id) {
      await load([id]);
      return current(typeName, id);
    },

    /** Also the way to ready many records for editing with one query. */
    async getMany(typeName, ids) {
      await load(ids);
      return ids.map((id) => current(typeName, id)).filter(Boolean);
    },

    async list(typeName, bucket = LIVE) {
      const changes = [...staged.values()].filter(({ type }) => type === typeName);
      return reader.withChanges(await reader.list(typeName, bucket), bucket, changes);
    },

    /** Creates a record, or sets these fields on the one that has `fields.id`. */
    async save(typeName, fields) {
      const id = fields.id ?? editor.cipher.randomId();
      if (!fields.id) stored.set(id, null);
      await load([id]);
      return edit(typeName, id, fieldsOf({ ...current(typeName, id), ...fields }));
    },

    /**
     * Sets fields on a record, and returns null if it is gone.
     *
     * An editor passes `base`, the record as it last knew it. Then only what the person changed is
     * written, an edit from elsewhere to those same fields is kept as a loser, and a record that
     * was deleted meanwhile comes back.
     */
    async update(typeName, id, fields, { base } = {}) {
      await load([id]);
      const record = current(typeName, id);
      if (!base) return record && edit(typeName, id, fieldsOf({ ...record, ...fields }));

      const edited = differingFields(fields, base);
      if (Object.keys(edited).length === 0) return record;
      const overwritten = record ? Object.keys(differingFields(edited, record)) : [];
      if (overwritten.some((name) => !isEqual(record[name], base[name]))) await keepOverwritten(latest(id));
      return edit(typeName, id, fieldsOf({ ...(record ?? base), ...edited }));
    },

    async remove(typeName, id) {
      if (await transaction.get(typeName, id)) edit(typeName, id, null);
    },
  };

  return { transaction, changes: () => [...staged.values()] };
}

/** Takes changes back field by field, so that whatever else was edited since stays. */
export async function revertChanges(transaction, changes) {
  await transaction.getMany(
    null,
    changes.map(({ id }) => id),
  );
  for (const { type, id, before, after } of changes) {
    if (!before) await transaction.remove(type, id);
    else if (!after) await transaction.save(type, before);
    else {
      const blanks = Object.fromEntries(Object.keys(after).map((name) => [name, undefined]));
      await transaction.update(type, id, differingFields({ ...blanks, ...before }, after));
    }
  }
}
