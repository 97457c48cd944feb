import { groupBy } from '../../../utils/collections.js';
import { nameKey, tidyName } from '../../../utils/names.js';
import { docFromText, docSchema } from '../../../utils/richText/index.js';
import { saveEntry } from '../../journal/services/index.js';
import { findSamePlace } from '../../places/model/index.js';
import { ensureTags } from '../../tags/services/index.js';
import { bodyOf } from '../model/index.js';

/** Formatting that makes no document, such as a hundred nested quotes, must not cost the words. */
function safeBodyOf(writing) {
  try {
    return docSchema.parse(bodyOf(writing));
  } catch {
    return docFromText(writing.text ?? '');
  }
}

/** Writes imported entries. It keeps its own index of tags and places, which can run to thousands. */
export async function createEntryWriter(vault) {
  const placesByName = groupBy(await vault.list('place'), ({ name }) => nameKey(name));
  const tagIdsByName = new Map();

  async function placeIdOf(transaction, wanted) {
    const namesakes = placesByName.get(nameKey(wanted.name)) ?? [];
    const same = findSamePlace(namesakes, wanted);
    if (same && (same.lat !== null || wanted.lat === undefined)) return same.id;
    const place = await transaction.save('place', { ...wanted, id: same?.id, name: tidyName(wanted.name) });
    placesByName.set(nameKey(wanted.name), [...namesakes.filter((other) => other !== same), place]);
    return place.id;
  }

  async function tagIdsOf(transaction, names) {
    for (const name of names)
      if (!tagIdsByName.has(name)) tagIdsByName.set(name, await ensureTags(transaction, [name]));
    return [...new Set(names.flatMap((name) => tagIdsByName.get(name)))];
  }

  /** @param outcomes What `importAttachment` made of each of the task's attachments. */
  return async function writeEntry(transaction, { task, outcomes }) {
    for (const media of outcomes.flatMap((outcome) => outcome.media ?? [])) await transaction.save('media', media);
    const photos = outcomes.flatMap(({ photo }) => photo ?? []);
    const memos = outcomes.flatMap(({ memo }) => memo ?? []);
    const keysOf = (isWanted) =>
      task.attachments.flatMap(({ key }, index) => (key && isWanted(outcomes[index]) ? key : []));

    if (task.isTopUp) {
      const entry = await transaction.get('entry', task.id);
      if (!entry) return;
      const arrived = keysOf(({ trouble }) => !trouble);
      await transaction.update('entry', task.id, {
        photos: [...entry.photos, ...photos],
        memos: [...entry.memos, ...memos],
        awaitedFiles: entry.awaitedFiles.filter((key) => !arrived.includes(key)),
      });
      return;
    }

    await saveEntry(transaction, {
      ...task.fields,
      id: task.id,
      importedFrom: task.origin,
      awaitedFiles: keysOf(({ trouble }) => trouble === 'missing' || trouble === 'unreadable'),
      body: safeBodyOf(task.writing),
      tagIds: await tagIdsOf(transaction, task.tagNames),
      placeId: task.place && (await placeIdOf(transaction, task.place)),
      photos,
      memos,
    });
  };
}
