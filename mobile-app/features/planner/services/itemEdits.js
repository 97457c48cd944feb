import { blankItem } from '../model/itemTypes.js';
import { alignedToRule } from '../model/series.js';

/** Saves a new item, whose times come from `scheduleFields`. A repeat starts on its rule's first day. */
export const createItem = (transaction, fields) => transaction.save('item', alignedToRule({ ...blankItem, ...fields }));
