// Turns the runs of text that pdf.js finds into lines and words. A run can be a line or one letter.
import { sumBy } from '../../../utils/collections.js';
import { joinBoxes, placeIn, pointOf, sliceBox } from './geometry.js';
import { isRightToLeft } from './pageText.js';

// In ems.
const DESCENT = 0.24;
const LINE_HEIGHT = 1.14;
const USUAL_WIDTH = 0.5;
const LEAST_SPACE = 0.15;

// In line heights.
const WORD_GAP = 0.15;
const COLUMN_GAP = 3;
const LINE_SHIFT = 0.5;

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

function piecesOf(run, widthOf) {
  const [box, edges] = [boxOfRun(run), edgesOf(run, widthOf)];
  return [...run.str.matchAll(/\S+/g)].map(({ 0: text, index }) => {
    const [from, to] = [edges[index], edges[index + text.length]];
    return { text, box: run.dir === 'rtl' ? sliceBox(box, 1 - to, 1 - from) : sliceBox(box, from, to) };
  });
}

/** Whether a piece goes on with the last word, follows it, or starts a line. */
function relationOf(last, { box }) {
  if (!last || Math.abs(box[4] - last.box[4]) > 1) return 'newLine';
  const [along, up] = placeIn(last.box, box);
  const height = Math.max(last.box[3], box[3]);
  const gap = Math.max(along - last.box[2], -along - box[2]);
  if (Math.abs(up) > height * LINE_SHIFT || gap > height * COLUMN_GAP) return 'newLine';
  return gap > height * WORD_GAP ? 'newWord' : 'sameWord';
}

const liesRightOf = (word, other) => placeIn(other.box, word.box)[0] > 0;

// Right-to-left text is often painted from the left, which is backwards.
const joinPieces = (first, second) => ({
  text: isRightToLeft(second.text) && liesRightOf(second, first) ? second.text + first.text : first.text + second.text,
  box: joinBoxes([first.box, second.box]),
});

function inReadingOrder(line) {
  const isMostlyRightToLeft = line.filter(({ text }) => isRightToLeft(text)).length > line.length / 2;
  return isMostlyRightToLeft && liesRightOf(line.at(-1), line[0]) ? [...line].reverse() : line;
}

/**
 * @param {object[]} runs The items of pdf.js's `getTextContent`.
 * @param {(fontName: string, character: string) => number | undefined} [widthOf] In ems. Without
 *   it the text is the same, but the boxes within a run are only estimates.
 * @returns {import('./pageText.js').Line[]}
 */
export function embeddedLines(runs, widthOf = () => undefined) {
  const lines = [];
  let isAfterSpace = false;
  for (const run of runs.filter(({ str }) => str)) {
    isAfterSpace ||= /^\s/.test(run.str);
    for (const piece of piecesOf(run, widthOf)) {
      const line = lines.at(-1);
      const relation = relationOf(line?.at(-1), piece);
      if (relation === 'newLine') lines.push([piece]);
      else line.push(relation === 'sameWord' && !isAfterSpace ? joinPieces(line.pop(), piece) : piece);
      isAfterSpace = true;
    }
    isAfterSpace = /\s$/.test(run.str);
  }
  return lines.map(inReadingOrder);
}
