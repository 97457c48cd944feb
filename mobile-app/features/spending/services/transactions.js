import { localDay } from '../../../utils/dates/index.js';
import { Gone } from '../../../utils/errors.js';
import { reopening } from '../model/index.js';

/** The dates of a transaction that is made at this moment. */
export const enteredAt = (now) => ({ date: localDay(now), createdAt: now.getTime() });

/** The record that an editor opens on, or null for a new one. */
export async function loadToEdit(vault, type, id) {
  const record = id ? await vault.get(type, id) : null;
  if (id && !record) throw new Gone('spending.gone');
  return record;
}

/** Saves a form: a new record, or only what was changed of the one that it began from. */
export const saveEdit = (write, type, start, fields) =>
  start?.id ? write.update(type, start.id, fields, { base: start }) : write.save(type, fields);

/** `receipt` is a picture that `vault.media.store` has just stored, and `fellowIds` get the same category. */
export const saveTransaction = (vault, fields, { start, receipt, fellowIds = [], now }) =>
  vault.write(async (write) => {
    for (const { id } of await write.getMany('transaction', fellowIds)) {
      await write.update('transaction', id, { categoryId: fields.categoryId });
    }
    if (receipt?.id) await write.save('media', receipt);
    return saveEdit(write, 'transaction', start, { createdAt: start?.createdAt ?? now.getTime(), ...fields });
  });

export async function reopenBillDay(write, billId, day) {
  const bill = await write.get('bill', billId);
  if (bill) await write.update('bill', billId, reopening(bill, day));
}

export const deleteTransaction = (vault, id) =>
  vault.write(async (write) => {
    const { billId, billDay } = (await write.get('transaction', id)) ?? {};
    if (billId) await reopenBillDay(write, billId, billDay);
    await write.remove('transaction', id);
  });
