export { clockText, memoMediaIds, memoSchema, totalSeconds } from './memo.js';
export { resample, waveformOf } from './waveform.js';
