import { HUES } from '../../mobile-app/constants/theme.js';
import { bodyFields, wordChanges } from '../../mobile-app/features/notes/model/index.js';
import { ensureTags } from '../../mobile-app/features/tags/services/index.js';
import { range } from '../../mobile-app/utils/collections.js';
import { docFromMarkdown, EMPTY_DOC, mapNodes, wordCount } from '../../mobile-app/utils/richText/index.js';
import { saveAlbums } from './notes/albums.js';
import { gardenSketch } from './notes/gardenSketch.js';
import { longBody, randomBody } from './notes/randomBodies.js';
import { FOLDERS, NOTES } from './notes/weekNotes.js';
import { randomSentence, tagNames } from './prose.js';
import { saveAll } from './saveAll.js';

const HOUR_MS = 3_600_000;

export const LONG_NOTE = 'Field guide';

async function saveFolders(transaction) {
  const ids = {};
  for (const { name, inside, color } of FOLDERS) {
    ids[name] = (await transaction.save('folder', { name, color, parentId: ids[inside] })).id;
  }
  return ids;
}

async function saveHistory(transaction, { id: noteId, title, editedAt }, bodies) {
  for (const [index, body] of bodies.entries()) {
    const savedAt = editedAt - Math.round((bodies.length - 1 - index) * 21.4 * HOUR_MS);
    const changes = wordChanges(bodies[index - 1] ?? EMPTY_DOC, body);
    await transaction.save('noteVersion', { noteId, title, body, savedAt, words: wordCount(body), ...changes });
  }
}

export async function week({ vault, now }) {
  const ids = new Map(NOTES.map(({ title }) => [title, vault.newId()]));
  const docOf = (markdown) =>
    mapNodes(docFromMarkdown(markdown, { linkedId: (title) => ids.get(title), placeholders: ['sketch'] }), (node) =>
      node.content?.[0].type === 'placeholder' ? { type: 'ink', attrs: { strokes: gardenSketch() } } : node,
    );

  await vault.write(async (transaction) => {
    const folderIds = await saveFolders(transaction);
    for (const { title, folder, tags = [], pinned, hoursAgo, drafts, text } of NOTES) {
      const editedAt = now.getTime() - Math.round(hoursAgo * HOUR_MS);
      const note = await transaction.save('note', {
        id: ids.get(title),
        title,
        pinned,
        folderId: folderIds[folder],
        tagIds: await ensureTags(transaction, tags),
        ...bodyFields(docOf(text)),
        createdAt: editedAt - (drafts?.length ?? 0) * 24 * HOUR_MS,
        editedAt,
      });
      await saveHistory(transaction, note, [...(drafts ?? []).map(docOf), note.body]);
    }
  });
  await saveAlbums(vault, ids);
}

async function saveRandomFolders(vault, count, random) {
  const folders = [...(await vault.list('folder'))];
  for (const index of range(count)) {
    const parentId = index < 3 ? null : random.pick(folders).id;
    folders.push({
      id: vault.newId(),
      name: `${randomSentence(random, 1).slice(0, -1)} ${index + 1}`,
      parentId,
      color: random.pick(HUES),
    });
  }
  return saveAll(vault, 'folder', folders);
}

/** The week's notes, one of 100 KB, and many that link to earlier ones. */
export async function seeded({ vault, now, random, sizes }) {
  await week({ vault, now });
  const folders = await saveRandomFolders(vault, sizes.folders, random);
  const tagIds = await ensureTags(vault, tagNames(sizes.tags));
  const count = sizes.notes - NOTES.length;
  const notes = [];
  for (const index of range(count)) {
    const editedAt =
      now.getTime() - 200 * HOUR_MS - Math.round((sizes.days * 24 * HOUR_MS * (count - 1 - index)) / count);
    const isLong = index === count - 1;
    notes.push({
      id: vault.newId(),
      title: isLong ? LONG_NOTE : `${randomSentence(random, random.integer(1, 4)).slice(0, -1)} ${index + 1}`,
      folderId: random.chance(0.8) ? random.pick(folders).id : null,
      tagIds: random.chance(0.3) ? [random.pick(tagIds)] : [],
      ...bodyFields(isLong ? longBody(random, notes) : randomBody(random, notes)),
      createdAt: editedAt - random.integer(0, 2000) * HOUR_MS,
      editedAt,
    });
  }
  await saveAll(vault, 'note', notes);
}
