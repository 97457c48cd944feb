// An annotation's shape: a highlight, a stroke of ink or a text box. The viewer and a shared copy
// both draw from here.
import { palettes } from '../../../constants/theme.js';
import { clamp, inBatches } from '../../../utils/collections.js';
import { eraseAlong, paintOf, strokeOf, strokePath } from '../../../utils/ink/index.js';
import { cornersOf, gapTo, pointOf, rounded, shownBoundsOf, shownSize, toPage, toShown } from './geometry.js';
import { wrapText } from './wrapText.js';

/** @typedef {{ sheet: import('./geometry.js').Sheet, measure: (text: string) => number }} Setting `measure` is in ems. */

// Pens and text are sized for a page this wide, and scale with any other.
const USUAL_WIDTH = 600;
const TEXT_SIZE = 18;
const TEXT_STEP = 1.2;
const [SMALLEST_TEXT, LARGEST_TEXT] = [6, 72];

// In ems.
const LINE_HEIGHT = 1.3;
const ASCENT = 1;
const LEAST_ROOM = 5;

const unitOf = (sheet) => shownSize(sheet).width / USUAL_WIDTH;

/** Which of the notes' pens a shape takes its colours from. */
export const nibOf = (shape) => (shape.kind === 'highlight' ? 'highlighter' : (shape.tool ?? 'pen'));

export const isTranslucent = (shape) => nibOf(shape) === 'highlighter';

// Paper is white in both themes.
export const paintOfShape = (shape) => paintOf({ tool: nibOf(shape), color: shape.color }, palettes.light);

export function inkShape(pen, points, sheet) {
  const stroke = strokeOf(pen, points.flat());
  return { ...stroke, kind: 'ink', width: stroke.width * unitOf(sheet) };
}

/** A text box that reads upright as the sheet is shown now, with its first line level with the point. */
export function textShape({ text, color }, point, sheet) {
  const size = rounded([TEXT_SIZE * unitOf(sheet)])[0];
  const { width, height } = shownSize(sheet);
  const [x, y] = toShown(sheet, point);
  const left = clamp(x, 0, width - size * LEAST_ROOM);
  const top = Math.max(0, Math.min(y - (size * LINE_HEIGHT) / 2, height - size * LINE_HEIGHT));
  return { kind: 'text', text, color, size, angle: sheet.rotation, topLeft: rounded(toPage(sheet, [left, top])) };
}

export function resizedText(shape, steps, sheet) {
  const unit = unitOf(sheet);
  const [size] = rounded([clamp(shape.size * TEXT_STEP ** steps, SMALLEST_TEXT * unit, LARGEST_TEXT * unit)]);
  return { ...shape, size };
}

/** A text box wraps at the page's edge, and rises if it would run off the foot. Each line `start`s on its baseline. */
export function layOutText({ text, topLeft, angle, size }, { sheet, measure }) {
  const upright = { ...sheet, rotation: angle };
  const [left, top] = toShown(upright, topLeft);
  const page = shownSize(upright);
  const lines = wrapText(text, (page.width - left) / size, measure);
  const height = lines.length * size * LINE_HEIGHT;
  const corner = toPage(upright, [left, Math.max(height, Math.min(top + height, page.height))]);
  const box = [...corner, Math.max(...lines.map(measure)) * size, height, angle];
  const startOf = (index) => pointOf(box, [0, height - size * (ASCENT + index * LINE_HEIGHT)]);
  return { box, lines: lines.map((line, index) => ({ text: line, start: startOf(index) })) };
}

const pathOfBoxes = (boxes) =>
  boxes.map((box) => `M${cornersOf(box).map(rounded).join('L').replaceAll(',', ' ')}Z`).join('');

/** A highlight or a stroke, as an SVG path to fill. */
export const outlineOf = (shape) => (shape.kind === 'ink' ? strokePath(shape) : pathOfBoxes(shape.boxes));

const boxesOf = (shape, setting) => shape.boxes ?? [layOutText(shape, setting).box];

/** Points whose bounds hold all of a shape. */
export function pointsAround(shape, setting) {
  if (shape.kind !== 'ink') return boxesOf(shape, setting).flatMap(cornersOf);
  return inBatches(shape.points, 2).flatMap((point) =>
    [-shape.width, shape.width].map((reach) => point.map((value) => value + reach)),
  );
}

/** Whether a finger that moved between two points came within `reach` of a shape. */
export const touches = (shape, [from, to], reach, setting) =>
  shape.kind === 'ink'
    ? eraseAlong([shape], from, to, reach).length === 0
    : boxesOf(shape, setting).some((box) => Math.hypot(...gapTo(box, to)) <= reach);

/** A highlight belongs to its words, so it stays with them. */
export const isMovable = (shape) => shape.kind !== 'highlight';

/** Moves a shape across and down the sheet as it is shown, but never further off it. */
export function movedShape(shape, [across, down], setting) {
  const { sheet } = setting;
  const { width, height } = shownSize(sheet);
  const [left, top, right, bottom] = shownBoundsOf(sheet, pointsAround(shape, setting));
  const within = (distance, before, after) => clamp(distance, Math.min(0, -before), Math.max(0, after - unitOf(sheet)));
  const [from, to] = [
    toPage(sheet, [0, 0]),
    toPage(sheet, [within(across, left, width - right), within(down, top, height - bottom)]),
  ];
  const shifted = (values) => rounded(values.map((value, index) => value + to[index % 2] - from[index % 2]));
  return shape.kind === 'ink'
    ? { ...shape, points: shifted(shape.points) }
    : { ...shape, topLeft: shifted(cornersOf(layOutText(shape, setting).box)[3]) };
}
