import { saveNotePhotos } from '../../../mobile-app/features/notes/services/albums.js';
import { samplePhoto } from '../pictures.js';
import { NOTES } from './weekNotes.js';

/** @param {Map<string, string>} ids Of the week's notes, by title. */
export async function saveAlbums(vault, ids) {
  for (const { title, photos = {} } of NOTES) {
    const drawn = Object.entries(photos).map(([scene, caption]) => samplePhoto(vault, scene, { caption }));
    await saveNotePhotos(vault, ids.get(title), await Promise.all(drawn));
  }
}
