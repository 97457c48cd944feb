import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import pino from 'pino';

import { LIMITS } from '../../../backend/limits.js';
import { startServer } from '../../../backend/server.js';
import { syncServer } from '../../../mobile-app/services/device/syncServer.js';
import { createScratchDatabase } from './postgres.js';

const ENTRY = fileURLToPath(new URL('../../../backend/index.js', import.meta.url));
const CODE_SECRET = 'a secret that only these tests use';
const DUMPED_TABLES = ['accounts', 'sessions', 'records', 'stamps', 'chunks'];

/** The real server in this process, on a free loopback port and a database of its own. */
export async function startRealServer({ limits, ...options } = {}) {
  const database = await createScratchDatabase();
  const codes = new Map();
  const logs = [];
  let dumps = 0;
  const { port, stop } = await startServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    codeSecret: CODE_SECRET,
    sender: { send: async ({ to, code }) => void codes.set(to, code) },
    logger: pino({}, { write: (line) => logs.push(line) }),
    // Every test is the same client.
    limits: { ...LIMITS, hourlyCodesPerClient: Infinity, ...limits },
    ...options,
  });
  const address = `http://127.0.0.1:${port}`;

  return {
    address,
    database,
    logs,
    connect: (session) => syncServer.connect({ ...session, address }),
    codeFor: (email) => codes.get(email),

    /** @returns {Promise<() => Promise>} Puts the database back as it is now. */
    async dump() {
      const schema = `dump${(dumps += 1)}`;
      const forEachTable = (statement) => DUMPED_TABLES.map(statement).join(';');
      await database.query(
        `CREATE SCHEMA ${schema}; ${forEachTable((table) => `CREATE TABLE ${schema}.${table} AS TABLE ${table}`)}`,
      );
      return () =>
        database.query(
          `DELETE FROM accounts; ${forEachTable((table) => `INSERT INTO ${table} TABLE ${schema}.${table}`)}`,
        );
    },

    async stop() {
      await stop();
      await database.drop();
    },
  };
}

/** `npm start -w backend` as a process of its own. `address` is null if it stopped before it listened. */
export async function spawnServer(settings) {
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    MAIL_FROM: 'Morrowleaf <codes@morrowleaf.test>',
    CODE_SECRET,
    ...settings,
  };
  const child = spawn(process.execPath, [ENTRY], { env });
  const output = [];
  const exitCode = once(child, 'close').then(([code]) => code);
  const address = await new Promise((resolve) => {
    exitCode.then(() => resolve(null));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        if (line.includes('"listening"')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
      });
    }
  });

  return {
    address,
    output,
    exitCode,
    connect: (session) => syncServer.connect({ ...session, address }),
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
