import { createRuler } from '../../model/dayRuler.js';

/** A quarter of an hour holds one line of text. */
export const minuteHeight = ({ textScale }) => 0.6 + Math.max(textScale, 1);

/** A thumb, and the hairline gaps between one block and the next. */
export const leastHeight = ({ sizes }) => sizes.touch + 2;

/** The room at the left, for the hours. */
export const gutterWidth = ({ textScale }) => Math.round(26 + 34 * textScale);

/** A ruler on which each of these spans is easy to touch. */
export const rulerFor = (theme, spans) =>
  createRuler(spans, { minuteHeight: minuteHeight(theme), leastHeight: leastHeight(theme) });

/** Where a span lies in the column. `left` and `width` are shares of it. */
export const placement = ({ offsetOf }, { start, end }, { left = 0, width = 1 } = {}) => ({
  position: 'absolute',
  top: offsetOf(start),
  height: offsetOf(end) - offsetOf(start),
  left: `${left * 100}%`,
  width: `${width * 100}%`,
});
