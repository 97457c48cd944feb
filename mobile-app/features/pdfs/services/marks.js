import { sortBy } from '../../../utils/collections.js';

/** A PDF's annotations, oldest first, which is the order that they are drawn in. */
export const loadMarks = async (vault, pdfId) =>
  sortBy(await vault.list('pdfMark', pdfId), ({ createdAt }) => createdAt);

export const loadPageMarks = async (vault, pdfId, page) =>
  (await loadMarks(vault, pdfId)).filter((mark) => mark.page === page);

/**
 * Each annotation is a record of its own, so two phones can mark one PDF at once.
 * @param {{ add?: object, change?: { id: string, shape: object }, remove?: string[] }} edit
 * @returns The write, whose `result` is the mark that was added or changed.
 */
export const editMarks = (vault, { pdfId, page }, { add, change, remove = [] }, now) =>
  vault.write(async (transaction) => {
    for (const id of remove) await transaction.remove('pdfMark', id);
    if (change) return transaction.update('pdfMark', change.id, { shape: change.shape });
    return add && transaction.save('pdfMark', { pdfId, page, shape: add, createdAt: now.getTime() });
  });
