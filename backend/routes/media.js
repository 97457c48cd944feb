import express, { Router } from 'express';
import { z } from 'zod';

import { checked } from '../refusals.js';

const FILES_PER_LISTING = 100;

const fileId = z.string().regex(/^[\w-]{1,64}$/);
const chunkId = z
  .string()
  .regex(/^[\w-]{1,64}(\.\d{1,6})?$/, 'must be a file’s id, then a dot and the chunk’s number')
  .transform((id) => id.split('.'))
  .transform(([file, index = 0]) => ({ fileId: file, index: Number(index) }));
const chunkBytes = z.instanceof(Buffer).refine(({ length }) => length > 0, 'must not be empty');
const listing = z.object({
  files: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(fileId).max(FILES_PER_LISTING)),
});

export const mediaRoutes = ({ media, limits }) =>
  Router()
    .get('/', async ({ session, query }, response) => {
      response.json(await media.list(session, checked(listing, query).files));
    })

    .get('/:id', async ({ session, params }, response) => {
      response.type('application/octet-stream').send(await media.get(session, checked(chunkId, params.id)));
    })

    .put(
      '/:id',
      express.raw({ type: () => true, limit: limits.chunkBytes }),
      async ({ session, params, body }, response) => {
        response.json(await media.put(session, checked(chunkId, params.id), checked(chunkBytes, body)));
      },
    );
