import { albumOf } from '../../../mobile-app/features/notes/model/index.js';
import {
  duplicateNote,
  eraseBelongings,
  findNotes,
  loadLibrary,
  markdownOfNote,
} from '../../../mobile-app/features/notes/services/index.js';
import {
  addPhotos,
  captionPhoto,
  loadPhotosOf,
  removePhoto,
} from '../../../mobile-app/features/photos/services/index.js';
import { eraseFromTrash, moveToTrash } from '../../../mobile-app/features/trash/services/index.js';
import { jpegOf } from '../../support/mediaDevice.js';
import { createNotebook } from './support.js';

const TWO_DAYS_MS = 2 * 86_400_000;
let book;
let vault;
beforeEach(async () => {
  book = await createNotebook();
  ({ vault } = book);
});

const list = async () => (await loadLibrary(vault, { order: 'edited', limit: 9 })).notes;
const addPhotoTo = (noteId) =>
  addPhotos(book, { ...albumOf(noteId), seed: { noteId } }, [book.plainFile('tile.jpg', jpegOf('tile'))]);

async function filesAfterSweep() {
  for (const wait of [0, TWO_DAYS_MS]) {
    book.clock.advance(wait);
    vault = await book.restart();
    await vault.media.sweep();
  }
  return book.chunks.files.size;
}

test('a photo alone makes a note, even if the editor closes before it is stored', async () => {
  const session = await book.open();
  await session.whileAttaching(() => session.discardIfBlank().then(() => addPhotoTo(session.id)));
  await session.discardIfBlank();
  expect(await list()).toMatchObject([{ title: '', thumbnailId: expect.any(String) }]);

  const [photo] = await loadPhotosOf(vault, albumOf(session.id));
  await removePhoto(vault, photo);
  await session.discardIfBlank();
  expect([await list(), await vault.list('noteAlbum')]).toEqual([[], []]);
});

test('a new photo brings its note to the top, is found by its caption, and is shared with it', async () => {
  const id = await book.add('Tiles', 'Green');
  await book.add('Later');
  book.wait(1);
  await (await book.open(id)).whileAttaching(() => addPhotoTo(id));
  expect((await list())[0].id).toBe(id);

  const [photo] = await loadPhotosOf(vault, albumOf(id));
  await captionPhoto(vault, photo, 'Zellige [2]');
  expect((await findNotes(vault, 'green zellige', { limit: 9 })).notes).toMatchObject([{ id }]);
  expect(await markdownOfNote(vault, await vault.get('note', id), '')).toContain(
    'Green\n\n![Zellige \\[2\\]](data:image/jpeg;base64,',
  );
});

test('a quoted phrase is found in a caption', async () => {
  const id = await book.add('Tiles');
  await addPhotoTo(id);
  await captionPhoto(vault, (await loadPhotosOf(vault, albumOf(id)))[0], 'Green zellige');
  const found = async (query) => (await findNotes(vault, query, { limit: 9 })).total;
  expect([await found('"green zellige"'), await found('"zellige green"')]).toEqual([1, 0]);
});

test('a note is shared without a photo that is not on this phone', async () => {
  const id = await book.add('Tiles', 'Green');
  await addPhotoTo(id);
  book.chunks.files.clear();
  expect(await markdownOfNote(vault, await vault.get('note', id), '')).toBe('# Tiles\n\nGreen\n');
});

test('a photo stays for as long as its note or a copy of that does', async () => {
  async function erase(id) {
    await moveToTrash(vault, 'note', id, book.clock.now());
    await eraseFromTrash(vault, [{ kind: { type: 'note', onErase: eraseBelongings }, record: { id } }]);
  }
  const id = await book.add('Tiles');
  await addPhotoTo(id);
  const copy = await duplicateNote(vault, id, book.clock.now());
  await erase(id);
  expect(await filesAfterSweep()).toBe(2);
  await erase(copy.id);
  expect(await filesAfterSweep()).toBe(0);
});
