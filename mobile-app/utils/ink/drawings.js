import { paintOf, strokePath } from './outlines.js';
import { pointPairs } from './pens.js';

/** A drawing in a note is this many units wide on every phone, and as tall as its ink. */
export const DRAWING_WIDTH = 360;

const MARGIN = 20;
const SHORTEST = 96;

/** The `top` and `height` of the band that holds a drawing's ink. */
export function frameOf(strokes) {
  if (strokes.length === 0) return { top: 0, height: SHORTEST };
  const depths = strokes.flatMap((stroke) => pointPairs(stroke).map(([, y]) => y));
  const highest = depths.reduce((least, y) => Math.min(least, y));
  const lowest = depths.reduce((most, y) => Math.max(most, y));
  const height = Math.ceil(Math.max(lowest - highest + 2 * MARGIN, SHORTEST));
  return { top: Math.floor((highest + lowest - height) / 2), height };
}

/** A drawing as the text of an SVG file, in these theme colours. */
export function svgOf(strokes, colors) {
  const { top, height } = frameOf(strokes);
  const shapes = strokes.map((stroke) => {
    const { fill, fillOpacity } = paintOf(stroke, colors);
    return `<path d="${strokePath(stroke)}" fill="${fill}" fill-opacity="${fillOpacity}"/>`;
  });
  const ground = `<rect y="${top}" width="${DRAWING_WIDTH}" height="${height}" fill="${colors.surface}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 ${top} ${DRAWING_WIDTH} ${height}">${ground}${shapes.join('')}</svg>`;
}
