import express, { Router } from 'express';
import { z } from 'zod';

import { checked, Refusal } from '../refusals.js';
import { ciphertext, stampText } from './schemas.js';

const name = z.string().regex(/^[!-~]{1,128}$/, 'must be 1 to 128 printable ASCII characters');

const record = z.object({
  id: name,
  type: name,
  updatedAt: z.int().nonnegative(),
  deleted: z.boolean(),
  ciphertext,
  baseStamp: z.int().nonnegative().optional(),
});
const hasNoTwins = (records) => new Set(records.map(({ id }) => id)).size === records.length;
const push = z.object({ records: z.array(record).refine(hasNoTwins, 'must not name an id twice') });
const pull = z.object({ since: stampText, limit: z.coerce.number().int().positive().optional() });

export const syncRoutes = ({ records, limits }) =>
  Router()
    .post('/push', express.json({ limit: limits.bodyBytes }), async ({ session, body }, response) => {
      if (body?.records?.length > limits.recordsPerPush) {
        throw new Refusal('tooLarge', { message: `A push may hold at most ${limits.recordsPerPush} records.` });
      }
      response.json(await records.push(session, checked(push, body).records));
    })

    .get('/pull', async ({ session, query }, response) => {
      response.json(await records.pull(session, checked(pull, query)));
    });
