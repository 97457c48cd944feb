export { DRAWING_WIDTH, frameOf, svgOf } from './drawings.js';
export { eraseAlong } from './eraser.js';
export { FIRST_PEN, PEN_COLORS, PEN_SIZES, soundStrokes, strokeOf, strokeSchema } from './pens.js';
export { paintOf, strokePath } from './outlines.js';
