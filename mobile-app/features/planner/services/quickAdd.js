import { ensurePlace } from '../../places/services/index.js';
import { ensureTags } from '../../tags/services/index.js';
import { createItem } from './itemEdits.js';

/** One write, so that Undo also takes back the tags and the place that were new. */
export const addItem = (vault, { tagNames, placeName, ...fields }) =>
  vault.write(async (transaction) =>
    createItem(transaction, {
      ...fields,
      tagIds: await ensureTags(transaction, tagNames),
      placeId: placeName && (await ensurePlace(transaction, { name: placeName })),
    }),
  );
