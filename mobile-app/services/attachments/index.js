export { plainCopyOf } from './plainCopy.js';

/**
 * A record's list of things that each have a `mediaId`, such as an entry's photos.
 * @typedef {{ type: string, id: string, field: string }} AttachmentList
 */

/**
 * Saves stored `media` and the `item` that uses them, or neither.
 * A record that its editor has not saved yet is begun from the fields of `seed`.
 */
export async function addAttachment(vault, { type, id, field }, { item, media, seed }) {
  try {
    await vault.write(async (transaction) => {
      for (const fields of media) await transaction.save('media', fields);
      const record = (await transaction.get(type, id)) ?? { ...seed, id, [field]: [] };
      await transaction.save(type, { ...record, [field]: [...record[field], item] });
    });
  } catch (error) {
    await Promise.all(media.map(vault.media.discard));
    throw error;
  }
}

/** Changes the list as it is stored at that moment, since more may still be arriving. */
export const editAttachments = (vault, { type, id, field }, edit) =>
  vault.write(async (transaction) => {
    const record = await transaction.get(type, id);
    if (!record) return [];
    await transaction.update(type, id, { [field]: edit(record[field]) });
    return record[field];
  });

export const updateAttachment = (vault, list, mediaId, fields) =>
  editAttachments(vault, list, (items) =>
    items.map((item) => (item.mediaId === mediaId ? { ...item, ...fields } : item)),
  );

/** Its `undo` puts back that one item, where the vault's own would drop whatever was added since. */
export async function removeAttachment(vault, list, mediaId) {
  const others = (items) => items.filter((item) => item.mediaId !== mediaId);
  const { result: before } = await editAttachments(vault, list, others);
  const index = before.findIndex((item) => item.mediaId === mediaId);
  if (index < 0) return {};
  const putBack = (items) => [...others(items).slice(0, index), before[index], ...others(items).slice(index)];
  return { undo: () => editAttachments(vault, list, putBack) };
}
