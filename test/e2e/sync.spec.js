import {
  askForCode,
  enterCode,
  openSyncSetUp,
  signIn,
  syncKeyCard,
  syncState,
  turnOnSync,
  writeDownKey,
} from '../../dev/browser/syncSteps.js';
import { createSyncKey } from '../../mobile-app/services/sync/index.js';
import { nodeCipher } from '../support/nodePlatform.js';
import { startRealServer } from '../support/sync/realServer.js';
import {
  button,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openFromDrawer,
  openTab,
  option,
  sheet,
  shown,
  tap,
  test as base,
} from './support/index.js';

const EMAIL = 'maya@morrowleaf.test';
const MARKER = 'Quillwort';
const SYNC_TIMEOUT_MS = 120_000;

const test = base.extend({
  async server({ page }, runTest) {
    const server = await startRealServer({ allowedOrigins: [process.env.APP_URL] });
    await runTest(server);
    await page.close();
    await server.stop();
  },
});

const countOnServer = async (server, type) =>
  (await server.database.query(`SELECT id FROM records WHERE type = '${type}'`)).length;

const untilUpToDate = (page) => syncState(page, 'Up to date').waitFor({ timeout: SYNC_TIMEOUT_MS });

async function startAccount(page, server, phoneName = 'My phone') {
  await openSyncSetUp(page);
  await signIn(page, server, EMAIL);
  const syncKey = await writeDownKey(page);
  await turnOnSync(page, phoneName);
  await untilUpToDate(page);
  return syncKey;
}

/** Goes back through screens, each named by its title, to the tabs. */
async function leave(page, ...titles) {
  for (const name of titles) {
    await page.getByRole('heading', { name, exact: true, level: 1 }).waitFor();
    await tap(page, 'Back');
  }
}

async function syncNow(page) {
  await openFromDrawer(page, 'Settings');
  await tap(page, /Last sync/);
  await Promise.all([page.waitForResponse(/sync\/pull/), tap(page, 'Sync now')]);
  await untilUpToDate(page);
  await leave(page, 'Sync', 'Settings');
}

async function addTask(page, title) {
  await tap(page, 'Quick Add');
  await sheet(page).getByRole('textbox').fill(title);
  await tap(page, 'Save');
  await expect(sheet(page)).toBeHidden();
}

async function editTaskAndNote(page, words) {
  await openTab(page, 'Planner');
  await tap(page, /^Order tiles/);
  await field(page, 'Title').fill(`Order tiles, ${words}`);
  await field(page, 'Notes').fill(`Ask about ${words}`);
  await tap(page, 'Save');
  await openTab(page, 'Notes');
  await tap(page, 'Seeds');
  await field(page, 'Note text').fill(words);
  await tap(page, 'Back');
  await expect(shown(page, words)).toBeVisible();
}

