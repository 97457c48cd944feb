import { readSyncKey } from '../../../mobile-app/services/sync/index.js';
import { createPhone } from '../../../test/support/sync/phones.js';
import { startRealServer } from '../../../test/support/sync/realServer.js';
import { field, openApp, sheet, shown, tap } from '../../browser/driver.js';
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

const EMAIL = 'maya.lindqvist.landscapes@morrowleaf.test';

async function walk(page, scene, server) {
  await openApp(page, { now: '2027-03-10T09:30' });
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

  await server.database.query('DELETE FROM sessions');
  await tap(page, 'Sync now');
  await syncState(page, 'Sync paused').waitFor();
  await scene('paused');
  await page.clock.fastForward(10_000);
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
