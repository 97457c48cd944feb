import { CONFLICTS, fieldsOf } from '../../../services/vault/index.js';
import { sortBy } from '../../../utils/collections.js';
import { loadConflicts as loadNoteConflicts } from '../../notes/services/index.js';
import { contentsOf, differencesBetween } from '../model/differences.js';

/** Those that make sense twice over. Other records point to the rest, or there is one of each. */
const MAY_KEEP_BOTH = ['item', 'entry', 'transaction', 'template'];

/** Every losing edit that waits for a decision, newest first, as `{ type, id }`. */
export async function listConflicts(vault) {
  const ofType = (type) => (records) => records.map(({ id, updatedAt }) => ({ type, id, updatedAt }));
  const lists = await Promise.all([
    ...vault.recordTypes.map(({ name }) => vault.list(name, CONFLICTS).then(ofType(name))),
    loadNoteConflicts(vault).then(ofType('noteVersion')),
  ]);
  return sortBy(lists.flat(), ({ updatedAt }) => -updatedAt);
}

/** A field such as `projectId` or `tagIds` shows what its records are called. */
async function withNames(vault, field) {
  if (field.kind !== 'reference') return field;
  const type = field.name.replace(/Ids?$/, '');
  const namesOf = async (ids) =>
    (await vault.getMany(type, [ids ?? []].flat())).map(vault.typeNamed(type).describe).join(' ');
  return { ...field, kind: 'text', current: await namesOf(field.current), copy: await namesOf(field.copy) };
}

/** One losing edit beside the record in use, which is null if it was deleted. */
export async function loadConflict(vault, { type, id }) {
  const copy = await vault.get(type, id);
  if (!copy) return null;
  const current = copy.conflictOf ? await vault.get(type, copy.conflictOf) : null;
  const { fields, hasOthers } = current ? differencesBetween(current, copy) : contentsOf(copy);
  return {
    type,
    copy,
    current,
    hasOthers,
    title: vault.typeNamed(type).describe(current ?? copy),
    fields: await Promise.all(fields.map((field) => withNames(vault, field))),
    mayKeepBoth: Boolean(current) && MAY_KEEP_BOTH.includes(type),
  };
}

export async function loadConflicts(vault) {
  const conflicts = await Promise.all((await listConflicts(vault)).map((each) => loadConflict(vault, each)));
  return conflicts.filter(Boolean);
}

/** Puts the copy in the record's place, under the record's id, so that whatever points to it still does. */
export const preferCopy = (vault, type, id) =>
  vault.write(async (transaction) => {
    const copy = await transaction.get(type, id);
    if (!copy?.conflictOf) return;
    const { conflictOf, ...fields } = fieldsOf(copy);
    // Removed first, so that no field of the record in use is left over.
    await transaction.remove(type, conflictOf);
    await transaction.save(type, { ...fields, id: conflictOf });
    await transaction.remove(type, id);
  });

export const keepBoth = (vault, type, id) =>
  vault.write((transaction) => transaction.update(type, id, { conflictOf: undefined }));

export const discardCopy = (vault, type, id) => vault.remove(type, id);
