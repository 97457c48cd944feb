import { ensurePlace } from '../../places/services/index.js';
import { ensureTags } from '../../tags/services/index.js';
import { blankItem } from '../model/itemTypes.js';
import { editableOccurrence } from '../model/series.js';

/** The occurrence that the editor opens, or null if its item is gone. */
export async function loadForEditing(vault, { id, occurrence, today }) {
  const item = await vault.get('item', id);
  return item && editableOccurrence(item, occurrence, today);
}

/** A new item for the editor, whose pickers need the tags and the place that it names to exist. */
export async function prepareDraft(vault, { tagNames = [], placeName, ...fields } = {}) {
  const draft = { ...blankItem, ...fields };
  return {
    ...draft,
    tagIds: [...new Set([...draft.tagIds, ...(await ensureTags(vault, tagNames))])],
    placeId: draft.placeId ?? (placeName ? await ensurePlace(vault, { name: placeName }) : null),
  };
}
