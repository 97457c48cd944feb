import { z } from 'zod';

/**
 * One version of a record, with all that backups and sync need.
 * @typedef {object} Revision
 * @property {string} id
 * @property {string} type
 * @property {number} updatedAt
 * @property {boolean} deleted
 * @property {string} editId
 * @property {string} [author] The phone that made the edit. The copy of a losing edit has none.
 * @property {Object<string, number>} vector How many edits each phone has made.
 * @property {object} fields Empty in a tombstone, unless its type `outlivesDeletion`.
 */

const LATEST_DATE = 8.64e15;

export const revisionSchema = z.object({
  id: z.string().min(1),
  type: z.string().min(1),
  updatedAt: z.int().min(0).max(LATEST_DATE),
  deleted: z.boolean(),
  editId: z.string(),
  author: z.guid().optional(),
  vector: z.record(z.guid(), z.int().positive()),
  fields: z.record(z.string(), z.unknown()),
});

/** Checked, and through JSON, so that what is kept in memory is just what a restart would read. */
export const storableFields = (type, fields) => JSON.parse(JSON.stringify(type.schema.parse(fields)));

/**
 * This phone's edit on top of `last`, which is `{ id, type }` for a new record.
 * @returns {Revision}
 */
export function nextRevision(last, { fields, deleted = false }, { clock, cipher, phoneId }) {
  const { id, type, updatedAt = 0, vector = {} } = last;
  return {
    id,
    type,
    updatedAt: Math.max(clock.now().getTime(), updatedAt + 1),
    deleted,
    editId: cipher.randomId(),
    author: phoneId,
    vector: { ...vector, [phoneId]: (vector[phoneId] ?? 0) + 1 },
    fields,
  };
}

/** Puts back the keys that a schema dropped, at any depth: a newer release may have added them. */
function withUnknownKeys(parsed, given) {
  if (parsed === given || ![parsed, given].every((value) => value && typeof value === 'object')) return parsed;
  if (Array.isArray(parsed))
    return parsed.length === given.length ? parsed.map((item, index) => withUnknownKeys(item, given[index])) : parsed;
  const whole = { ...given };
  for (const key of Object.keys(parsed)) whole[key] = withUnknownKeys(parsed[key], given[key]);
  return whole;
}

/** A revision from elsewhere as this release can use it, or null if its type or fields are strange. */
export function understood(revision, type) {
  if (!type) return null;
  if (revision.deleted && !type.outlivesDeletion) return revision;
  const { data: fields } = type.schema.safeParse(revision.fields);
  return fields ? { ...revision, fields: withUnknownKeys(fields, revision.fields) } : null;
}
