import { z } from 'zod';

import { searchWords } from '../../../services/search/index.js';
import { defineRecordType } from '../../../services/vault/index.js';
import { derivedId } from '../../../utils/ids.js';
import { strokeSchema } from '../../../utils/ink/index.js';
import { trashable } from '../../trash/model/index.js';
import { unbroken } from './pageText.js';

// Saving a page rewrites its bucket's share of the search index, so that share is kept small.
const PAGES_PER_BUCKET = 50;

export const textId = (pdfId, page) => derivedId('pdfText', pdfId, page);

export const pdfIdOfBucket = (bucket) => bucket.split('/')[0];

const wordsOfPage = (text) => searchWords(...new Set([text, unbroken(text)]));

// A page is always named by its index in the imported file.
const page = z.int().nonnegative();
const quarterTurn = z.literal([0, 90, 180, 270]);
const numbers = (count) => z.array(z.number()).length(count);
const box = numbers(5);

const shapeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('highlight'), color: z.string(), text: z.string(), boxes: z.array(box).min(1) }),
  strokeSchema.extend({ kind: z.literal('ink') }),
  z.object({
    kind: z.literal('text'),
    color: z.string(),
    text: z.string().min(1),
    topLeft: numbers(2),
    angle: quarterTurn,
    size: z.number().positive(),
  }),
]);

// What any phone can work out again from the file needs no copy of a losing edit.
const derived = { describe: ({ pdfId }) => pdfId, keepLoser: () => null };

export const recordTypes = [
  defineRecordType(
    trashable({
      name: 'pdf',
      fields: {
        title: z.string().min(1),
        fileMediaId: z.string(),
        size: z.int().nonnegative(),
        password: z.string().nullable().default(null),
        sourcePages: z.array(z.object({ view: numbers(4), rotation: quarterTurn })),
        pageOrder: z.array(page).min(1),
        turns: z.record(z.string(), quarterTurn).default({}),
        createdAt: z.int(),
      },
      longFields: ['sourcePages'],
      describe: (pdf) => pdf.title,
      mediaIds: (pdf) => [pdf.fileMediaId],
    }),
  ),

  defineRecordType({
    name: 'pdfMark',
    fields: { pdfId: z.string(), page, shape: shapeSchema, createdAt: z.int() },
    bucket: (mark) => mark.pdfId,
    describe: (mark) => mark.shape.text ?? '',
    // A highlight's words are its page's.
    digests: { words: ({ shape }) => (shape.kind === 'text' ? searchWords(shape.text) : undefined) },
  }),

  defineRecordType({
    ...derived,
    name: 'pdfText',
    fields: {
      pdfId: z.string(),
      page,
      state: z.enum(['embedded', 'waiting', 'recognised', 'failed']),
      text: z.string().default(''),
      lines: z.array(z.array(z.object({ text: z.string(), box }))).default([]),
    },
    longFields: ['text', 'lines'],
    bucket: (text) => `${text.pdfId}/${Math.floor(text.page / PAGES_PER_BUCKET)}`,
    summaries: { states: (texts) => Object.fromEntries(texts.map((text) => [text.page, text.state])) },
    digests: { words: (record) => ({ page: record.page, words: wordsOfPage(record.text) }) },
  }),

  defineRecordType({
    ...derived,
    name: 'pdfCover',
    fields: { pdfId: z.string(), mediaId: z.string(), subject: z.string(), width: z.number(), height: z.number() },
    mediaIds: (cover) => [cover.mediaId],
  }),

  defineRecordType({
    ...derived,
    name: 'pdfPlace',
    local: true,
    fields: { pdfId: z.string(), page, offset: z.number(), openedAt: z.int() },
  }),
];
