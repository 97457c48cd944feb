import { fork } from 'node:child_process';

import { projectPath, runExpo } from './expo.js';

const APP_PORT = process.env.APP_PORT ?? '8081';
const SYNC_PORT = process.env.SYNC_PORT ?? '8090';

// Leaving through "exit" also stops the child processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

if (process.env.DATABASE_URL) {
  const server = fork(projectPath('dev/scripts/syncServer.js'), [SYNC_PORT, APP_PORT]);
  process.once('exit', () => server.kill());
  process.env.EXPO_PUBLIC_SYNC_SERVER = `http://127.0.0.1:${SYNC_PORT}`;
  console.log(`Starting the sync server at ${process.env.EXPO_PUBLIC_SYNC_SERVER}. Sign-in codes are printed here.`);
}

await runExpo('dev', ['start', '--localhost', '--port', APP_PORT]);
