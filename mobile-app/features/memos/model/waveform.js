import { range, sumBy } from '../../../utils/collections.js';

const STORED_BARS = 64;

// A recording of near silence is not stretched until it looks like speech.
const QUIETEST_PEAK = 0.3;

/** The same shape in `count` values. */
export const resample = (values, count) =>
  range(count).map((index) => {
    const from = Math.floor((index * values.length) / count);
    const share = values.slice(from, Math.max(from + 1, Math.floor(((index + 1) * values.length) / count)));
    return sumBy(share, (value) => value) / (share.length || 1);
  });

/** A memo's stored waveform, from the levels (0 to 1) heard while recording it. */
export function waveformOf(levels) {
  if (levels.length === 0) return [];
  const bars = resample(levels, STORED_BARS);
  const peak = Math.max(...bars, QUIETEST_PEAK);
  return bars.map((bar) => Math.round((bar / peak) * 100));
}
