import { sortBy } from '../../utils/collections.js';
import { hitsInWord } from './terms.js';
import { writtenWordsOf } from './words.js';

const LEAD_IN = 28;
const HITS_WEIGHED = 200;
const LONGEST_WORD = 16;

export function hitsInText(terms, text) {
  const hits = [];
  for (const { 0: word, index } of writtenWordsOf(text)) {
    for (const { start, end, term } of hitsInWord(terms, word)) {
      hits.push({ start: index + start, end: index + end, term });
    }
  }
  return sortBy(hits, ({ start }) => start);
}

/** Hits as `[start, end]`, with those that touch joined. */
export function rangesOf(hits) {
  const ranges = [];
  for (const { start, end } of hits) {
    const last = ranges.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else ranges.push([start, end]);
  }
  return ranges;
}

/** The start of the first stretch that shows the most of the query's words. */
function bestStart(hits, reach) {
  const weighed = hits.slice(0, HITS_WEIGHED);
  const termsFrom = (start) =>
    new Set(weighed.filter((hit) => hit.start >= start && hit.end <= start + reach).map(({ term }) => term)).size;
  const stretches = weighed.map(({ start }) => ({ start, count: termsFrom(start) }));
  return sortBy(stretches, ({ count }) => -count)[0]?.start ?? 0;
}

/** Moves a cut back to the start of its word, or at least out of the middle of a character. */
function cutBefore(text, position) {
  if (position <= 0 || position >= text.length) return Math.max(0, Math.min(position, text.length));
  const wordStart = text.lastIndexOf(' ', position) + 1;
  if (position - wordStart <= LONGEST_WORD) return wordStart;
  return /[\udc00-\udfff]/.test(text[position]) ? position - 1 : position;
}

/** @returns {import('./index.js').Snippet} */
export function snippetOf(terms, wholeText, length) {
  const line = wholeText.replace(/\s+/g, ' ').trim();
  const from =
    line.length <= length ? 0 : cutBefore(line, bestStart(hitsInText(terms, line), length - LEAD_IN) - LEAD_IN);
  const to = cutBefore(line, from + length);
  const text = `${from > 0 ? '…' : ''}${line.slice(from, to).trimEnd()}${to < line.length ? '…' : ''}`;
  return { text, ranges: rangesOf(hitsInText(terms, text)) };
}