test('two phones with data of their own edit one note and one task offline, and end up with everything', async ({
  page: first,
  browser,
  server,
}) => {
  test.slow();
  const second = await browser.newPage();
  const phones = [first, second];
  const traffic = [];
  for (const page of phones) page.on('request', (request) => traffic.push(request.url(), request.postData()));

  await openApp(first, { sample: 'week', only: 'journal', now: '2027-03-10T09:30' });
  await addTask(first, 'Order tiles');
  const syncKey = await startAccount(first, server, `${MARKER} one`);
  await openApp(second, { now: '2027-03-10T11:30' });
  await openTab(second, 'Notes');
  await tap(second, 'New note');
  await field(second, 'Title').fill('Seeds');
  await field(second, 'Note text').fill('Peas');
  await tap(second, 'Back');
  await openSyncSetUp(second);
  await signIn(second, server, EMAIL);
  await field(second, 'Sync key').fill(syncKey.toLowerCase());
  await turnOnSync(second, `${MARKER} two`);
  await untilUpToDate(second);
  await expect(shown(second, `${MARKER} one`)).toBeVisible();
  for (const page of phones) await leave(page, 'Sync', 'Settings');
  await syncNow(first);

  for (const page of phones) await page.route(`${server.address}/**`, (route) => route.abort('internetdisconnected'));
  await editTaskAndNote(first, `${MARKER} earlier`);
  await editTaskAndNote(second, `${MARKER} later`);
  await openFromDrawer(first, 'Settings');
  await expect(button(first, /^Sync paused The server can’t be reached.* changes waiting/)).toBeVisible();
  await leave(first, 'Settings');
  for (const page of phones) await page.unrouteAll();
  for (const page of [first, second, first]) await syncNow(page);

  for (const page of phones) {
    await expect(shown(page, `${MARKER} later`)).toBeVisible();
    await openTab(page, 'Planner');
    await expect(button(page, /^Order tiles/)).toHaveText([new RegExp(`${MARKER} later`)]);
    await openTab(page, 'Journal');
    await option(page, 'Photos').click();
    await expect(
      button(page, /^Photo from/)
        .first()
        .locator('img'),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await openFromDrawer(page, 'Settings');
    await tap(page, /^Edits to review 2 edits/);
    await expect(shown(page, `Order tiles, ${MARKER} earlier`)).toBeVisible();
    await tap(page, 'Compare versions');
    await expect(shown(page, /earlier/).first()).toBeVisible();
  }

  expect([await countOnServer(server, 'item'), traffic.length > 50]).toEqual([2, true]);
  for (const seen of [traffic.join(), server.logs.join(), await server.database.everything()]) {
    expect(
      [MARKER, 'Order tiles', 'Eight miles', syncKey.replace(/\s/g, '')].filter((words) => seen.includes(words)),
    ).toEqual([]);
  }
  await second.close();
});

test('changes go by themselves unless sync is off, and a 401 asks for sign-in and loses nothing', async ({
  page,
  server,
}) => {
  await openApp(page);
  const syncKey = await startAccount(page, server, MARKER);
  await leave(page, 'Sync', 'Settings');
  await addTask(page, 'Order tiles');
  await expect.poll(() => countOnServer(server, 'item')).toBe(1);

  const toggleSync = () => page.getByRole('switch', { name: 'Sync this phone' }).click();
  await openFromDrawer(page, 'Settings');
  await toggleSync();
  await leave(page, 'Settings');
  await addTask(page, 'Order grout');
  await openFromDrawer(page, 'Settings');
  await tap(page, /^Sync is off.* 1 change waiting/);
  await expect(syncState(page, 'Sync is off')).toBeVisible();

  await server.database.query('DELETE FROM sessions');
  await toggleSync();
  await tap(page, 'Sign in again');
  await signIn(page, server, EMAIL);
  await expect(syncState(page, 'Up to date')).toBeVisible();
  expect(await countOnServer(server, 'item')).toBe(2);

  await Promise.all([page.waitForRequest(/sync\/pull/), page.evaluate(() => window.standIns.appState.set('active'))]);
  await tap(page, 'Show sync key');
  await expect(syncKeyCard(page)).toHaveText(syncKey);
  await expectNothingInTheClear(page, [MARKER, EMAIL]);
});

test('erasing a phone ends its session, and the welcome screen leads back to its account', async ({ page, server }) => {
  await openApp(page);
  await addTask(page, 'Order tiles');
  const syncKey = await startAccount(page, server);
  await leave(page, 'Sync');
  await tap(page, 'Erase everything');
  await field(page, 'Type “erase” to confirm').fill('erase');
  await tap(page, 'Erase for good');
  await expect.poll(() => server.database.query('SELECT id FROM sessions')).toEqual([]);

  await tap(page, 'Sign in to sync');
  await tap(page, 'Not now');
  await signIn(page, server, EMAIL);
  await field(page, 'Sync key').fill(syncKey);
  await turnOnSync(page, 'My phone');
  await untilUpToDate(page);
  await leave(page, 'Sync');
  await expect(button(page, /^Order tiles/)).toBeVisible();
});

test('typos are caught, a lost key starts again, and a different account asks before it uploads', async ({
  page,
  server,
}) => {
  await openApp(page);
  await addTask(page, 'Order tiles');
  await startAccount(page, server);
  async function signOut() {
    await tap(page, 'Sign out');
    await tap(sheet(page), 'Sign out');
  }
  async function moveToNewAccount() {
    await writeDownKey(page);
    await turnOnSync(page, 'My phone');
    await expect(shown(page, 'Upload to a different account?')).toBeVisible();
    expect(await countOnServer(server, 'item')).toBe(1);
    await tap(page, 'Upload and merge');
    await expect.poll(() => countOnServer(server, 'item')).toBe(2);
  }

  await signOut();
  await field(page, 'Server address').fill('http://sync.morrowleaf.test');
  await field(page, 'Server address').blur();
  await expect(shown(page, 'The address must use https://.')).toBeVisible();
  await askForCode(page, server, 'teo@morrowleaf.test');
  await tap(page, 'Back');
  await expect(field(page, 'Email')).toHaveValue('teo@morrowleaf.test');
  await askForCode(page, server, 'theo@morrowleaf.test');
  await enterCode(page, server.codeFor(EMAIL));
  await expect(shown(page, /^That code is wrong/)).toBeVisible();
  await enterCode(page, server.codeFor('theo@morrowleaf.test'));
  await moveToNewAccount();

  await signOut();
  await signIn(page, server, EMAIL);
  await field(page, 'Sync key').fill('7'.repeat(32));
  await field(page, 'Sync key').blur();
  await expect(shown(page, /a typo/)).toBeVisible();
  await field(page, 'Sync key').fill(createSyncKey(nodeCipher));
  await tap(page, 'Turn on sync');
  await tap(page, 'Upload and merge');
  await expect(shown(page, /not this account’s/)).toBeVisible();
  await tap(page, 'I’ve lost my sync key');
  await tap(sheet(page), 'Send me a code');
  await field(page, 'Code').waitFor();
  await enterCode(page, server.codeFor(EMAIL));
  await tap(page, 'Delete for good');
  await expect(sheet(page)).toBeHidden();
  await signIn(page, server, EMAIL);
  await moveToNewAccount();
});
