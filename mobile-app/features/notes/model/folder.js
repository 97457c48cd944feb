import { z } from 'zod';

import { defineRecordType } from '../../../services/vault/index.js';
import { groupBy, sortByName } from '../../../utils/collections.js';
import { nameKey } from '../../../utils/names.js';

export const folderType = defineRecordType({
  name: 'folder',
  fields: {
    name: z.string().min(1),
    parentId: z.string().nullable().default(null),
    color: z.string().default('violet'),
  },
  describe: (folder) => folder.name,
});

/** Two phones can move two folders into each other. The lowest id in such a loop then shows at the top. */
function endsALoop(folder, byId) {
  const seen = new Set();
  for (let next = byId.get(folder.parentId); next && !seen.has(next); next = byId.get(next.parentId)) {
    if (next === folder) return [...seen].every(({ id }) => id > folder.id);
    seen.add(next);
  }
  return false;
}

/** Folders as people see them: a tree with no loops and no orphans. The top of it has the id null. */
export function createFolderTree(records) {
  const stored = new Map(records.map((folder) => [folder.id, folder]));
  const folders = sortByName(records).map((folder) =>
    stored.has(folder.parentId) && !endsALoop(folder, stored) ? folder : { ...folder, parentId: null },
  );
  const byId = new Map(folders.map((folder) => [folder.id, folder]));
  const byParent = groupBy(folders, ({ parentId }) => parentId);

  const childrenOf = (id) => byParent.get(id) ?? [];
  const pathOf = (id) => (byId.has(id) ? [...pathOf(byId.get(id).parentId), byId.get(id)] : []);
  const within = (id) => childrenOf(id).flatMap((folder) => [folder, ...within(folder.id)]);

  return {
    get: (id) => byId.get(id),
    childrenOf,
    /** From the top down to the folder itself. */
    pathOf,
    /** Every folder beneath this one, each before its own children. */
    within,
    /** Where a note with this folder id shows: at the top, if the folder is gone. */
    resolve: (id) => (byId.has(id) ? id : null),
    labelOf: (id) =>
      pathOf(id)
        .map(({ name }) => name)
        .join(' › '),
    named: (parentId, name) => childrenOf(parentId).find((folder) => nameKey(folder.name) === nameKey(name)),

    /** A test of whether a folder id is this folder or lies beneath it. */
    reachOf(id) {
      const ids = new Set([id, ...within(id).map((folder) => folder.id)]);
      return (otherId) => id === null || ids.has(otherId);
    },
  };
}
