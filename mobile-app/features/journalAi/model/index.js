import { z } from 'zod';

import { defineRecordType } from '../../../services/vault/index.js';
import { daySchema, monthOf } from '../../../utils/dates/index.js';
import { ownWordsOf } from './transcripts.js';

export { paragraphsOf } from './answers.js';
export { INSTRUCTIONS } from './instructions.js';
export { datedTextOf, ownWordsOf, transcriptOf } from './transcripts.js';

export const OPENING_LENGTH = 80;

const openingOf = (chat) => ownWordsOf(chat.messages).split('\n')[0].slice(0, OPENING_LENGTH);

export const recordTypes = [
  defineRecordType({
    name: 'chat',
    fields: {
      day: daySchema,
      messages: z.array(z.looseObject({ role: z.enum(['user', 'ai']), text: z.string() })).default([]),
      entryId: z.string().nullable().default(null),
      // How many of the messages that entry was made from.
      usedCount: z.int().optional(),
    },
    describe: (chat) => (chat.messages ? openingOf(chat) : chat.day),
    bucket: (chat) => monthOf(chat.day),
    longFields: ['messages'],
    digests: { row: (chat) => ({ day: chat.day, opening: openingOf(chat), hasEntry: chat.entryId !== null }) },
  }),
];
