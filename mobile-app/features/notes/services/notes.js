import { LIVE } from '../../../services/vault/index.js';
import { AppError } from '../../../utils/errors.js';
import { nameKey } from '../../../utils/names.js';
import { EMPTY_DOC } from '../../../utils/richText/index.js';
import { bodyFields, createFolderTree, createNoteDirectory } from '../model/index.js';
import { loadNotePhotos, saveNotePhotos } from './albums.js';

/** @param store The vault, or a transaction. */
export const loadTree = async (store) => createFolderTree(await store.list('folder', LIVE));

export async function loadDirectory(vault) {
  const [listings, tree] = await Promise.all([vault.digest('note', 'listing'), loadTree(vault)]);
  return createNoteDirectory(listings, tree);
}

/** Throws for a deleted note. @param store The vault, or a transaction. */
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

export async function duplicateNote(vault, id, now) {
  const fields = await newNoteFields(vault, await loadNote(vault, id), now);
  const { result } = await vault.write(async (transaction) => {
    const copy = await transaction.save('note', fields);
    await saveNotePhotos(transaction, copy.id, await loadNotePhotos(transaction, id));
    return copy;
  });
  return result;
}

export const pinNote = (vault, id, pinned) => vault.write((transaction) => transaction.update('note', id, { pinned }));

/** Gives `titleFor(note)` for notes that arrive together, so that no two take one title in a folder. */
function createTitleClaims({ freeTitle }) {
  const claimsByFolder = new Map();
  return (note) => {
    const claimedKeys = claimsByFolder.get(note.folderId) ?? new Set();
    const title = freeTitle(note, claimedKeys);
    claimsByFolder.set(note.folderId, claimedKeys.add(nameKey(title)));
    return title;
  };
}

/** A title that the folder already has gains a suffix. The `result` lists those new titles. */
export async function moveNotes(vault, ids, folderId) {
  const titleFor = createTitleClaims(await loadDirectory(vault));
  return vault.write(async (transaction) => {
    const newTitles = [];
    for (const note of await transaction.getMany('note', ids)) {
      const title = titleFor({ ...note, folderId });
      if (title !== note.title) newTitles.push(title);
      await transaction.update('note', note.id, { folderId, title });
    }
    return newTitles;
  });
}

/** Deleted notes come back under free titles, and to the top if their folder has gone. */
export async function restoredFields(vault, notes) {
  const directory = await loadDirectory(vault);
  const titleFor = createTitleClaims(directory);
  return notes.map((note) => {
    const folderId = directory.tree.resolve(note.folderId);
    return { id: note.id, folderId, title: titleFor({ ...note, folderId }) };
  });
}
