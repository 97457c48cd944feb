import { foldText } from '../../utils/foldText.js';
import { foldedLineOf, foldedWordsOf, isUnspaced } from './words.js';

const CLITICS = /(\p{L})['’](?:s|t|d|m|ll|re|ve)(?!\p{L})/giu;
const QUOTED = /["“”„«»][^"“”„«»]+["“”«»]/g;
const CHARACTERS = /\P{M}[\p{M}\uff9e\uff9f]*/gu;
const OTHER_NUMBER = [
  [/^(.{2,}[^s])s$/, '$1'],
  [/^(.+(?:[osxz]|ch|sh))es$/, '$1'],
  [/^(.{2,})ies$/, '$1y'],
  [/^(.+[^aeiou])y$/, '$1ies'],
];

/**
 * One word of a query. It finds words that start with it, and its own singular or plural.
 * `needles` are what to look for in a record's `searchWords`.
 */
function termOf(text) {
  if (isUnspaced(text)) return { text, anywhere: true, forms: [], needles: [text] };
  const forms = OTHER_NUMBER.filter(([ending]) => ending.test(text)).map((rule) => text.replace(...rule));
  return { text, anywhere: false, forms, needles: [` ${text}`, ...forms.map((form) => ` ${form} `)] };
}

export const termsOf = (query) => foldedWordsOf(query.replace(CLITICS, '$1')).map(termOf);

/** The runs of several words that a query has in quotation marks. */
export const phrasesOf = (query) =>
  (query.match(QUOTED) ?? []).map(foldedLineOf).filter((phrase) => phrase.includes(' '));

function foldedRanges({ text, anywhere, forms }, folded) {
  if (forms.includes(folded)) return [[0, folded.length]];
  if (!anywhere) return folded.startsWith(text) ? [[0, text.length]] : [];
  const ranges = [];
  for (let at = folded.indexOf(text); at >= 0; at = folded.indexOf(text, at + text.length)) {
    ranges.push([at, at + text.length]);
  }
  return ranges;
}

/** For each unit of a folded word, the range of the written character that it came from. */
const sourcesOf = (word) =>
  [...word.matchAll(CHARACTERS)].flatMap(({ 0: character, index }) =>
    Array.from({ length: foldText(character).length }, () => [index, index + character.length]),
  );

/** Where the terms lie in one written word, as `{ start, end, term }`. */
export function hitsInWord(terms, word) {
  const folded = foldText(word);
  const hits = terms.flatMap((term) => foldedRanges(term, folded).map(([start, end]) => ({ start, end, term })));
  if (hits.length === 0) return hits;
  const sources = sourcesOf(word);
  return hits.map(({ start, end, term }) => ({
    start: sources[start]?.[0] ?? 0,
    end: sources[end - 1]?.[1] ?? word.length,
    term,
  }));
}
