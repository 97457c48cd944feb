import { groupBy, sortBy } from '../../../utils/collections.js';
import { gapTo, joinBoxes, sliceBox } from './geometry.js';

/**
 * A page's text is its lines in reading order, and a line is its words.
 * @typedef {{ text: string, box: import('./geometry.js').Box }[]} Line
 */

const LINE_END_HYPHEN = /(\p{L})[-\u00ad\u2010]\n(?=\p{L})/gu;
const HYPHEN_AND_BREAK = 2;

export const isRightToLeft = (text) => /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(text);

export const textOfLine = (line) => line.map(({ text }) => text).join(' ');

export const textOf = (lines) => lines.map(textOfLine).join('\n');

/** Rejoins the words that were broken at the end of a line. */
export const unbroken = (text) => text.replace(LINE_END_HYPHEN, '$1');

/** A matcher's ranges in the unbroken text, as offsets into the text itself. */
function rangesAcrossBreaks(matcher, text) {
  const cuts = [...text.matchAll(LINE_END_HYPHEN)].map(
    (found, before) => found.index + found[1].length - before * HYPHEN_AND_BREAK,
  );
  if (cuts.length === 0) return [];
  const restored = (offset) => offset + cuts.filter((cut) => cut <= offset).length * HYPHEN_AND_BREAK;
  return matcher.ranges(unbroken(text)).map(([start, end]) => [restored(start), restored(end - 1) + 1]);
}

/**
 * Each match on a page as `[start, end]`. A hyphen at a line's end may split one word or link two,
 * so both readings are tried. Words that stand side by side count as one match.
 */
export function matchesIn(matcher, text) {
  const matches = [];
  for (const [start, end] of sortBy([...matcher.ranges(text), ...rangesAcrossBreaks(matcher, text)], ([at]) => at)) {
    const last = matches.at(-1);
    if (last && /^[\s-]*$/.test(text.slice(last[1], start))) last[1] = Math.max(last[1], end);
    else matches.push([start, end]);
  }
  return matches;
}

/** Every word, with the number of its line and its offset in the page's text. */
function wordsOf(lines) {
  let offset = 0;
  return lines.flatMap((words, line) =>
    words.map((word) => {
      const start = offset;
      offset += word.text.length + 1;
      return { ...word, line, start, end: offset - 1 };
    }),
  );
}

function partOfWord({ text, box, start }, range) {
  const [from, to] = range.map((offset) => Math.min(Math.max((offset - start) / text.length, 0), 1));
  return isRightToLeft(text) ? sliceBox(box, 1 - to, 1 - from) : sliceBox(box, from, to);
}

/** One box for each line that a range of the page's text touches. */
function boxesOfRange(allWords, range) {
  const touched = allWords.filter(({ start, end }) => start < range[1] && end > range[0]);
  return [...groupBy(touched, ({ line }) => line).values()].map((words) =>
    joinBoxes(words.map((word) => partOfWord(word, range))),
  );
}

/** The boxes of each of a page's matches. */
export function boxesOfMatches(matcher, lines) {
  if (matcher.isEmpty) return [];
  const words = wordsOf(lines);
  return matchesIn(matcher, textOf(lines)).map((range) => boxesOfRange(words, range));
}

// A finger that runs past the end of a line still means that line.
const ACROSS_WEIGHT = 6;

function nearestWord(words, point) {
  const distances = words.map(({ box }) => gapTo(box, point)).map(([along, across]) => along + across * ACROSS_WEIGHT);
  return words[distances.indexOf(Math.min(...distances))];
}

/** The whole words from one point to another, or null if the first is not within `reach` of any. */
export function passageBetween(lines, from, to, reach) {
  const words = wordsOf(lines);
  const first = nearestWord(words, from);
  if (!first || Math.hypot(...gapTo(first.box, from)) > reach) return null;
  const last = nearestWord(words, to);
  const range = [Math.min(first.start, last.start), Math.max(first.end, last.end)];
  return { boxes: boxesOfRange(words, range), text: unbroken(textOf(lines).slice(...range)).replaceAll('\n', ' ') };
}
