/** A quarter of an hour holds one line of text, and half an hour a thumb. */
export const minuteHeight = ({ textScale }) => 0.6 + Math.max(textScale, 1);

/** The room at the left, for the hours. */
export const gutterWidth = ({ textScale }) => Math.round(26 + 34 * textScale);

/** Where a span lies in the column. `left` and `width` are shares of it. */
export const placement = (theme, { start, end }, { left = 0, width = 1 } = {}) => ({
  position: 'absolute',
  top: start * minuteHeight(theme),
  height: (end - start) * minuteHeight(theme),
  left: `${left * 100}%`,
  width: `${width * 100}%`,
});
