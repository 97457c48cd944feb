import { inBatches, range } from '../../../mobile-app/utils/collections.js';
import { pause } from '../../../mobile-app/utils/pause.js';
import { startMailbox } from '../../support/sync/mailbox.js';
import { newPerson, opaqueRecord, signIn } from '../../support/sync/phones.js';
import { createScratchDatabase } from '../../support/sync/postgres.js';
import { spawnServer } from '../../support/sync/realServer.js';

let database;
let mailbox;
let servers = [];

const spawnOne = (settings) => spawnServer({ DATABASE_URL: database.url, SMTP_URL: mailbox.url, ...settings });
const signInByMail = (person) => signIn({ ...servers[0], codeFor: mailbox.codeFor }, person);

beforeAll(async () => {
  database = await createScratchDatabase();
  mailbox = await startMailbox();
  servers = await Promise.all(range(3).map(() => spawnOne()));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([mailbox?.stop(), database?.drop()]);
});

it('three processes start at once on an empty database, and migrate it once', async () => {
  for (const { address } of servers) expect(await (await fetch(`${address}/health`)).text()).toBe('{"status":"ok"}');
  expect(await database.query('SELECT name FROM migrations')).toEqual([{ name: '001-first-tables' }]);
});

it('names each setting that is missing or unusable, and stops', async () => {
  const server = await spawnOne({
    DATABASE_URL: '',
    SMTP_URL: '',
    PORT: 'any',
    CODE_SECRET: 'short',
    ALLOWED_EMAILS: 'morrowleaf.test',
    ACCOUNT_GB: '0',
  });
  expect(await server.exitCode).toBe(1);
  expect(server.output).toEqual([
    'DATABASE_URL is not set.',
    'PORT must be a port number.',
    'SMTP_URL is not set.',
    'CODE_SECRET must be at least 32 characters long.',
    'ALLOWED_EMAILS must list email addresses or @domains.',
    'ACCOUNT_GB must be more than 0.',
  ]);
});

it('lets only the listed addresses and domains make an account, and keeps the accounts that it has', async () => {
  const earlier = newPerson();
  await signInByMail(earlier);
  const server = await spawnOne({ ALLOWED_EMAILS: 'Maya@morrowleaf.test, @family.test', ACCOUNT_GB: '20' });
  servers.push(server);
  const attempt = (email) => signIn({ ...server, codeFor: mailbox.codeFor }, { ...earlier, email });

  for (const email of ['maya@morrowleaf.test', 'theo@family.test', earlier.email]) {
    expect(await (await attempt(email)).account()).toMatchObject({ maxBytes: 20e9 });
  }
  for (const email of ['stranger.maya@morrowleaf.test', 'stranger@notfamily.test', 'stranger@sub.family.test']) {
    await expect(attempt(email)).rejects.toMatchObject({ reason: 'notInvited' });
  }
  expect(await database.query("SELECT id FROM accounts WHERE email LIKE 'stranger%'")).toEqual([]);
  await servers.pop().stop();
});

it('mails a code through SMTP, which any process then takes', async () => {
  const { email } = newPerson();
  await servers[1].connect({}).requestCode(email);
  expect(mailbox.messageFor(email)).toContain('From: Morrowleaf <codes@morrowleaf.test>');
  expect(await servers[2].connect({}).signIn(email, mailbox.codeFor(email))).toHaveProperty('token');
});

it('says so when the mail is refused, without logging whose it was', async () => {
  await expect(servers[0].connect({}).requestCode('someone@nowhere.test')).rejects.toMatchObject({
    reason: 'codeNotSent',
  });
  while (!servers[0].output.join().includes('codeNotSent')) await pause(10);
  expect(servers[0].output.join()).not.toContain('someone');
});

it('a reader misses none of 10,000 records from 8 writers on 3 processes', async () => {
  const { session } = await signInByMail();
  const through = (index) => servers[index % servers.length].connect(session);
  let isWriting = true;

  async function write(writer) {
    const records = range(1250).map(() => opaqueRecord());
    for (const batch of inBatches(records, 10 + 5 * writer)) await through(writer).push(batch);
  }

  async function read() {
    const ids = [];
    for (let since = 0, isLast = false, turn = 0; !isLast; turn += 1) {
      const wasWriting = isWriting;
      const page = await through(turn).pull(since);
      ids.push(...page.records.map(({ id }) => id));
      [since, isLast] = [page.cursor, !wasWriting && !page.hasMore];
    }
    return ids;
  }

  const [ids] = await Promise.all([read(), Promise.all(range(8).map(write)).finally(() => (isWriting = false))]);
  expect([ids.length, new Set(ids).size]).toEqual([10_000, 10_000]);
});

it('finishes the request under way when it is told to stop', async () => {
  const server = await spawnOne();
  const { session } = await signInByMail();
  const waitsForLock = async () =>
    (
      await database.query(
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      )
    ).length > 0;

  const [pushing, stopping] = await database.whileLocked('accounts', async () => {
    const request = server.connect(session).push([opaqueRecord()]);
    while (!(await waitsForLock())) await pause(10);
    const exit = server.stop();
    while (!server.output.join().includes('"stopping"')) await pause(10);
    return [request, exit];
  });
  expect((await pushing).results).toMatchObject([{ status: 'accepted' }]);
  expect(await stopping).toBe(0);
});
