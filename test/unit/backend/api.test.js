import { LIMITS } from '../../../backend/limits.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { newPerson, opaqueRecord, signIn } from '../../support/sync/phones.js';
import { startRealServer } from '../../support/sync/realServer.js';

let server;
beforeAll(async () => (server = await startRealServer({ proxyHops: 1, limits: { hourlyCodesPerClient: 40 } })));
afterAll(() => server?.stop());

async function call(method, path, { body, token, headers } = {}) {
  const response = await fetch(server.address + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { ...JSON.parse(await response.text()), http: response.status };
}

const askForCode = (email, client) =>
  call('POST', '/auth/code', { body: { email }, headers: client && { 'X-Forwarded-For': client } });
const tryCode = (email, code) => call('POST', '/auth/session', { body: { email, code } });
const wrongCodes = (email, count) =>
  range(count).map((index) => String((Number(server.codeFor(email)) + index + 1) % 1e8).padStart(8, '0'));

describe('codes', () => {
  beforeEach(() => server.database.query('DELETE FROM codes'));

  it('are asked for with the same answer for known and unknown addresses, whatever their case', async () => {
    const known = newPerson();
    await signIn(server, known);
    expect(await askForCode(` ${known.email.toUpperCase()}`)).toEqual(await askForCode(newPerson().email));
    expect(await tryCode(known.email, server.codeFor(known.email))).toMatchObject({ http: 201, hasKey: true });
  });

  it('are checked at most five times among 100 parallel guesses, and are then dead', async () => {
    const { email } = newPerson();
    await askForCode(email);
    const replies = await Promise.all(wrongCodes(email, 100).map((code) => tryCode(email, code)));
    expect(new Set(replies.map(({ error }) => error.code))).toEqual(new Set(['wrongCode']));
    expect(await server.database.query('SELECT tries FROM codes')).toEqual([{ tries: 5 }]);
    expect(await tryCode(email, server.codeFor(email))).toMatchObject({ http: 400 });
  });

  it('work on the fifth try, and for only one of several parallel uses', async () => {
    const [patient, hasty] = [newPerson().email, newPerson().email];
    await Promise.all([askForCode(patient), askForCode(hasty)]);
    for (const code of wrongCodes(patient, 4)) await tryCode(patient, code);
    expect(await tryCode(patient, server.codeFor(patient))).toMatchObject({ http: 201 });
    const replies = await Promise.all(range(4).map(() => tryCode(hasty, server.codeFor(hasty))));
    expect(replies.filter(({ token }) => token)).toHaveLength(1);
  });

  it('expire after ten minutes', async () => {
    const { email } = newPerson();
    await askForCode(email);
    await server.database.query("UPDATE codes SET expires_at = expires_at - interval '10 minutes'");
    expect(await tryCode(email, server.codeFor(email))).toMatchObject({ http: 400 });
  });

  it('are limited for an address, from whichever clients, for an hour', async () => {
    const { email } = newPerson();
    const replies = await Promise.all(range(8).map((index) => askForCode(email, `192.0.2.${index}`)));
    expect(replies.filter(({ http }) => http === 429)).toHaveLength(8 - LIMITS.hourlyCodesPerAddress);
    await server.database.query("UPDATE send_counts SET expires_at = expires_at - interval '1 hour'");
    expect(await askForCode(email)).toMatchObject({ http: 202 });
  });

  it('are limited for a client, however it varies its IPv6 address', async () => {
    const replies = await Promise.all(range(42).map((index) => askForCode(newPerson().email, `2001:db8::${index}`)));
    expect(replies.filter(({ http }) => http === 429)).toHaveLength(2);
    expect(await askForCode(newPerson().email, '2001:db8:0:1::1')).toMatchObject({ http: 202 });
  });
});

it('ends a session after 90 idle days, counted from its last use', async () => {
  const phone = await signIn(server);
  const idleFor = (days) =>
    server.database.query(
      `UPDATE sessions SET last_seen_at = last_seen_at - interval '${days} days' WHERE id = '${phone.session.sessionId}'`,
    );
  for (const days of [89, 89]) await idleFor(days).then(() => phone.pull(0));
  await idleFor(91);
  expect(await call('GET', '/sync/pull', phone.session)).toMatchObject({ http: 401 });
});

it.each([
  ['a body that is not JSON', 'POST', '/sync/push', '{"records"', 400, /not valid/],
  [
    'a record without its ciphertext',
    'POST',
    '/sync/push',
    { records: [opaqueRecord({ ciphertext: undefined })] },
    400,
    /records\.0\.ciphertext/,
  ],
  [
    'an id with a null character',
    'POST',
    '/sync/push',
    { records: [opaqueRecord({ id: 'a\0' })] },
    400,
    /records\.0\.id/,
  ],
  ['one id twice', 'POST', '/sync/push', { records: range(2).map(() => opaqueRecord({ id: 'a' })) }, 400, /twice/],
  ['too many records', 'POST', '/sync/push', { records: range(501).map(() => opaqueRecord()) }, 413, /at most 500/],
  ['too large a body', 'POST', '/sync/push', { padding: 'A'.repeat(LIMITS.bodyBytes) }, 413, /at most 8388608/],
  ['too large a chunk', 'PUT', '/media/file.0', 'A'.repeat(LIMITS.chunkBytes + 1), 413, /at most 1048576/],
  ['a chunk id that is not one', 'GET', '/media/file.first', undefined, 400, /chunk’s number/],
  ['a since that is not a stamp', 'GET', '/sync/pull?since=yesterday', undefined, 400, /since/],
])('refuses %s, and says why', async (_, method, path, body, http, message) => {
  const { token } = (await signIn(server)).session;
  expect(await call(method, path, { body, token })).toMatchObject({
    http,
    error: { message: expect.stringMatching(message) },
  });
});

it('frees exactly the space that a deleted file took', async () => {
  const phone = await signIn(server);
  const media = opaqueRecord({ type: 'media' });
  await phone.push([media]);
  const { usedBytes } = await phone.account();
  for (const index of [0, 1, 1]) await phone.putMedia(`${media.id}.${index}`, new Uint8Array(1000));
  expect((await phone.account()).usedBytes - usedBytes).toBe(2400);
  await phone.push([{ ...media, updatedAt: 2, deleted: true }]);
  expect(await phone.account()).toMatchObject({ usedBytes });
});

it('stores no code, token or proof, logs nothing personal, and keeps no row of a deleted account', async () => {
  const person = newPerson();
  const phone = await signIn(server, person);
  const record = opaqueRecord({ ciphertext: 'SealedWordsOfOnePerson00' });
  await phone.push([record]);
  await phone.putMedia(`${record.id}.0`, new TextEncoder().encode(record.ciphertext));
  await call('GET', `/${person.email}?token=${phone.session.token}`);
  await phone.requestCode(person.email);
  const code = server.codeFor(person.email);
  const secrets = new RegExp(`\\b${code}\\b|${phone.session.token}|${person.proof}`);
  const belongings = new RegExp([person.email, phone.session.accountId, record.id, record.ciphertext].join('|'));

  expect(await server.database.everything()).not.toMatch(secrets);
  await phone.deleteAccount(code);
  expect(await server.database.everything()).not.toMatch(belongings);

  const logs = server.logs.join('');
  expect(logs).toContain('"route":"/media/:id"');
  for (const pattern of [secrets, belongings, /127\.0\.0\.1|2001:db8/]) expect(logs).not.toMatch(pattern);
});
