import fc from 'fast-check';

import { createFolderTree } from '../../../mobile-app/features/notes/model/index.js';
import {
  deleteFolder,
  findNotes,
  loadDirectory,
  loadFolders,
  loadLibrary,
  markdownOfNote,
  moveFolder,
  moveNotes,
  pinNote,
  restoredFields,
  saveFolder,
} from '../../../mobile-app/features/notes/services/index.js';
import { ensureTags } from '../../../mobile-app/features/tags/services/index.js';
import { loadTrash, moveToTrash, restoreFromTrash } from '../../../mobile-app/features/trash/services/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { FIRST_PEN, strokeOf } from '../../../mobile-app/utils/ink/index.js';
import { createNotebook } from './support.js';

let book;
let vault;
beforeEach(async () => {
  book = await createNotebook();
  ({ vault } = book);
});

const addFolder = async (name, parentId) => (await saveFolder(vault, { name, parentId })).result.id;
const list = async (view) => (await loadLibrary(vault, { order: 'edited', limit: 99, ...view })).notes;
const titlesOf = (notes) => notes.map(({ title }) => title);

describe('the list', () => {
  test('puts pinned notes first, in each order, and pinning is no edit', async () => {
    const ids = [];
    for (const title of ['Trip 10', 'zebra', 'trip 2', '']) ids.push(await book.add(title));
    book.wait(1);
    await book.write(ids[0], 'edited last');
    await pinNote(vault, ids[1], true);
    expect(titlesOf(await list())).toEqual(['zebra', 'Trip 10', '', 'trip 2']);
    expect(titlesOf(await list({ order: 'created' }))).toEqual(['zebra', '', 'trip 2', 'Trip 10']);
    expect(titlesOf(await list({ order: 'title' }))).toEqual(['zebra', 'trip 2', 'Trip 10', '']);
    await pinNote(vault, ids[1], false);
    expect(titlesOf(await list()).at(-1)).toBe('zebra');
  });

  test('pages back through the months', async () => {
    for (const index of range(9)) {
      book.wait(20 * 1440);
      await book.add(`Note ${index}`);
    }
    const { notes, total } = await loadLibrary(vault, { order: 'edited', limit: 4 });
    expect([titlesOf(notes), total]).toEqual([['Note 8', 'Note 7', 'Note 6', 'Note 5'], 9]);
  });

  test('narrows to a folder with those inside it, and to a tag', async () => {
    const work = await addFolder('Work');
    const [tagId] = await ensureTags(vault, ['ideas']);
    await book.add('Loose', '', { tagIds: [tagId] });
    await book.add('Rates', '', { folderId: work });
    await book.add('Alder', '', { folderId: await addFolder('Clients', work), tagIds: [tagId] });
    expect(titlesOf(await list({ folderId: work }))).toEqual(['Alder', 'Rates']);
    expect(titlesOf(await list({ tagId }))).toEqual(['Alder', 'Loose']);
    const folders = await loadFolders(vault);
    expect([folders.countIn(null), folders.countIn(work), folders.tagIdsIn(work)]).toEqual([3, 2, [tagId]]);
  });

  test('shows a checklist’s progress, nested items included, and what is still open', async () => {
    await book.add('Shop', '- [x] Milk\n- [ ] Fruit\n  - [x] Pears\n  - [ ] Figs');
    expect(await list()).toMatchObject([{ excerpt: 'Fruit · Figs', preview: { ticked: 2, tasks: 4 } }]);
  });

  test('finds words whatever their accents, titles first', async () => {
    await book.add('Cafés', 'A list');
    await book.add('Lisbon', 'The best café is in Graça.');
    await book.add('Other', 'Tea');
    const { notes } = await findNotes(vault, 'CAFE', { limit: 9 });
    expect(notes).toMatchObject([
      { title: 'Cafés', titleRanges: [[0, 4]] },
      { snippet: { ranges: [[9, 13]] }, sought: 'CAFE' },
    ]);
  });
});

describe('titles', () => {
  test('are unique in a folder, also after a move', async () => {
    const work = await addFolder('Work');
    await book.add('Ideas', '', { folderId: work });
    const loose = await book.add('Ideas');
    expect(titlesOf(await list())).toEqual(['Ideas', 'Ideas']);
    expect((await moveNotes(vault, [loose], work)).result).toEqual(['Ideas (2)']);
  });

  test('stay unique among notes that move together', async () => {
    const ids = [await book.add('Ideas'), await book.add('Ideas', '', { folderId: await addFolder('Work') })];
    expect((await moveNotes(vault, ids, await addFolder('Archive'))).result).toEqual(['Ideas (2)']);
  });

  test('that were taken while a note was deleted stay with the note that took them', async () => {
    const id = await book.add('Ideas');
    await moveToTrash(vault, 'note', id, book.clock.now());
    await book.add('Ideas');
    expect(await restoredFields(vault, [await vault.get('note', id)])).toEqual([
      { id, folderId: null, title: 'Ideas (2)' },
    ]);
  });

  test('stay unique in each folder among notes that are restored together', async () => {
    const work = await addFolder('Work');
    const ids = [];
    for (const folderId of [null, null, work]) {
      ids.push(await book.add('Ideas', '', { folderId }));
      await moveToTrash(vault, 'note', ids.at(-1), book.clock.now());
    }
    await restoreFromTrash(vault, await loadTrash(vault, [{ type: 'note', restoredFields }]));
    expect((await vault.getMany('note', ids)).map(({ title }) => title)).toEqual(['Ideas (2)', 'Ideas', 'Ideas']);
  });

  test('that two phones both used show with a suffix on the later note', async () => {
    const first = await book.add('Ideas');
    const second = await book.add('Other');
    await vault.update('note', second, { title: 'Ideas' });
    expect(titlesOf(await list())).toEqual(['Ideas (2)', 'Ideas']);
    const directory = await loadDirectory(vault);
    expect([first, second].map((id) => directory.freeTitle(directory.get(id)))).toEqual(['Ideas', 'Ideas (2)']);
  });
});

