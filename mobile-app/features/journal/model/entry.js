import { z } from 'zod';

import { searchWords } from '../../../services/search/index.js';
import { defineRecordType } from '../../../services/vault/index.js';
import { sortBy } from '../../../utils/collections.js';
import {
  dayOf,
  daySchema,
  localWallClock,
  monthOf,
  timeOf,
  timeSchema,
  utcOffsetOf,
} from '../../../utils/dates/index.js';
import { docSchema, EMPTY_DOC, plainTextOf } from '../../../utils/richText/index.js';
import { memoMediaIds, memoSchema } from '../../memos/model/index.js';
import { photoDigest, photoMediaIds, photoSchema } from '../../photos/model/index.js';
import { trashable } from '../../trash/model/index.js';
import { MOODS } from './moods.js';
import { firstLineOf, previewOf } from './preview.js';
import { figuresOf, rowOf, writtenDaysOf } from './summaries.js';

const orNull = (schema) => schema.nullable().default(null);

/** All that a search looks through: the text, then photo captions and memo titles. */
export const searchableTextOf = ({ body, photos, memos }) =>
  [plainTextOf(body), ...photos.map(({ caption }) => caption), ...memos.map(({ title }) => title)]
    .filter(Boolean)
    .join('\n');

export const entryType = defineRecordType(
  trashable({
    name: 'entry',
    fields: {
      // The writer's own calendar day and clock, which no later time zone moves.
      day: daySchema,
      time: timeSchema,
      utcOffsetMin: orNull(z.int()),
      createdAt: orNull(z.int()),
      body: docSchema.default(EMPTY_DOC),
      preview: z.object({ title: z.string(), excerpt: z.string(), wordCount: z.int() }).default(previewOf(EMPTY_DOC)),
      mood: orNull(z.literal(MOODS)),
      starred: z.boolean().default(false),
      tagIds: z.array(z.string()).default([]),
      placeId: orNull(z.string()),
      weather: orNull(z.looseObject({ tempC: orNull(z.number()), condition: z.string() })),
      health: orNull(z.looseObject({ steps: orNull(z.int()), sleepMin: orNull(z.int()) })),
      photos: z.array(photoSchema).default([]),
      memos: z.array(memoSchema).default([]),
      templateId: orNull(z.string()),
      chatId: orNull(z.string()),
      importedFrom: z.string().optional(),
      // Media that an imported export lacked, for a later import to fill in.
      awaitedFiles: z.array(z.string()).optional(),
    },
    describe: firstLineOf,
    bucket: (entry) => monthOf(entry.day),
    longFields: ['body'],
    summaries: { days: writtenDaysOf, figures: figuresOf },
    digests: { row: rowOf, photos: photoDigest, words: (entry) => searchWords(searchableTextOf(entry)) },
    mediaIds: ({ photos, memos }) => [...photoMediaIds(photos), ...memoMediaIds(memos)],
  }),
);

/** An entry begun at `now`, for today or an earlier `day`. */
export function blankEntry({ id, now, day }) {
  const moment = localWallClock(now);
  return entryType.schema.parse({
    id,
    day: day ?? dayOf(moment),
    time: timeOf(moment),
    utcOffsetMin: utcOffsetOf(now),
    createdAt: now.getTime(),
  });
}

/** What an entry begins with when a photo or a memo is the first to store it, perhaps after its editor has closed. */
export function seedOf({ id, day, time, utcOffsetMin, createdAt, placeId, weather, health }) {
  return { id, day, time, utcOffsetMin, createdAt, placeId, weather, health };
}

/** Whether the writer gave an entry something besides text. A place or weather can arrive by itself. */
export const hasMarks = ({ mood, starred, tagIds, photos, memos }) =>
  mood !== null || starred || [tagIds, photos, memos].some(({ length }) => length > 0);

/** Entries, or their rows. */
export const newestFirst = (entries) =>
  sortBy(
    entries,
    ({ day }) => day,
    ({ time }) => time,
    ({ createdAt }) => createdAt ?? 0,
  ).reverse();
