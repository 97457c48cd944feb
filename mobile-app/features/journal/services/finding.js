import { createMatcher, searchWords } from '../../../services/search/index.js';
import { idsWithPhrases } from '../../../services/search/phrases.js';
import { groupBy, sortBy, sumBy } from '../../../utils/collections.js';
import { monthOf } from '../../../utils/dates/index.js';
import { plainTextOf } from '../../../utils/richText/index.js';
import { loadPlaces } from '../../places/services/index.js';
import { loadTags } from '../../tags/services/index.js';
import { firstLineOf, isNarrowed, newestFirst, NO_FILTERS, passesFilters, searchableTextOf } from '../model/index.js';
import { runTogether } from '../model/preview.js';
import { loadMonth } from './entries.js';

const NO_WORDS = {};
const ANY_LETTER = 'a';

/** The vault hands out the same month of a digest until one of its entries changes. */
function oncePerMonth(prepare) {
  const prepared = new WeakMap();
  return (digests) => prepared.get(digests) ?? prepared.set(digests, prepare(Object.entries(digests))).get(digests);
}

const sortedRows = oncePerMonth((rows) => newestFirst(rows.map(([id, row]) => ({ id, ...row }))));
const wordsById = oncePerMonth((words) => new Map(words));

/** Gives a test for each month's rows. The names of an entry's place and tags count among its words. */
async function loadQueryTests(vault, query, tags) {
  if (query.trim() === '') return () => () => true;
  const matcher = createMatcher(query);
  const [digests, places] = await Promise.all([vault.digest('entry', 'words'), loadPlaces(vault)]);
  const names = new Map();
  function nameWords(id) {
    if (!names.has(id)) names.set(id, searchWords((places.get(id) ?? tags.get(id))?.name));
    return names.get(id);
  }
  return function testFor(month) {
    const words = wordsById(digests.get(month) ?? NO_WORDS);
    return ({ id, placeId, tagIds }) =>
      matcher.matchesAcross([words.get(id) ?? '', nameWords(placeId)].concat(tagIds.map(nameWords)));
  };
}

async function withPhrases(vault, rows, matcher) {
  if (!matcher.hasPhrases) return rows;
  const ids = rows.map(({ id }) => id);
  const found = new Set(await idsWithPhrases(vault, 'entry', ids, matcher, searchableTextOf));
  return rows.filter(({ id }) => found.has(id));
}

/** @returns {Promise<import('../model/summaries.js').EntryRow[]>} All that pass the filters, newest first. */
export async function findRows(vault, filters) {
  const tags = await loadTags(vault);
  const [months, testFor] = await Promise.all([
    vault.digest('entry', 'row'),
    loadQueryTests(vault, filters.query, tags),
  ]);
  const foundIn = ([month, rowsById]) =>
    sortedRows(rowsById)
      .filter(testFor(month))
      .filter((row) => passesFilters(row, filters, tags));
  return withPhrases(vault, [...months].reverse().flatMap(foundIn), createMatcher(filters.query));
}

/** The years, newest first, and the tags that entries have, the most used first. The planner and notes have tags of their own. */
export async function loadFilterChoices(vault) {
  const [rows, tags] = await Promise.all([findRows(vault, NO_FILTERS), loadTags(vault)]);
  const uses = groupBy(
    rows.flatMap(({ tagIds }) => tags.of(tagIds)),
    (tag) => tag,
  );
  return {
    years: [...new Set(rows.map(({ day }) => day.slice(0, 4)))],
    tagIds: sortBy(
      tags.all.filter((tag) => uses.has(tag)),
      (tag) => -uses.get(tag).length,
    ).map(({ id }) => id),
  };
}

/** Searches once ahead of the first letter, which opens and prepares all that a search needs. */
export function warmFinding(vault) {
  findRows(vault, { ...NO_FILTERS, query: ANY_LETTER }).catch(() => {});
}

async function loadNewest(vault, limit) {
  const days = await vault.summary('entry', 'days');
  const entries = [];
  for (const month of [...days.keys()].reverse()) {
    if (entries.length >= limit) break;
    entries.push(...(await loadMonth(vault, month)));
  }
  const counts = [...days].map(([month, written]) => [month, sumBy(written, ({ count }) => count)]);
  return { entries: entries.slice(0, limit), counts };
}

async function loadFound(vault, filters, limit) {
  const rows = await findRows(vault, filters);
  const ids = rows.slice(0, limit).map(({ id }) => id);
  const counts = [...groupBy(rows, ({ day }) => monthOf(day))].map(([month, found]) => [month, found.length]);
  return { entries: await vault.getMany('entry', ids), counts };
}

/**
 * The newest `limit` entries that pass the filters, with the `total` and the count of each month.
 * Without filters it opens only the latest months, however long the journal is.
 */
export async function loadEntryList(vault, filters, limit) {
  const { entries, counts } = await (isNarrowed(filters) ? loadFound(vault, filters, limit) : loadNewest(vault, limit));
  return { filters, entries, monthCounts: new Map(counts), total: sumBy(counts, ([, count]) => count) };
}

/** A month's entries that pass the filters, newest first. */
export async function loadCalendarMonth(vault, month, filters) {
  const entries = await loadMonth(vault, month);
  if (!isNarrowed(filters)) return entries;
  const found = new Set((await findRows(vault, filters)).map(({ id }) => id));
  return entries.filter(({ id }) => found.has(id));
}

/** The stretch of an entry that best shows a match, leaving out the title that stands above it. */
export function entrySnippet(entry, matcher) {
  const text = searchableTextOf(entry).trim();
  const { title } = entry.preview;
  const rest = text.startsWith(title) ? text.slice(title.length) : text;
  return matcher.snippet(runTogether(rest.trim().split(/\s*\n/)));
}

/** The search for the editor to open at, unless the entry was found by something other than its text. */
export const soughtIn = ({ body }, matcher) =>
  matcher.ranges(plainTextOf(body)).length > 0 ? matcher.query : undefined;

async function hitsOf(vault, filters, limit) {
  const matcher = createMatcher(filters.query);
  const { entries } = await loadFound(vault, filters, limit);
  return entries.map((entry) => ({
    id: entry.id,
    title: firstLineOf(entry),
    snippet: entrySnippet(entry, matcher),
    day: entry.day,
    open: { screen: 'EntryEditor', params: { id: entry.id, sought: soughtIn(entry, matcher) } },
  }));
}

/** For the search in the drawer. */
export const searchEntries = async (vault, query, { limit }) =>
  createMatcher(query).isEmpty ? [] : hitsOf(vault, { ...NO_FILTERS, query }, limit);

export const findTaggedEntries = (vault, tagId, { limit }) => hitsOf(vault, { ...NO_FILTERS, tagIds: [tagId] }, limit);
