// A draft is a new item's fields, with `tagNames` and a `placeName` for what has no id yet.
import { ensurePlace, findPlace } from '../../places/services/index.js';
import { ensureTags, loadTags } from '../../tags/services/index.js';
import { blankItem } from '../model/itemTypes.js';
import { editableOccurrence } from '../model/series.js';
import { createItem } from './itemEdits.js';

const union = (first, second) => [...new Set([...first, ...second])];

/** The occurrence that the editor opens, or null if its item is gone. */
export async function loadForEditing(vault, { id, occurrence, today }) {
  const item = await vault.get('item', id);
  return item && editableOccurrence(item, occurrence, today);
}

/** A draft for the editor, with ids for the names that are saved. The others stay names, as it may be discarded. */
export async function prepareDraft(vault, { tagNames = [], placeName = null, ...fields } = {}) {
  const draft = { ...blankItem, ...fields };
  const tags = await loadTags(vault);
  const place = placeName && (await findPlace(vault, { name: placeName }));
  return {
    ...draft,
    tagIds: union(
      draft.tagIds,
      tagNames.flatMap((name) => tags.named(name)?.id ?? []),
    ),
    tagNames: tagNames.filter((name) => !tags.named(name)),
    placeId: place ? place.id : draft.placeId,
    placeName: place ? null : placeName,
  };
}

/** Saves a draft in one write, so that Undo also takes back the tags and the place that were new. */
export const addItem = (vault, { tagIds = [], tagNames = [], placeId, placeName, ...fields }) =>
  vault.write(async (transaction) =>
    createItem(transaction, {
      ...fields,
      tagIds: union(tagIds, await ensureTags(transaction, tagNames)),
      placeId: placeId ?? (placeName ? await ensurePlace(transaction, { name: placeName }) : null),
    }),
  );
