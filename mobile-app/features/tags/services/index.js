import { createTagDirectory, tagName } from '../model/index.js';

/** @param store The vault, or a transaction. */
export const loadTags = async (store) => createTagDirectory(await store.list('tag'));

/** The ids of the tags with these names, making those that are new. */
export async function ensureTags(store, names) {
  const ids = new Set();
  for (const name of names.map(tagName).filter(Boolean)) {
    const tag = (await loadTags(store)).named(name) ?? (await store.save('tag', { name }));
    ids.add(tag.id);
  }
  return [...ids];
}

const editTag = (vault, tagId, edit) =>
  vault.write(async (transaction) => {
    for (const id of (await loadTags(transaction)).idsOf(tagId)) await edit(transaction, id);
  });

export const renameTag = (vault, tagId, name) =>
  editTag(vault, tagId, (transaction, id) => transaction.update('tag', id, { name: tagName(name) }));

export const mergeTag = (vault, tagId, intoId) =>
  editTag(vault, tagId, (transaction, id) => transaction.update('tag', id, { mergedInto: intoId }));

export const deleteTag = (vault, tagId) => editTag(vault, tagId, (transaction, id) => transaction.remove('tag', id));
