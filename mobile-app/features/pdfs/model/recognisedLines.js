import { sortBy, sumBy } from '../../../utils/collections.js';
import { boxOfShown, gapTo, pointOf } from './geometry.js';

const WORTH_KEEPING = 0.2;
const SURE = 0.7;
const HEIGHT_OVER_USUAL = 1.35;

// An attempt is taken as the right way up once this much of it reads as words.
const ENOUGH_LETTERS = 12;
const ENOUGH_SHARE = 0.5;

// A scanner's stamp or a page number does not make a page's text.
const FEWEST_EMBEDDED_LETTERS = 50;

const lettersIn = (text) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

export const hasLittleText = (text) => lettersIn(text) < FEWEST_EMBEDDED_LETTERS;

// Some engines read turned text all the same, and only its boxes give that away.
const runsRightwards = ({ words }) => words.length > 0 && words.at(-1).box.x >= words[0].box.x;

const isSoundWord = ({ text, box, confidence }) =>
  confidence >= SURE && box.width > box.height && /[\p{L}\p{N}]{3}/u.test(text);

/** How well a picture read as it was turned: a `score` to compare, and whether to look no further. */
export function judgeReading({ lines }) {
  const lettersOf = (words) => sumBy(words, ({ text }) => lettersIn(text));
  const score = sumBy(lines.filter(runsRightwards), ({ words }) => lettersOf(words.filter(isSoundWord)));
  const all = sumBy(lines, ({ words }) => lettersOf(words));
  return { score, isUpright: score >= ENOUGH_LETTERS && score >= all * ENOUGH_SHARE };
}

/** Gives a line's words one height, each about its own middle, so that a slanted scan is followed. */
function lineOnPage(words, sheet, scale) {
  const usual = sortBy(words, ({ box }) => box.height)[Math.floor(words.length / 2)].box.height;
  const reach = (usual * HEIGHT_OVER_USUAL) / 2;
  return words.map(({ text, box: { x, y, width, height } }) => {
    const middle = y + height / 2;
    const shown = [x, middle - reach, x + width, middle + reach].map((pixels) => pixels / scale);
    return { text: text.replace(/\s/g, ''), box: boxOfShown(sheet, shown) };
  });
}

/**
 * What was recognised in a picture of a sheet, drawn at `scale` pixels to the point.
 * @returns {import('./pageText.js').Line[]}
 */
export const recognisedLines = ({ lines }, sheet, scale) =>
  lines
    .map(({ words }) => words.filter(({ text, confidence }) => text.trim() && confidence >= WORTH_KEEPING))
    .filter((words) => words.length > 0)
    .map((words) => lineOnPage(words, sheet, scale));

/** Drops the words that lie where the page already has text of its own. */
export function withoutWordsOf(embedded, lines) {
  const boxes = embedded.flat().map(({ box }) => box);
  const middleOf = (box) => pointOf(box, [box[2] / 2, box[3] / 2]);
  const isNew = (word) => boxes.every((box) => Math.hypot(...gapTo(box, middleOf(word.box))) > 0);
  return lines.map((words) => words.filter(isNew)).filter((words) => words.length > 0);
}
