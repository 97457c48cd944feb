import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { answerFailure } from './middleware/failures.js';
import { logRequests } from './middleware/logging.js';
import { requireKey, requireKnownStamp, requireSession } from './middleware/sessions.js';
import { Refusal } from './refusals.js';
import { accountRoutes } from './routes/account.js';
import { mediaRoutes } from './routes/media.js';
import { signInRoutes } from './routes/signIn.js';
import { syncRoutes } from './routes/sync.js';

const PREFLIGHT_SECONDS = 600;

function neverCached(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApi({ database, logger, proxyHops = 0, allowedOrigins = [], ...services }) {
  const signedIn = requireSession(services.accounts);
  const mayHaveData = [signedIn, requireKey, requireKnownStamp(services.records)];

  async function reportHealth(request, response) {
    await database.sequelize.authenticate().catch((cause) => {
      throw new Refusal('unavailable', { cause });
    });
    response.json({ status: 'ok' });
  }

  return express()
    .set('trust proxy', proxyHops)
    .set('etag', false)
    .use(logRequests(logger), helmet(), cors({ origin: allowedOrigins, maxAge: PREFLIGHT_SECONDS }), neverCached)
    .get('/health', reportHealth)
    .use('/auth', signInRoutes(services))
    .use('/account', signedIn, accountRoutes(services))
    .use('/sync', mayHaveData, syncRoutes(services))
    .use('/media', mayHaveData, mediaRoutes(services))
    .use((request, response, next) => next(new Refusal('notFound')))
    .use(answerFailure);
}
