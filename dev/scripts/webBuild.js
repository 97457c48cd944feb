import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { projectPath, runExpo } from './expo.js';

/**
 * Serves a production build of the browser app on loopback, on a free port by default, and names it in APP_URL.
 * If APP_URL is already set, say to a running `npm run dev`, that one is used.
 * @returns {Promise<() => void>} Stops serving.
 */
export default async function serveWebBuild({ port = 0 } = {}) {
  if (process.env.APP_URL) return () => {};
  const folder = projectPath('dev/dist');
  console.log('Building the app for the browser. The first time takes a few minutes.');
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', folder]);
  const server = createServer(sirv(folder, { etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close().closeAllConnections();
}
