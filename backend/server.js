import { once } from 'node:events';

import pino from 'pino';

import { createApi } from './api.js';
import { openDatabase } from './database/index.js';
import { LIMITS } from './limits.js';
import { describeFailure } from './middleware/logging.js';
import { createAccounts } from './services/accounts.js';
import { createCodes } from './services/codes.js';
import { createMedia } from './services/media.js';
import { createRecords } from './services/records.js';

const TIDY_EVERY_MS = 60 * 60 * 1000;
const LAST_REQUESTS_MS = 15_000;
// Longer than a proxy or a phone keeps an idle connection, so that neither sends on one that is closing.
const KEEP_ALIVE_MS = 75_000;

/**
 * Migrates the database and listens.
 * @param {object} options The settings, and:
 * @param {import('./services/codes.js').CodeSender} options.sender
 * @param {string[]} [options.allowedOrigins] Browser origins that may call. Phones need none.
 * @returns {Promise<{ port: number, stop: () => Promise }>}
 */
export async function startServer({
  databaseUrl,
  host,
  port,
  codeSecret,
  sender,
  allowedEmails,
  limits = LIMITS,
  logger = pino(),
  ...options
}) {
  const database = await openDatabase(databaseUrl);
  const services = {
    codes: createCodes({ database, limits, codeSecret, sender }),
    accounts: createAccounts({ database, limits, allowedEmails }),
    records: createRecords({ database, limits }),
    media: createMedia({ database, limits }),
  };

  const server = createApi({ ...options, ...services, database, limits, logger }).listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, 'listening').catch(async (error) => {
    await database.sequelize.close();
    throw error;
  });
  logger.info({ port: server.address().port, signUp: allowedEmails ? 'ALLOWED_EMAILS' : 'anyone' }, 'listening');

  const tidy = () =>
    Promise.all([services.codes.removeExpired(), services.accounts.removeIdleSessions()]).catch((error) =>
      logger.error({ failure: describeFailure(error) }, 'could not remove expired rows'),
    );
  const tidying = setInterval(tidy, TIDY_EVERY_MS);

  return {
    port: server.address().port,
    async stop() {
      logger.info('stopping');
      clearInterval(tidying);
      // Otherwise a connection that is busy now would be kept alive after its reply.
      server.keepAliveTimeout = 1;
      const deadline = setTimeout(() => server.closeAllConnections(), LAST_REQUESTS_MS);
      await once(server.close(), 'close');
      clearTimeout(deadline);
      await database.sequelize.close();
      logger.info('stopped');
    },
  };
}

/** Runs the server as this process's work: a signal lets the requests under way finish. */
export async function serveUntilStopped(options) {
  try {
    const { stop } = await startServer(options);
    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    await stop();
  } catch (error) {
    console.error(`The sync server stopped: ${error.message || error.name}`);
    process.exitCode = 1;
  }
}
