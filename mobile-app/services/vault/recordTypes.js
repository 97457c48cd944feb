import { z } from 'zod';

/** The bucket of records that are always needed: open items and small tables. */
export const LIVE = 'live';

/** The bucket of losing edits. Lists, summaries and digests leave it out. */
export const CONFLICTS = 'conflicts';

/**
 * Describes one kind of record to the vault, to backups and to sync.
 * The vault adds `id`, `updatedAt` and `editId` to what it returns.
 *
 * @param {object} definition
 * @param {string} definition.name
 * @param {object} definition.fields A zod shape, applied to every write. Other fields are kept.
 *   A field added later needs a default, which older records take as they are read.
 * @param {(record) => string} definition.describe A line that tells a person which record this is.
 * @param {(record) => string} [definition.bucket] The group that it loads with: LIVE, or a month.
 * @param {number} [definition.bucketVersion] Raise it when `bucket` stops keeping some records in
 *   LIVE, and they move at the next launch.
 * @param {string[]} [definition.longFields] Sealed apart, and returned only by `get` and `scan`.
 * @param {Object<string, (records) => any>} [definition.summaries] JSON for a whole bucket,
 *   without long fields. Rename one when its shape changes, and it is rebuilt.
 * @param {Object<string, (record) => any>} [definition.digests] JSON for one whole record, or
 *   undefined for none. Rebuilt when renamed, like a summary.
 * @param {(record) => string[]} [definition.mediaIds] Every media record that it uses.
 *   Media that no record uses are swept away.
 * @param {(loser) => {type, fields} | null} [definition.keepLoser] What a losing edit becomes.
 *   By default, a copy in CONFLICTS whose `conflictOf` names the original.
 * @param {string[]} [definition.incidentalFields] A losing edit that differs only in these is not kept.
 * @param {boolean} [definition.local] Stays on this phone: never in a backup, never synced.
 * @param {boolean} [definition.outlivesDeletion] Its tombstone keeps its fields.
 */
export function defineRecordType({ fields, bucket = () => LIVE, ...definition }) {
  return {
    longFields: [],
    incidentalFields: [],
    summaries: {},
    digests: {},
    local: false,
    outlivesDeletion: false,
    keepLoser: (loser) => ({
      type: definition.name,
      fields: { ...fieldsOf(loser), conflictOf: loser.conflictOf ?? loser.id },
    }),
    ...definition,
    schema: z.looseObject(fields),
    bucketOf: (record) => (record.conflictOf ? CONFLICTS : bucket(record)),
  };
}

/** The record that features see, or null for a tombstone. */
export const recordOf = (revision) =>
  revision && !revision.deleted
    ? { ...revision.fields, id: revision.id, updatedAt: revision.updatedAt, editId: revision.editId }
    : null;

export const fieldsOf = ({ id, updatedAt, editId, ...fields }) => fields;
