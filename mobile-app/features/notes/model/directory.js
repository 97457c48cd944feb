import { searchWords } from '../../../services/search/index.js';
import { LIVE } from '../../../services/vault/index.js';
import { sortBy } from '../../../utils/collections.js';
import { foldText } from '../../../utils/foldText.js';
import { nameKey, tidyName } from '../../../utils/names.js';
import { freeName, oldestFirst, withDistinctTitles } from './titles.js';

// An autosave changes one bucket. The others keep their identity, and so are not read again.
const readBuckets = new WeakMap();

function notesIn(bucket, listings) {
  if (!readBuckets.has(listings)) {
    const notes = Object.entries(listings).map(([id, [title, folderId, tagIds, links, createdAt, editedAt]]) => {
      const names = { title, key: nameKey(title), folded: foldText(title) };
      return { id, bucket, pinned: bucket === LIVE, folderId, tagIds, links, createdAt, editedAt, ...names };
    });
    readBuckets.set(listings, notes);
  }
  return readBuckets.get(listings);
}

const titleWords = new WeakMap();

function titleWordsOf(note) {
  if (!titleWords.has(note)) titleWords.set(note, searchWords(note.title));
  return titleWords.get(note);
}

function closeness(title, query) {
  if (title === query) return 0;
  if (title.startsWith(query)) return 1;
  return title.includes(` ${query}`) ? 2 : 3;
}

const newestFirst = ({ editedAt }) => -editedAt;

/**
 * Every note's title, place and links, with no body opened.
 * @param {Map<string, object>} listings The `listing` digest.
 */
export function createNoteDirectory(listings, tree) {
  const all = [].concat(...[...listings].map((entry) => notesIn(...entry)));
  const byId = new Map(all.map((note) => [note.id, note]));
  const get = (id) => byId.get(id);
  const withKey = (key) => all.filter((note) => note.key === key);
  const isIn = (note, folderId) => tree.resolve(note.folderId) === tree.resolve(folderId);

  return {
    all,
    tree,
    get,
    titleOf: (id) => get(id)?.title,

    /** The `searchWords` of each title that a note links to. */
    linkedWordsOf: ({ links }) => links.map(get).filter(Boolean).map(titleWordsOf),

    /**
     * What a note may be called in a folder: the title, with a suffix if another note there has it.
     * @param {Set<string>} [claimedKeys] The `nameKey`s of titles that are on their way there.
     */
    freeTitle({ id, title, folderId }, claimedKeys) {
      const holderOf = (key) => oldestFirst(withKey(key).filter((note) => isIn(note, folderId)))[0];
      return freeName(title, (key) => claimedKeys?.has(key) || ![undefined, id].includes(holderOf(key)?.id));
    },

    /** The note that `[[title]]` means, or another app's `[[title|alias]]`: the one in this folder, or else the latest. */
    titled(title, folderId) {
      const nearest = (name) => sortBy(withKey(nameKey(name)), (note) => !isIn(note, folderId), newestFirst)[0];
      return nearest(title) ?? nearest(title.replace(/(\S)\s*\|.*/, '$1'));
    },

    linkingTo: (id) =>
      sortBy(
        all.filter((note) => note.id !== id && note.links.includes(id)),
        newestFirst,
      ),

    /** The best notes for what follows `[[`. One `isRepeated` when its title is also another note's. */
    suggest(typed, { exceptId, limit }) {
      const query = foldText(tidyName(typed));
      const words = query.split(' ');
      const matches = all.filter(
        ({ id, folded }) => folded !== '' && id !== exceptId && words.every((word) => folded.includes(word)),
      );
      const ranked = matches.map((note) => ({ note, rank: closeness(note.folded, query), editedAt: note.editedAt }));
      const best = sortBy(ranked, ({ rank }) => rank, newestFirst).slice(0, limit);
      return withDistinctTitles(
        best.map(({ note }) => ({ ...note, isRepeated: withKey(note.key).length > 1 })),
        tree,
      );
    },
  };
}
