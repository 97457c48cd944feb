import { inBatches } from '../../utils/collections.js';

const OPENED_AT_ONCE = 200;

/**
 * Those of the `ids` whose records have a query's quoted phrases, in the same order. It opens each,
 * so give it only the ones that have all of the query's words.
 * @param {(record: object) => string | Promise<string>} textOf
 */
export async function idsWithPhrases(vault, type, ids, matcher, textOf) {
  if (!matcher.hasPhrases) return ids;
  const kept = [];
  for (const batch of inBatches(ids, OPENED_AT_ONCE)) {
    for (const record of await vault.getMany(type, batch)) {
      if (matcher.matchesPhrases(await textOf(record))) kept.push(record.id);
    }
  }
  return kept;
}
