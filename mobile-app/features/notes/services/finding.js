import { createMatcher, searchWords, warmSearch } from '../../../services/search/index.js';
import { idsWithPhrases } from '../../../services/search/phrases.js';
import { sortBy } from '../../../utils/collections.js';
import { localDay } from '../../../utils/dates/index.js';
import { foldText } from '../../../utils/foldText.js';
import { plainTextOf } from '../../../utils/richText/index.js';
import { loadTags } from '../../tags/services/index.js';
import { captionsOf, withCurrentTitles, withDistinctTitles } from '../model/index.js';
import { loadGlances, loadNotePhotos } from './albums.js';
import { loadLibrary, loadScope } from './library.js';
import { loadDirectory } from './notes.js';

const STRETCHES = /[^]{1,3000}\S*/g;

const textOf = ({ body, links }, titleOf) => plainTextOf(links.length > 0 ? withCurrentTitles(body, titleOf) : body);

/** A snippet weighs every word that it is given, which for a very long note would hold up the whole list. */
function firstMatchingStretch(text, matcher) {
  const stretches = text.match(STRETCHES) ?? [];
  return stretches.length > 1
    ? (stretches.find((stretch) => matcher.ranges(stretch).length > 0) ?? stretches[0])
    : text;
}

/** Opens what a search reads, ahead of the first letter. A failure is left for the search to report. */
export function warmNoteSearch(vault) {
  warmSearch(vault, 'note');
  loadDirectory(vault)
    .then(({ all, linkedWordsOf }) => all.forEach(linkedWordsOf))
    .catch(() => {});
}

/** The ids of the notes that have a query's words in their text, links, tags or captions. Matches in the title come first. */
async function rankedIds(vault, matcher, { directory, isWanted }, glances) {
  const [digests, tags] = await Promise.all([vault.digest('note', 'words'), loadTags(vault)]);
  const tagWords = new Map(tags.all.map((tag) => [tag, searchWords(tag.name)]));
  const isFound = (note) =>
    matcher.matchesAcross([
      digests.get(note.bucket)?.[note.id] ?? '',
      glances.get(note.id)?.words ?? '',
      ...directory.linkedWordsOf(note),
      ...note.tagIds.map((id) => tagWords.get(tags.get(id)) ?? ''),
    ]);
  const words = foldText(matcher.query).match(/[^\s"“”„]+/g) ?? [];
  const matches = directory.all
    .filter((note) => isWanted(note) && isFound(note))
    .map(({ id, folded, editedAt }) => ({
      id,
      editedAt,
      inTitle: words.filter((word) => folded.includes(word)).length,
    }));
  return sortBy(
    matches,
    ({ inTitle }) => -inTitle,
    ({ editedAt }) => -editedAt,
  ).map(({ id }) => id);
}

const withPhrases = (vault, ids, matcher, { titleOf, glances }) =>
  idsWithPhrases(vault, 'note', ids, matcher, async (note) => {
    const photos = glances.has(note.id) ? await loadNotePhotos(vault, note.id) : [];
    return [note.title, textOf(note, titleOf), ...captionsOf(photos)].join('\n');
  });

/**
 * Each note has a `snippet` and `titleRanges`, and the query as `sought` if its text has it.
 * @returns {Promise<import('./library.js').NotePage>}
 */
export async function findNotes(vault, query, { limit, ...place }) {
  const matcher = createMatcher(query);
  const [scope, glances] = await Promise.all([loadScope(vault, place), loadGlances(vault)]);
  const { titleOf, tree } = scope.directory;
  const ids = await withPhrases(vault, await rankedIds(vault, matcher, scope, glances), matcher, { titleOf, glances });
  const opened = await vault.getMany('note', ids.slice(0, limit));
  const notes = withDistinctTitles(opened, tree).map((note) => {
    const snippet = matcher.snippet(firstMatchingStretch(textOf(note, titleOf), matcher));
    const sought = snippet.ranges.length > 0 ? query : undefined;
    const thumbnailId = glances.get(note.id)?.thumbnailId;
    return { ...note, body: undefined, thumbnailId, snippet, titleRanges: matcher.ranges(note.title), sought };
  });
  return { notes, total: ids.length };
}

const hitOf = ({ id, title, excerpt, snippet = { text: excerpt, ranges: [] }, sought, editedAt }) => ({
  id,
  title: title || snippet.text,
  snippet,
  day: localDay(new Date(editedAt)),
  open: { screen: 'NoteEditor', params: { id, sought } },
});

/** For the search in the drawer. */
export const searchNotes = async (vault, query, { limit }) =>
  (await findNotes(vault, query, { limit })).notes.map(hitOf);

export const findTaggedNotes = async (vault, tagId, { limit }) =>
  (await loadLibrary(vault, { tagId, order: 'edited', limit })).notes.map(hitOf);
