// Whatever lies on a page is kept in the page's own coordinates: PDF points, with y upwards,
// before any rotation or crop. "Shown" coordinates are points from the top left of what is seen.

/**
 * One page as it is shown.
 * @typedef {object} Sheet
 * @property {number} page Its index in the imported file, which reordering never changes.
 * @property {number[]} view Its crop box: left, bottom, right, top.
 * @property {number} rotation Clockwise: 0, 90, 180 or 270.
 */

/**
 * A rectangle at any slant: the x and y of its bottom left corner, its width, its height, and the
 * degrees that it is turned anticlockwise about that corner.
 * @typedef {number[]} Box
 */

export const rounded = (numbers) => numbers.map((value) => Math.round(value * 100) / 100 + 0);

export function shownSize({ view: [left, bottom, right, top], rotation }) {
  const [width, height] = [right - left, top - bottom];
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** From page to shown coordinates, as the six numbers that SVG and PDF both take. */
export const shownMatrix = ({ view: [left, bottom, right, top], rotation }) =>
  ({
    0: [1, 0, 0, -1, -left, top],
    90: [0, 1, 1, 0, -bottom, -left],
    180: [-1, 0, 0, 1, right, -bottom],
    270: [0, -1, -1, 0, top, right],
  })[rotation];

/** The SVG transform for text that starts at a point. The page's y runs upwards, and text's runs down. */
export const textTransform = (point, angle) => `translate(${point}) rotate(${angle}) scale(1 -1)`;

export function toShown(sheet, [x, y]) {
  const [a, b, c, d, e, f] = shownMatrix(sheet);
  return [a * x + c * y + e, b * x + d * y + f];
}

export function toPage(sheet, [x, y]) {
  // Each of the four is a reflection, and so its own inverse.
  const [a, b, c, d, e, f] = shownMatrix(sheet);
  return [a * (x - e) + c * (y - f), b * (x - e) + d * (y - f)];
}

function turned([x, y], degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians)];
}

/** The point that lies so far along and up from a box's corner. */
export function pointOf([x, y, , , angle], alongAndUp) {
  const [right, up] = turned(alongAndUp, angle);
  return [x + right, y + up];
}

/** How far along and up a point lies from a box's corner. */
export const placeIn = ([x, y, , , angle], point) => turned([point[0] - x, point[1] - y], -angle);

/** Anticlockwise from the bottom left. */
export function cornersOf(box) {
  const [, , width, height] = box;
  return [pointOf(box, [0, 0]), pointOf(box, [width, 0]), pointOf(box, [width, height]), pointOf(box, [0, height])];
}

/** The least and greatest x and y of some points. */
export function boundsOf(points, margin = 0) {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return [Math.min(...xs) - margin, Math.min(...ys) - margin, Math.max(...xs) + margin, Math.max(...ys) + margin];
}

/** The box round several, at the first one's slant. */
export function joinBoxes(boxes) {
  const [first] = boxes;
  const [left, bottom, right, top] = boundsOf(boxes.flatMap(cornersOf).map((corner) => placeIn(first, corner)));
  return rounded([...pointOf(first, [left, bottom]), right - left, top - bottom, first[4]]);
}

/** The part of a box between two fractions of its width. */
export function sliceBox(box, from, to) {
  const [, , width, height, angle] = box;
  return rounded([...pointOf(box, [width * from, 0]), width * (to - from), height, angle]);
}

/** How far outside a box a point lies, along it and across it. */
export function gapTo(box, point) {
  const [along, up] = placeIn(box, point);
  return [Math.max(0, -along, along - box[2]), Math.max(0, -up, up - box[3])];
}

/** The page's box for an upright rectangle of the sheet. */
export const boxOfShown = (sheet, [left, top, right, bottom]) =>
  rounded([...toPage(sheet, [left, bottom]), right - left, bottom - top, sheet.rotation]);

export const shownBoundsOf = (sheet, points) => boundsOf(points.map((point) => toShown(sheet, point)));
