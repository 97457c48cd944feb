import { compareDocs } from '../../../mobile-app/features/notes/model/index.js';
import {
  eraseBelongings,
  keepAsNewNote,
  loadConflicts,
  loadVersion,
  loadVersions,
  restoreVersion,
} from '../../../mobile-app/features/notes/services/index.js';
import { eraseFromTrash, moveToTrash } from '../../../mobile-app/features/trash/services/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { docFromMarkdown, EMPTY_DOC, markdownOf } from '../../../mobile-app/utils/richText/index.js';
import { createNotebook } from './support.js';

let book;
beforeEach(async () => {
  book = await createNotebook();
});

const historyOf = async (id) =>
  Promise.all((await loadVersions(book.vault, id)).map((version) => book.textOf(version.id, 'noteVersion')));
const restoreOldest = async (id) =>
  restoreVersion(book.vault, (await loadVersions(book.vault, id)).at(-1).id, book.clock.now());

describe('versions', () => {
  test('restoring the first of two edits brings its body back and adds a version', async () => {
    const id = await book.write(null, 'one two');
    book.wait(6);
    await book.write(id, 'one three four');
    expect((await loadVersions(book.vault, id))[0]).toMatchObject({ added: 2, removed: 1 });
    await restoreOldest(id);
    expect(await book.textOf(id)).toBe('one two');
    expect(await historyOf(id)).toEqual(['one two', 'one three four', 'one two']);
  });

  test('there is at most one in five minutes, and none for only reading', async () => {
    const id = await book.write(null, 'first');
    book.wait(4.9);
    await book.write(id, 'second');
    book.wait(0.1);
    await book.write(id, 'third');
    book.wait(60);
    await (await book.open(id)).pause();
    expect(await historyOf(id)).toEqual(['third', 'first']);
  });

  test('text that no version holds is kept before a restore, and the restore can be undone', async () => {
    const id = await book.write(null, 'first');
    book.wait(1);
    await book.write(id, 'unkept');
    const { undo } = await restoreOldest(id);
    expect(await historyOf(id)).toEqual(['first', 'unkept', 'first']);
    await undo();
    expect([await book.textOf(id), await historyOf(id)]).toEqual(['unkept', ['first']]);
  });

  test('a session that was killed gets its snapshot before the next one overwrites it', async () => {
    const killed = await book.open();
    killed.edit({ body: book.docOf('an hour of work') });
    await killed.save();
    book.wait(30);
    await book.write(killed.id, 'oops');
    expect(await historyOf(killed.id)).toEqual(['oops', 'an hour of work']);
  });

  test('a session that closed too soon for a snapshot gets one before a later overwrite', async () => {
    const id = await book.write(null, 'a start');
    book.wait(2);
    await book.write(id, 'the whole recipe');
    book.wait(1440);
    await book.write(id, 'oops');
    expect(await historyOf(id)).toEqual(['oops', 'the whole recipe', 'a start']);
    const [, second, first] = await loadVersions(book.vault, id);
    expect(second.savedAt - first.savedAt).toBe(5 * 60_000);
  });

  test('show links under the titles that their notes have now', async () => {
    const target = await book.add('Kyoto');
    const id = await book.write(null, 'see [[Kyoto]]');
    await book.vault.update('note', target, { title: 'Japan' });
    const [{ id: versionId }] = await loadVersions(book.vault, id);
    const { version, note } = await loadVersion(book.vault, versionId);
    expect([version, note].map(({ body }) => markdownOf(body))).toEqual(['see [[Japan]]', 'see [[Japan]]']);
  });

  test('the latest 50 are kept, and they go when the note is erased', async () => {
    const id = await book.add('Log');
    for (const index of range(53)) {
      book.wait(5);
      await book.write(id, `draft ${index}`);
    }
    expect(await historyOf(id)).toEqual(range(50).map((index) => `draft ${52 - index}`));
    await moveToTrash(book.vault, 'note', id, book.clock.now());
    await eraseFromTrash(book.vault, [{ kind: { type: 'note', onErase: eraseBelongings }, record: { id } }]);
    expect(await historyOf(id)).toEqual([]);
  });
});