describe('links', () => {
  test('follow a rename from inside lists and tables, and code has none', async () => {
    const target = await book.add('Kyoto');
    await book.add('Code', '`[[Kyoto]]`\n\n```\n[[Kyoto]]\n```');
    const source = await book.add('Trips', '- see [[Kyoto]]\n\n| [[Kyoto]] |\n| --- |');
    book.wait(1);
    const session = await book.open(target);
    session.edit({ title: 'Japan' });
    await session.save();

    expect(titlesOf((await loadDirectory(vault)).linkingTo(target))).toEqual(['Trips']);
    expect(await markdownOfNote(vault, await vault.get('note', source))).toBe(
      '# Trips\n\n- see [[Japan]]\n\n| [[Japan]] |\n| --- |\n',
    );
    for (const order of ['edited', 'title'])
      expect((await list({ order })).find(({ id }) => id === source).excerpt).toBe('see Japan');
  });

  test('are found by the title that they show', async () => {
    const target = await book.add('Kyoto');
    await book.add('Trips', 'fly to [[Kyoto]] and [[Nara]]');
    await vault.update('note', target, { title: 'Japan' });
    const found = async (query) => titlesOf((await findNotes(vault, query, { limit: 9 })).notes);
    expect(await found('japan')).toEqual(['Japan', 'Trips']);
    expect(await found('fly japan nara')).toEqual(['Trips']);
    expect(await found('kyoto')).toEqual([]);
  });

  test('on a card follow a rename from months ago', async () => {
    const target = await book.add('Kyoto');
    await vault.update('note', target, { title: 'Japan' });
    book.wait(90 * 1440);
    await book.add('Trips', 'see [[Kyoto]]');
    expect(await list({ limit: 1 })).toMatchObject([{ excerpt: 'see Japan' }]);
  });

  test('are suggested closest first, marking titles that repeat', async () => {
    const folderId = await addFolder('Work');
    await book.add('Plan');
    const inFolder = await book.add('Plan', '', { folderId });
    for (const title of ['Plants', 'Race plan', 'Aeroplane', 'Dal']) await book.add(title);
    const directory = await loadDirectory(vault);
    const suggested = directory
      .suggest('plan', { limit: 9 })
      .map(({ title, isRepeated }) => (isRepeated ? `${title}*` : title));
    expect(suggested).toEqual(['Plan*', 'Plan*', 'Plants', 'Race plan', 'Aeroplane']);
    expect(directory.titled('plan', folderId).id).toBe(inFolder);
    expect(directory.titled('plan', null).id).not.toBe(inFolder);
  });
});

test('shared Markdown carries a drawing as a picture', async () => {
  const body = { type: 'doc', content: [{ type: 'ink', attrs: { strokes: [strokeOf(FIRST_PEN, [1, 1, 50, 50])] } }] };
  const [, data] = /^!\[Drawing\]\(data:image\/svg\+xml;base64,(.+)\)/.exec(
    await markdownOfNote(vault, { title: '', body }, 'Drawing'),
  );
  expect(atob(data)).toMatch(/^<svg .*<path d="M/);
});

describe('folders', () => {
  test('cannot move into themselves', async () => {
    const outer = await addFolder('Outer');
    const inner = await addFolder('Inner', outer);
    for (const parentId of [outer, inner])
      await expect(moveFolder(vault, outer, parentId)).rejects.toThrow('notes.folders.intoItself');
  });

  test('each show exactly once, whatever loops and orphans a merge left', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.nat(9)), { maxLength: 8 }), (parents) => {
        const folders = parents.map((parent, index) => ({
          id: `${index}`,
          name: 'Folder',
          parentId: parent?.toString() ?? null,
        }));
        const shown = createFolderTree(folders).within(null);
        expect(shown.map(({ id }) => id).sort()).toEqual(folders.map(({ id }) => id));
      }),
    );
  });

  test('take their notes and inner folders with them, until that is undone', async () => {
    const work = await addFolder('Work');
    const clients = await addFolder('Clients', work);
    await book.add('Alder', 'words', { folderId: clients });
    await book.add('Loose');
    const { undo } = await deleteFolder(vault, work, book.clock.now());
    expect([titlesOf(await list()), await vault.list('folder')]).toEqual([['Loose'], []]);
    expect((await findNotes(vault, 'words', { limit: 9 })).total).toBe(0);
    await undo();
    expect(titlesOf(await list({ folderId: work }))).toEqual(['Alder']);
    expect((await loadFolders(vault)).labelOf(clients)).toBe('Work › Clients');
  });
});
