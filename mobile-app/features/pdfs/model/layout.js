// Where pages sit in the viewer. Lengths are CSS pixels at a zoom of 1, where pages fill the width.
import { clamp } from '../../../utils/collections.js';
import { shownSize } from './geometry.js';

const MARGIN = 10;
const FOOT_ROOM = 64;
const READING_LINE = 0.35;
const MOST_ZOOM = 8;

// Browsers cannot lay out anything much taller on a dense screen.
const TALLEST_CONTENT = 9_000_000;

/** No canvas is larger, whatever the page's size and the zoom: 16 MB. */
export const MOST_PIXELS = 4_000_000;
const LONGEST_CANVAS = 8192;

/** @returns {{ slots: { sheet, left, top, width, height }[], width: number, height: number }} */
export function layOut(sheets, frameWidth) {
  const width = Math.max(1, frameWidth - 2 * MARGIN);
  let bottom = 0;
  const slots = sheets.map((sheet) => {
    const size = shownSize(sheet);
    const slot = { sheet, left: MARGIN, top: bottom + MARGIN, width, height: (width * size.height) / size.width };
    bottom = slot.top + slot.height;
    return slot;
  });
  return { slots, width: frameWidth, height: bottom + FOOT_ROOM };
}

/** The position of the page at a height. */
export function positionAt({ slots }, y) {
  let [low, high] = [0, slots.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (slots[middle].top - MARGIN <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The page being read is a third of the way down, but the first at the top and the last at the end. */
export function positionBeingRead(layout, top, height) {
  const roomBelow = Math.max(0, layout.height - top - height);
  const line = Math.max(height * READING_LINE, height - roomBelow * 3);
  return positionAt(layout, top + Math.min(line, top * 3));
}

/** A place survives reordering and resizing: a page, and the fraction of it that has scrolled past. */
export const placeOf = ({ sheet, top, height }, y) => ({ page: sheet.page, offset: (y + MARGIN - top) / height });

export const topOfPlace = ({ top, height }, offset) => top - MARGIN + offset * height;

export const allowedZoom = (layout, zoom) => clamp(zoom, 1, clamp(TALLEST_CONTENT / layout.height, 1, MOST_ZOOM));

/** The canvas pixels to use for each CSS pixel of an area: the screen's own, unless that is too many. */
export const canvasDensity = ({ width, height }, screenDensity) =>
  Math.min(screenDensity, Math.sqrt(MOST_PIXELS / (width * height)), LONGEST_CANVAS / Math.max(width, height));

/** The part of a slot that lies in a window, from the slot's own corner. Null if there is none. */
export function partInView(slot, view) {
  const [left, top] = [Math.max(0, view.left - slot.left), Math.max(0, view.top - slot.top)];
  const width = Math.min(slot.width, view.left + view.width - slot.left) - left;
  const height = Math.min(slot.height, view.top + view.height - slot.top) - top;
  return width >= 1 && height >= 1 ? { left, top, width, height } : null;
}
