import { LIVE } from '../../../services/vault/index.js';
import { AppError } from '../../../utils/errors.js';
import { EMPTY_DOC } from '../../../utils/richText/index.js';
import { bodyFields, createFolderTree, createNoteDirectory } from '../model/index.js';

/** @param store The vault, or a transaction. */
export const loadTree = async (store) => createFolderTree(await store.list('folder', LIVE));

export async function loadDirectory(vault) {
  const [listings, tree] = await Promise.all([vault.digest('note', 'listing'), loadTree(vault)]);
  return createNoteDirectory(listings, tree);
}

/** @param store The vault, or a transaction. */
export async function loadNote(store, id) {
  const note = await store.get('note', id);
  if (!note || note.trashedAt) throw new AppError('notes.gone.title');
  return note;
}

/** The fields of a new note, under a title that is free in its folder. */
export async function newNoteFields(vault, { title, folderId = null, tagIds, body = EMPTY_DOC }, now) {
  const freeTitle = (await loadDirectory(vault)).freeTitle({ title, folderId });
  return { title: freeTitle, folderId, tagIds, ...bodyFields(body), createdAt: now.getTime(), editedAt: now.getTime() };
}

/** With the `id` of a note that was erased, links to that one lead to this. */
export const createNote = async (vault, fields, now, id) =>
  vault.save('note', { ...(await newNoteFields(vault, fields, now)), id });

export const duplicateNote = async (vault, id, now) => createNote(vault, await loadNote(vault, id), now);

export const pinNote = (vault, id, pinned) => vault.write((transaction) => transaction.update('note', id, { pinned }));

/** Its `result` is the note, whose title has gained a suffix if the folder already had it. */
export async function moveNote(vault, id, folderId) {
  const directory = await loadDirectory(vault);
  return vault.write(async (transaction) => {
    const { title } = await loadNote(transaction, id);
    return transaction.update('note', id, { folderId, title: directory.freeTitle({ id, title, folderId }) });
  });
}

/** A note whose folder was deleted comes back to the top. */
export async function settleRestored(transaction, { id, folderId }) {
  await transaction.update('note', id, { folderId: (await loadTree(transaction)).resolve(folderId) });
}
