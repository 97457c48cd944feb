import { prepareDraft } from './itemDrafts.js';
import { createItem } from './itemEdits.js';

/** One write, so that Undo also takes back the tags and the place that were new. */
export const addItem = (vault, draft) =>
  vault.write(async (transaction) => createItem(transaction, await prepareDraft(transaction, draft)));
