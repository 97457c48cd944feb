// The real sync server on loopback, with a sender that prints each code. `npm run dev` starts it.
import { randomBytes } from 'node:crypto';

import pino from 'pino';

import { serveUntilStopped } from '../../backend/server.js';

const [port, appPort] = process.argv.slice(2).map(Number);

await serveUntilStopped({
  databaseUrl: process.env.DATABASE_URL,
  host: '127.0.0.1',
  port,
  codeSecret: randomBytes(32),
  sender: { send: async ({ to, code }) => console.log(`The code for ${to} is ${code}`) },
  allowedOrigins: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  logger: pino({ level: 'warn' }),
});
