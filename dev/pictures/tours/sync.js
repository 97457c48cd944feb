import { bodyFields } from '../../../mobile-app/features/journal/model/index.js';
import { readSyncKey } from '../../../mobile-app/services/sync/index.js';
import { docFromText } from '../../../mobile-app/utils/richText/index.js';
import { createPhone, syncAll } from '../../../test/support/sync/phones.js';
import { startRealServer } from '../../../test/support/sync/realServer.js';
import { button, field, openApp, sheet, shown, tap } from '../../browser/driver.js';
import {
  askForCode,
  enterCode,
  openSyncSetUp,
  signIn,
  syncKeyCard,
  syncState,
  turnOnSync,
  writeDownKey,
} from '../../browser/syncSteps.js';

const HOUR_MS = 60 * 60 * 1000;
const EMAIL = 'maya.lindqvist.landscapes@morrowleaf.test';

const letMessagesPass = (page) => page.clock.fastForward(10_000);

const text = (...lines) => ({ body: docFromText(lines.join('\n')) });
const entryText = (...lines) => bodyFields(text(...lines).body);

/** The later edit of each pair wins, and null deletes the record. */
const CLASHES = [
  ['tag', { name: 'allotment' }, { name: 'community garden' }, null],
  ['note', { title: 'Seeds to order', ...text('Peas') }, text('Peas', 'Chard'), text('Peas', 'Kale')],
  [
    'entry',
    { day: '2027-03-09', time: '20:00', ...entryText('Rain all day') },
    {
      ...entryText(
        'Rain all day',
        'Juniper refused the long loop, so we sat under the bridge and watched a heron instead.',
      ),
      mood: 5,
    },
    entryText('Rain all day', 'Soup, then bed.'),
  ],
  [
    'item',
    { title: 'Ask the nursery whether the bare-root pears can come before the end of winter' },
    { due: '2027-03-12T10:00', priority: 1 },
    { due: '2027-03-11T16:00' },
  ],
];

async function makeConflicts(first, second) {
  second.clock.advance(HOUR_MS);
  for (const [type, fields, earlier, later] of CLASHES) {
    const { id } = await first.vault.save(type, fields);
    await syncAll(first, second);
    first.clock.advance(1000);
    await first.vault.update(type, id, earlier);
    await (later ? second.vault.update(type, id, later) : second.vault.remove(type, id));
  }
  await syncAll(first, second);
}

async function reviewConflicts(page, scene) {
  await tap(page, 'Sync now');
  await tap(page, /^Edits to review 4 edits/);
  await button(page, 'Keep both').first().waitFor();
  await letMessagesPass(page);
  await scene('conflicts');
  for (const title of [/^Ask the nursery/, 'Rain all day']) {
    await tap(page.getByRole('group', { name: title }), 'Keep both');
    await page.getByRole('group', { name: title }).waitFor({ state: 'detached' });
  }
  await letMessagesPass(page);
  await scene('conflicts-more');
  for (const name of ['Discard copy', 'Compare versions', 'Discard']) await tap(page, name);
  await shown(page, 'Nothing to review').waitFor();
  await letMessagesPass(page);
  await scene('conflicts-empty');
  await tap(page, 'Back');
}

async function dismiss(page) {
  await tap(sheet(page), 'Close');
  await sheet(page).waitFor({ state: 'detached' });
}

async function askAboutPhones(page, scene) {
  const questions = { rename: 'Rename this phone', 'sign-out-other': /^Sign out The old/, 'sign-out': 'Sign out' };
  for (const [name, control] of Object.entries(questions)) {
    await tap(page, control);
    await scene(name);
    await dismiss(page);
  }
}

async function walk(page, scene, server) {
  await openApp(page, { sample: 'week', only: 'planner', now: '2027-03-10T09:30' });
  await openSyncSetUp(page);
  await scene('sign-in');
  await askForCode(page, server, EMAIL);
  await scene('code');
  await enterCode(page, server.codeFor(EMAIL));
  await syncKeyCard(page).waitFor();
  await scene('new-key');
  const { syncKey } = readSyncKey(await writeDownKey(page));
  await turnOnSync(page, 'Maya’s phone');
  await syncState(page, 'Up to date').waitFor();

  const tablet = await createPhone(server);
  await tablet.join({ email: EMAIL, syncKey }, 'The old phone that lives in the studio drawer');
  await tap(page, 'Sync now');
  await shown(page, /^The old phone/).waitFor();
  await scene('overview');
  await tap(page, 'Show sync key');
  await syncKeyCard(page).waitFor();
  await scene('key');
  await tap(page, 'Done');
  await askAboutPhones(page, scene);

  await makeConflicts(tablet, await (await createPhone(server)).join({ email: EMAIL, syncKey }, 'Work phone'));
  await reviewConflicts(page, scene);

  await server.database.query('DELETE FROM sessions');
  await tap(page, 'Sync now');
  await syncState(page, 'Sync paused').waitFor();
  await scene('paused');
  await tap(page, 'Back');
  await shown(page, 'Sync paused').scrollIntoViewIfNeeded();
  await scene('settings');

  await tablet.join({ email: 'theo@morrowleaf.test', syncKey });
  await tap(page, /^Sync paused/);
  await tap(page, 'Sign in again');
  await signIn(page, server, 'theo@morrowleaf.test');
  await field(page, 'Sync key').fill('7K2M 9QXA 4TRE W8BD 3HNP 6VZC 5JGF 1YS0');
  await field(page, 'Sync key').blur();
  await shown(page, /a typo/).waitFor();
  await scene('enter-key');
  await field(page, 'Sync key').fill(syncKey);
  await tap(page, 'Turn on sync');
  await button(page, 'Upload and merge').waitFor();
  await scene('another-account');
  await dismiss(page);
  await tap(page, 'I’ve lost my sync key');
  await scene('lost-key');
  await tap(sheet(page), 'Send me a code');
  await field(page, 'Code').waitFor();
  await scene('delete');
}

export default async function tour(page, scene) {
  const server = await startRealServer({ allowedOrigins: [process.env.APP_URL] });
  await walk(page, scene, server).finally(server.stop);
}
