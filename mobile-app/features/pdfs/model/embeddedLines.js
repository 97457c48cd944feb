// Turns the runs of text that pdf.js finds into lines and words. A run can be a line or one letter.
import { sortBy, sumBy } from '../../../utils/collections.js';
import { joinBoxes, placeIn, pointOf, sliceBox } from './geometry.js';
import { isRightToLeft } from './pageText.js';

// In ems.
const DESCENT = 0.24;
const LINE_HEIGHT = 1.14;
const USUAL_WIDTH = 0.5;
const LEAST_SPACE = 0.15;

// In line heights.
const WORD_GAP = 0.15;
const RIGHT_TO_LEFT_WORD_GAP = 0.08;
const COLUMN_GAP = 3;
const LINE_SHIFT = 0.5;

const isBlank = (text) => text.trim() === '';

// Painted apart from their letters, they would split a word. Search does without them.
const isVowelMarks = (text) => isRightToLeft(text) && /^[\p{M}\s]+$/u.test(text);

function boxOfRun({ transform: [a, b, c, d, x, y], width, height, dir }) {
  const size = Math.hypot(c, d);
  const angle = (Math.atan2(b, a) * 180) / Math.PI;
  const baseline = [x, y, 0, 0, angle];
  if (dir === 'ttb') return [...pointOf(baseline, [-size / 2, 0]), height, size, angle - 90];
  return [...pointOf(baseline, [0, -size * DESCENT]), width, size * LINE_HEIGHT, angle];
}

/** Where each character starts, as a fraction of the run. Spaces share what is left, as in justified text. */
function edgesOf({ str, width, transform: [a, b], fontName }, widthOf) {
  const widths = str.split('').map((unit) => (unit === ' ' ? null : (widthOf(fontName, unit) ?? USUAL_WIDTH)));
  const spare = width / Math.hypot(a, b) - sumBy(widths, (each) => each ?? 0);
  const space = Math.max(LEAST_SPACE, spare / widths.filter((each) => each === null).length);
  const edges = [0];
  for (const each of widths) edges.push(edges.at(-1) + (each ?? space));
  return edges.map((edge) => edge / edges.at(-1) || 0);
}

/** A run's words and the spaces between them, from the left. */
function piecesOf(run, widthOf) {
  const edges = edgesOf(run, widthOf);
  const isReversed = run.dir === 'rtl';
  const pieces = [...run.str.matchAll(/\S+|\s+/g)].map(({ 0: text, index }) => {
    const [from, to] = [edges[index], edges[index + text.length]];
    return { text, box: isReversed ? sliceBox(run.box, 1 - to, 1 - from) : sliceBox(run.box, from, to) };
  });
  return isReversed ? pieces.reverse() : pieces;
}

/** The `gap` between two boxes and the `shift` of one above the other, in line heights. */
function spacingOf(first, second) {
  const [along, up] = placeIn(first, second);
  const height = Math.max(first[3], second[3]);
  return { gap: Math.max(along - first[2], -along - second[2]) / height, shift: Math.abs(up) / height };
}

function startsLine(box, last) {
  if (!last || Math.abs(box[4] - last[4]) > 1) return true;
  const { gap, shift } = spacingOf(last, box);
  return shift > LINE_SHIFT || gap > COLUMN_GAP;
}

function runsByLine(runs) {
  const lines = [];
  let last;
  for (const run of runs) {
    const box = boxOfRun(run);
    if (!isBlank(run.str)) {
      if (startsLine(box, last)) lines.push([]);
      last = box;
    }
    lines.at(-1)?.push({ ...run, box });
  }
  return lines;
}

const joinPieces = (left, right) => ({
  text: isRightToLeft(left.text + right.text) ? right.text + left.text : left.text + right.text,
  box: joinBoxes([left.box, right.box]),
});

/** Pieces that have neither a space nor a gap between them are one word. */
function wordsOf(pieces, wordGap) {
  const words = [];
  for (const piece of pieces) {
    const last = words.at(-1);
    const isApart = !last || isBlank(last.text) || isBlank(piece.text) || spacingOf(last.box, piece.box).gap > wordGap;
    words.push(isApart ? piece : joinPieces(words.pop(), piece));
  }
  return words.filter(({ text }) => !isBlank(text));
}

/** Takes words from the left. A stretch of Latin in a Hebrew line keeps its own direction, and the other way about. */
function inReadingOrder(words) {
  const runsLeftwards = ({ text }) => isRightToLeft(text);
  const stretches = [];
  for (const word of words) {
    const stretch = stretches.at(-1);
    if (!stretch || runsLeftwards(stretch[0]) !== runsLeftwards(word)) stretches.push([word]);
    else if (runsLeftwards(word)) stretch.unshift(word);
    else stretch.push(word);
  }
  return (words.filter(runsLeftwards).length > words.length / 2 ? stretches.reverse() : stretches).flat();
}

function lineOf(runs, widthOf) {
  const piecesIn = (some) => some.flatMap((run) => piecesOf(run, widthOf));
  if (!runs.some(({ str }) => isRightToLeft(str))) return wordsOf(piecesIn(runs), WORD_GAP);
  // Such text is painted in any order, and pdf.js takes its jumps for spaces. Only its places can be trusted.
  const written = runs.filter(({ str }) => !isBlank(str));
  const fromLeft = sortBy(written, ({ box }) => placeIn(runs[0].box, box)[0]);
  return inReadingOrder(wordsOf(piecesIn(fromLeft), RIGHT_TO_LEFT_WORD_GAP));
}

/**
 * @param {object[]} runs The items of pdf.js's `getTextContent`.
 * @param {(fontName: string, character: string) => number | undefined} [widthOf] In ems. Without
 *   it the text is the same, but the boxes within a run are only estimates.
 * @returns {import('./pageText.js').Line[]}
 */
export function embeddedLines(runs, widthOf = () => undefined) {
  return runsByLine(runs.filter(({ str }) => str && !isVowelMarks(str))).map((line) => lineOf(line, widthOf));
}