describe('an edit session', () => {
  test('leaves nothing behind for a new note that stays or ends up blank', async () => {
    const session = await book.open();
    for (const changes of [{ pinned: true }, { title: 'a' }, { title: ' ' }]) {
      session.edit(changes);
      await session.save();
    }
    await session.discardIfBlank();
    expect((await book.vault.buckets('note')).size).toBe(0);
  });

  test('stores the text under a suffix while its title clashes', async () => {
    await book.add('Ideas');
    const session = await book.open();
    session.edit({ title: ' IDEAS ', body: book.docOf('precious') });
    await session.save();
    expect(await book.vault.get('note', session.id)).toMatchObject({
      title: 'IDEAS (2)',
      body: book.docOf('precious'),
    });
  });

  test('takes up a change from elsewhere only while nothing is unsaved', async () => {
    const id = await book.add('Plan', 'old');
    const session = await book.open(id);
    await book.write(id, 'new');
    expect([await session.catchUp(), session.draft().body]).toEqual(['changed', book.docOf('new')]);
    session.edit({ body: EMPTY_DOC });
    await book.write(id, 'newer');
    expect(await session.catchUp()).toBe('same');
  });

  test('keeps a rename from elsewhere, and brings back a note that was deleted under it', async () => {
    const id = await book.add('Plan', 'old');
    const session = await book.open(id);
    await book.vault.update('note', id, { title: 'Renamed', editedAt: 5, trashedAt: 5 });
    session.edit({ body: book.docOf('mine') });
    await session.save();
    expect(await book.vault.get('note', id)).toMatchObject({
      title: 'Renamed',
      body: book.docOf('mine'),
      trashedAt: null,
    });
    expect(await loadConflicts(book.vault)).toEqual([]);
  });
});

describe('a losing edit', () => {
  let id;
  let conflict;
  beforeEach(async () => {
    id = await book.add('Plan', 'start');
    const session = await book.open(id);
    await book.write(id, 'theirs');
    for (const text of ['mi', 'mine']) {
      session.edit({ body: book.docOf(text) });
      await session.save();
    }
    [conflict] = await loadConflicts(book.vault);
  });

  test('is kept once, as a marked version that is never pruned', async () => {
    for (const index of range(52)) {
      book.wait(5);
      await book.write(id, `draft ${index}`);
    }
    expect(await loadConflicts(book.vault)).toMatchObject([{ noteId: id, reason: 'conflict' }]);
    expect(await book.textOf(conflict.id, 'noteVersion')).toBe('theirs');
  });

  test('can take the winner’s place, which then goes into the history', async () => {
    await restoreVersion(book.vault, conflict.id, book.clock.now());
    expect([await book.textOf(id), await loadConflicts(book.vault)]).toEqual(['theirs', []]);
    expect(await historyOf(id)).toContain('mine');
  });

  test('can become a note of its own', async () => {
    const { result } = await keepAsNewNote(book.vault, conflict.id, book.clock.now());
    expect([result.title, await book.textOf(result.id), await book.textOf(id)]).toEqual(['Plan (2)', 'theirs', 'mine']);
    expect(await loadConflicts(book.vault)).toEqual([]);
  });
});

describe('comparing', () => {
  const SIGNS = { added: '+', removed: '-' };
  const compare = (...texts) =>
    compareDocs(...texts.map((text) => docFromMarkdown(text)), String).map(
      ({ pieces, skipped }) =>
        skipped ?? pieces.map(({ text, change }) => (change ? `${SIGNS[change]}(${text})` : text)).join(''),
    );

  test('leaves out table rows that have no words', () => {
    expect(compare('| Floor | 2 |\n|-|-|', '| Floor | 2 |\n|-|-|\n| | |')).toEqual([]);
  });

  test('marks words, ticks and cells', () => {
    expect(
      compare(
        'Ten days away\n\n- [ ] Flights\n\n| Floor | 2 |\n|-|-|',
        'Nine days away\n\n- [x] Flights\n\n| Floor | 3 |\n|-|-|',
      ),
    ).toEqual(['-(Ten)+(Nine) days away', '-(○)+(✓)  Flights', 'Floor  |  -(2)+(3)']);
  });

  test('folds what is unchanged, and shows unlike lines whole', () => {
    expect(compare('a\n\nb\n\nc\n\nd\n\nGood morning', 'a\n\nb\n\nc\n\nd\n\nBom dia')).toEqual([
      3,
      'd',
      '-(Good morning)',
      '+(Bom dia)',
    ]);
    expect(compare('same', '**same**')).toEqual([]);
  });
});
