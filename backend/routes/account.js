import { Router } from 'express';
import { z } from 'zod';

import { requireKey } from '../middleware/sessions.js';
import { checked } from '../refusals.js';
import { ciphertext, code, smallBody } from './schemas.js';

const keyProof = z.object({ proof: z.string().regex(/^[0-9a-f]{64}$/), label: ciphertext.default('') });
const deletion = z.object({ code });
const sessionId = z.object({ id: z.guid() });

export const accountRoutes = ({ codes, accounts }) =>
  Router()
    .use(smallBody)

    .get('/', requireKey, async ({ session }, response) => {
      response.json(await accounts.describe(session.account));
    })

    .put('/key', async ({ session, body }, response) => {
      await accounts.proveKey(session, checked(keyProof, body));
      response.sendStatus(204);
    })

    .delete('/sessions/current', async ({ session }, response) => {
      await accounts.signOut(session.account, session.id);
      response.sendStatus(204);
    })

    .delete('/sessions/:id', requireKey, async ({ session, params }, response) => {
      await accounts.signOut(session.account, checked(sessionId, params).id);
      response.sendStatus(204);
    })

    // No key is needed, so that someone who has lost theirs can start again.
    .delete('/', async ({ session: { account }, body }, response) => {
      await codes.redeem(account.email, checked(deletion, body).code);
      await accounts.remove(account);
      response.sendStatus(204);
    });
