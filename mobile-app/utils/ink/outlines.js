import { getStroke } from 'perfect-freehand';

import { palettes } from '../../constants/theme.js';
import { pointPairs } from './pens.js';

const HIGHLIGHTER_OPACITY = 0.38;
const NIBS = {
  pen: { thinning: 0.35, smoothing: 0.6, streamline: 0.35 },
  highlighter: { thinning: 0, smoothing: 0.6, streamline: 0.45 },
};

const paths = new WeakMap();
const spelt = ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function trace(stroke) {
  const corners = getStroke(pointPairs(stroke), { ...NIBS[stroke.tool], size: stroke.width, last: true });
  const midway = (index) => {
    const [from, to] = [corners.at(index - 1), corners[index % corners.length]];
    return spelt([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
  };
  return `M${midway(0)}${corners.map((corner, index) => `Q${spelt(corner)} ${midway(index + 1)}`).join('')}Z`;
}

/** A stroke's outline, as an SVG path to fill. */
export function strokePath(stroke) {
  if (!paths.has(stroke)) paths.set(stroke, trace(stroke));
  return paths.get(stroke);
}

/** The `fill` and `fillOpacity` that make a stroke legible among these theme colours. */
export function paintOf({ tool, color }, colors) {
  if (tool === 'pen') return { fill: colors.hues[color] ?? colors.text, fillOpacity: 1 };
  // The dark theme's hues are the bright ones, which a highlighter needs on any ground.
  const { hues } = palettes.dark;
  return { fill: hues[color] ?? hues.amber, fillOpacity: HIGHLIGHTER_OPACITY };
}
