import { groupBy, sortBy } from '../../../utils/collections.js';
import { daysLeft, TRASH } from '../model/index.js';

/**
 * What a feature lists under `trash` in its feature.js.
 * @typedef {object} TrashKind
 * @property {string} type
 * @property {string} labelKey Names the kind in the plural, such as "Entries".
 * @property {(record) => string} [titleOf] By default, the type's `describe`.
 * @property {(record) => string} [dayOf] The day that it is known by.
 * @property {(record) => string} [excerptOf] A few lines, shown before it is restored or erased.
 * @property {(vault, records) => Promise<object[]>} [restoredFields] The `id` of each, with what must change to settle a clash.
 * @property {(transaction, record) => Promise} [onErase] Removes the records that belong to it.
 */

export async function trashEach(transaction, type, ids, now) {
  for (const { id } of await transaction.getMany(type, ids))
    await transaction.update(type, id, { trashedAt: now.getTime() });
}

/** Takes one id or a list of them. Give its result to `act`, which offers Undo. */
export const moveToTrash = (vault, type, ids, now) =>
  vault.write((transaction) => trashEach(transaction, type, [ids].flat(), now));

/** @returns {Promise<{ kind: TrashKind, record: object }[]>} The latest to be deleted comes first. */
export async function loadTrash(vault, kinds) {
  const lists = await Promise.all(
    kinds.map(async (kind) => (await vault.list(kind.type, TRASH)).map((record) => ({ kind, record }))),
  );
  return sortBy(lists.flat(), ({ record }) => -record.trashedAt);
}

export async function restoreFromTrash(vault, items) {
  const changesByType = new Map();
  for (const [{ type, restoredFields }, ofKind] of groupBy(items, ({ kind }) => kind)) {
    const records = ofKind.map(({ record }) => record);
    changesByType.set(type, (await restoredFields?.(vault, records)) ?? records.map(({ id }) => ({ id })));
  }
  return vault.write(async (transaction) => {
    for (const [type, changes] of changesByType) {
      await transaction.getMany(
        type,
        changes.map(({ id }) => id),
      );
      for (const { id, ...fields } of changes) await transaction.update(type, id, { ...fields, trashedAt: null });
    }
  });
}

/** Deletes for good, with no Undo. Whatever another phone has restored meanwhile is spared. */
export async function eraseFromTrash(vault, items) {
  await vault.write(async (transaction) => {
    for (const { kind, record } of items) {
      const whole = await transaction.get(kind.type, record.id);
      if (!whole?.trashedAt) continue;
      await kind.onErase?.(transaction, whole);
      await transaction.remove(kind.type, record.id);
    }
  });
}

export async function eraseExpired(vault, kinds, now) {
  const expired = (await loadTrash(vault, kinds)).filter(({ record }) => daysLeft(record, now) === 0);
  if (expired.length > 0) await eraseFromTrash(vault, expired);
}
