import { range, sortBy, sumBy } from '../../../../utils/collections.js';
import { plainFigures } from '../../../../utils/money/index.js';
import { tidyName } from '../../../../utils/names.js';

// Up to about five degrees either way.
const SLOPES = range(37).map((step) => (step - 18) * 0.005);
const SAME_ROW = 0.55;

/** Recognition gives a label and its amount as separate lines. This joins them as they were printed. */
export function printedRows(lines) {
  const pieces = lines
    .map(({ text, box: [left, top, width, height] }) => ({
      text: tidyName(plainFigures(text)),
      x: left + width / 2,
      y: top + height / 2,
      width,
      height,
    }))
    .filter(({ text }) => text);
  const slope = tiltOf(pieces);
  const level = ({ x, y }) => y - slope * x;
  const fits = (piece, row) =>
    level(piece) - sumBy(row, level) / row.length < SAME_ROW * Math.min(piece.height, row[0].height);

  const rows = [];
  for (const piece of sortBy(pieces, level)) {
    if (rows.length > 0 && fits(piece, rows.at(-1))) rows.at(-1).push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) =>
    sortBy(row, ({ x }) => x)
      .map(({ text }) => text)
      .join(' '),
  );
}

/** The slope at which the most pieces line up with one beside them. */
function tiltOf(pieces) {
  const pairs = pieces.flatMap((left) =>
    pieces
      .filter(
        (right) => right.x - left.x > (left.width + right.width) / 2 && Math.abs(right.y - left.y) < 3 * left.height,
      )
      .map((right) => ({ across: right.x - left.x, down: right.y - left.y, slack: left.height / 3 })),
  );
  const fit = (slope) =>
    sumBy(pairs, ({ across, down, slack }) => Math.max(0, 1 - Math.abs(down - slope * across) / slack));
  // A tilt of one whole row also lines up, so the gentler one is favoured.
  const scored = SLOPES.map((slope) => ({ slope, score: fit(slope) * (1 - 4 * Math.abs(slope)) }));
  return sortBy(
    scored,
    ({ score }) => -score,
    ({ slope }) => Math.abs(slope),
  )[0].slope;
}
