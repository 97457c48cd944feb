import { once } from 'node:events';
import { createServer } from 'node:http';

import { jest } from '@jest/globals';

import { syncServer } from '../../../mobile-app/services/device/syncServer.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';

let server;

async function connectTo(answer) {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return syncServer.connect({ address: `http://127.0.0.1:${server.address().port}`, token: 'token' });
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

it.each([
  ['a Wi-Fi sign-in page', 200, '<html>Welcome</html>', 'notAServer'],
  ['JSON of another shape', 200, '{"records":"none"}', 'notAServer'],
  ['some other site', 404, 'Not found', 'notAServer'],
  ['a proxy’s error', 502, 'Bad gateway', 'serverFault'],
  ['a 401', 401, '', 'signedOut'],
])('%s is told apart', async (_, status, body, reason) => {
  const connection = await connectTo((request, response) => response.writeHead(status).end(body));
  await expect(connection.pull(0)).rejects.toMatchObject({ reason });
});

it('a dropped connection is worth a retry', async () => {
  const connection = await connectTo((request) => request.destroy());
  await expect(connection.pull(0)).rejects.toMatchObject({ reason: 'unreachable', isPassing: true });
});

it('a reply that stalls halfway is given up after 15 s', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const passTime = () => timers.mock.calls.find(([, delay]) => delay === 15_000)[0]();
  const connection = await connectTo((request, response) => response.write('{"records":[', passTime));
  await expect(connection.pull(0)).rejects.toMatchObject({ reason: 'slow' });
});

it('a cancelled call is no failure', async () => {
  const controller = new AbortController();
  const connection = await connectTo(() => controller.abort());
  await expect(connection.pull(0, { signal: controller.signal })).rejects.toBeInstanceOf(Cancelled);
});
