import { albumOf } from '../model/index.js';

/** @param store The vault, or a transaction. */
export const loadNotePhotos = async (store, noteId) => (await store.get('noteAlbum', albumOf(noteId).id))?.photos ?? [];

export async function saveNotePhotos(store, noteId, photos) {
  if (photos.length > 0) await store.save('noteAlbum', { id: albumOf(noteId).id, noteId, photos });
}

export const removeAlbum = (transaction, noteId) => transaction.remove('noteAlbum', albumOf(noteId).id);

/** @returns {Promise<Map<string, { thumbnailId: string, words: string }>>} By the id of each note that has photos. */
export async function loadGlances(vault) {
  const glances = [...(await vault.digest('noteAlbum', 'glance')).values()].flatMap(Object.values);
  return new Map(glances.map((glance) => [glance.noteId, glance]));
}
