import { z } from 'zod';

import { sumBy } from '../../../utils/collections.js';
import { twoDigits, wallClockSchema } from '../../../utils/dates/index.js';

/** One of an entry's `memos`. It is known by its `mediaId`. */
export const memoSchema = z.looseObject({
  mediaId: z.string(),
  title: z.string().default(''),
  durationSec: z.number().nonnegative(),
  /** Loudness from 0 to 100, evenly spread over the memo. Empty when it is not known. */
  waveform: z.array(z.int().min(0).max(100)).default([]),
  recordedAt: wallClockSchema.nullable().default(null),
});

export const memoMediaIds = (memos) => memos.map(({ mediaId }) => mediaId);

export const totalSeconds = (memos) => sumBy(memos, ({ durationSec }) => durationSec);

/** "0:07", "12:30" or "1:02:05". */
export function clockText(exactSeconds) {
  const seconds = Math.floor(exactSeconds);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}
