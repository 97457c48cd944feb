import { HUES } from '../../../constants/theme.js';
import { groupBy, sumBy } from '../../../utils/collections.js';
import { AppError } from '../../../utils/errors.js';
import { trashEach } from '../../trash/services/index.js';
import { freeName } from '../model/index.js';
import { loadDirectory, loadTree } from './notes.js';

/** The folder tree, with how many notes and which tags each folder holds, those beneath it included. */
export async function loadFolders(vault) {
  const [tree, summary] = await Promise.all([loadTree(vault), vault.summary('note', 'shelves')]);
  const shelves = groupBy([...summary.values()].flat(), ({ folderId }) => tree.resolve(folderId));
  const shelvesIn = (id) =>
    [id, ...tree.within(id).map((folder) => folder.id)].flatMap((each) => shelves.get(each) ?? []);
  return {
    ...tree,
    /** A new folder takes its parent's colour, or at the top, the next in turn. */
    colorInside: (id) => tree.get(id)?.color ?? HUES[tree.childrenOf(null).length % HUES.length],
    countIn: (id) => sumBy(shelvesIn(id), ({ count }) => count),
    tagIdsIn: (id) => [...new Set(shelvesIn(id).flatMap(({ tagIds }) => tagIds))],
  };
}

const freeFolderName = (tree, { id, name, parentId }) =>
  freeName(name, (key) => ![undefined, id].includes(tree.named(parentId, key)?.id));

/** Makes a folder, or with an `id`, changes its name and colour. */
export const saveFolder = (vault, { id, name, color, parentId = null }) =>
  vault.write(async (transaction) => {
    const tree = await loadTree(transaction);
    const fields = { name: freeFolderName(tree, { id, name, parentId }), color: color ?? HUES[0] };
    return id ? transaction.update('folder', id, fields) : transaction.save('folder', { ...fields, parentId });
  });

export const moveFolder = (vault, id, parentId) =>
  vault.write(async (transaction) => {
    const tree = await loadTree(transaction);
    if (tree.reachOf(id)(parentId)) throw new AppError('notes.folders.intoItself');
    // A folder that only shows at the top, to end a loop, is really put there, or this move could close another.
    const [top] = tree.pathOf(parentId);
    if (top) await transaction.update('folder', top.id, { parentId: null });
    const folder = tree.get(id);
    return (
      folder && transaction.update('folder', id, { parentId, name: freeFolderName(tree, { ...folder, parentId }) })
    );
  });

/** Removes a folder and those beneath it, and moves their notes to Recently deleted. One `undo` brings all back. */
export async function deleteFolder(vault, id, now) {
  const { all, tree } = await loadDirectory(vault);
  const isInside = tree.reachOf(id);
  const noteIds = all.filter(({ folderId }) => isInside(folderId)).map((note) => note.id);
  return vault.write(async (transaction) => {
    await trashEach(transaction, 'note', noteIds, now);
    for (const folder of [{ id }, ...tree.within(id)]) await transaction.remove('folder', folder.id);
  });
}
