import { clamp } from '../../../utils/collections.js';
import { MINUTES_PER_DAY } from '../../../utils/dates/index.js';
import { lengthOf } from './daySpans.js';

/**
 * Turns a day's minutes into distances down its column, and back. Time is stretched under any of the
 * `spans` that would be lower than `leastHeight`, so a short one is easy to touch and covers no other.
 */
export function createRuler(spans, { minuteHeight, leastHeight }) {
  const heights = Array(MINUTES_PER_DAY).fill(minuteHeight);
  for (const span of spans) {
    for (let minute = span.start; minute < span.end; minute += 1) {
      heights[minute] = Math.max(heights[minute], leastHeight / lengthOf(span));
    }
  }
  const offsets = [0];
  for (const height of heights) offsets.push(offsets.at(-1) + height);

  return {
    height: offsets.at(-1),
    offsetOf: (minute) => offsets[clamp(minute, 0, MINUTES_PER_DAY)],
    /** With its fraction. Above and below the column, the count goes on into other days. */
    minuteAt(offset) {
      const minute = Math.max(
        heights.findLastIndex((_, index) => offsets[index] <= offset),
        0,
      );
      return minute + (offset - offsets[minute]) / heights[minute];
    },
  };
}
