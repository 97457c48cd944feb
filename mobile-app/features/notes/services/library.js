import { defineSetting } from '../../../services/settings/index.js';
import { sumBy } from '../../../utils/collections.js';
import { loadTags } from '../../tags/services/index.js';
import { arrange, excerptOf, withDistinctTitles } from '../model/index.js';
import { loadGlances } from './albums.js';
import { loadDirectory, loadTree } from './notes.js';

export const sortOrderSetting = defineSetting('noteOrder', 'edited');

/**
 * The first notes of a list, each with the `excerpt` and any `thumbnailId` that its card shows, and how many there are in all.
 * @typedef {{ notes: object[], total: number }} NotePage
 */

/** The titles, by id, of the notes that these excerpts link to. Most are among those `opened` already. */
async function linkedTitles(vault, notes, opened) {
  const titlesOf = (records) => new Map(records.map(({ id, title }) => [id, title]));
  const known = titlesOf(opened);
  const linkedIds = new Set(notes.flatMap(({ preview }) => preview.excerpt.map(({ id }) => id)));
  const otherIds = [...linkedIds].filter((id) => id && !known.has(id));
  return otherIds.length > 0 ? titlesOf([...opened, ...(await vault.getMany('note', otherIds))]) : known;
}

/** Opens only as many buckets as the page needs: the pinned notes, then the months backwards. */
async function latestNotes(vault, limit) {
  const [tree, summary] = await Promise.all([loadTree(vault), vault.summary('note', 'shelves')]);
  const buckets = [];
  let total = 0;
  for (const [bucket, shelves] of [...summary].reverse()) {
    if (total < limit) buckets.push(bucket);
    total += sumBy(shelves, ({ count }) => count);
  }
  const opened = (await Promise.all(buckets.map((bucket) => vault.list('note', bucket)))).flat();
  const notes = arrange(withDistinctTitles(opened, tree), 'edited').slice(0, limit);
  const titles = await linkedTitles(vault, notes, opened);
  return { total, notes: notes.map((note) => ({ ...note, excerpt: excerptOf(note.preview, (id) => titles.get(id)) })) };
}

/** The directory, and a test of whether a note is in this folder and has this tag. */
export async function loadScope(vault, { folderId = null, tagId }) {
  const [directory, tags] = await Promise.all([loadDirectory(vault), loadTags(vault)]);
  const isInside = directory.tree.reachOf(folderId);
  return { directory, isWanted: (note) => isInside(note.folderId) && (!tagId || tags.has(note.tagIds, tagId)) };
}

async function narrowedNotes(vault, { order, limit, ...scope }) {
  const [{ directory, isWanted }, previews] = await Promise.all([
    loadScope(vault, scope),
    vault.digest('note', 'preview'),
  ]);
  const wanted = arrange(withDistinctTitles(directory.all.filter(isWanted), directory.tree), order);
  const notes = wanted.slice(0, limit).flatMap((note) => {
    // A write between the two reads can move a note to another bucket. The list then loads again.
    const preview = previews.get(note.bucket)?.[note.id];
    return preview ? { ...note, preview, excerpt: excerptOf(preview, directory.titleOf) } : [];
  });
  return { notes, total: wanted.length };
}

/** @returns {Promise<NotePage>} A folder's notes include those of the folders beneath it. */
export async function loadLibrary(vault, view) {
  const isAsItOpens = view.order === 'edited' && !view.folderId && !view.tagId;
  const [{ notes, total }, glances] = await Promise.all([
    isAsItOpens ? latestNotes(vault, view.limit) : narrowedNotes(vault, view),
    loadGlances(vault),
  ]);
  return { total, notes: notes.map((note) => ({ ...note, thumbnailId: glances.get(note.id)?.thumbnailId })) };
}
