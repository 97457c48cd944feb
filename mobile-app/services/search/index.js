// One search for everything. A record type declares `digests: { words: (record) => searchWords(...) }`,
// and a query scans those digests in memory: there is no second index to build or to keep in step.
import { hitsInText, rangesOf, snippetOf } from './snippets.js';
import { phrasesOf, termsOf } from './terms.js';
import { foldedLineOf, searchWords } from './words.js';

export { searchWords };

const DIGEST = 'words';
const SNIPPET_LENGTH = 110;

/**
 * A line of text, and the `[start, end]` of each match in it.
 * @typedef {{ text: string, ranges: number[][] }} Snippet
 */

/**
 * Reads a query. Every word of it must be found, in any order, whatever its case and accents.
 * A query with no words in it `isEmpty`, and matches nothing.
 */
export function createMatcher(query) {
  const terms = termsOf(query);
  const phrases = phrasesOf(query);
  const isEmpty = terms.length === 0;
  const matchesAcross = (parts) =>
    !isEmpty && terms.every(({ needles }) => parts.some((words) => needles.some((needle) => words.includes(needle))));
  return {
    query,
    isEmpty,
    /** Tests what `searchWords` gave. */
    matchesWords: (words) => matchesAcross([words]),
    /** The same for a list of them, which may each hold some of the query's words. */
    matchesAcross,
    /** Tests a few short texts that have no digest, such as a title. */
    matchesText: (...texts) => matchesAcross([searchWords(...texts)]),
    /** Digests hold no word order, so quoted phrases need `matchesPhrases` on the whole text as well. */
    hasPhrases: phrases.length > 0,
    matchesPhrases: (text) => phrases.every((phrase) => foldedLineOf(text).includes(phrase)),
    /** Every match in a text, as `[start, end]`. */
    ranges: (text) => rangesOf(hitsInText(terms, text)),
    /** @returns {Snippet} The best stretch of a text, or its start if nothing in it matches. */
    snippet: (text, length = SNIPPET_LENGTH) => snippetOf(terms, text, length),
  };
}

/**
 * The ids of the records whose `words` digest matches, from the last bucket to the first.
 * @param {ReturnType<typeof createMatcher>} matcher
 */
export async function findIds(vault, type, matcher) {
  if (matcher.isEmpty) return [];
  const buckets = [...(await vault.digest(type, DIGEST)).values()].reverse();
  return buckets.flatMap((wordsById) => Object.keys(wordsById).filter((id) => matcher.matchesWords(wordsById[id])));
}

/** Opens a type's digests ahead of the first query. Call it when a search field gains focus. */
export const warmSearch = (vault, type) => void vault.digest(type, DIGEST).catch(() => {});

export function warmEverySearch(vault) {
  for (const { name, digests } of vault.recordTypes) if (digests[DIGEST]) warmSearch(vault, name);
}
