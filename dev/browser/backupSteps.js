// Steps that the backup tests and the backup tour share.
import { readFile } from 'node:fs/promises';

import { PASSPHRASE } from '../../test/support/backups.js';
import { button, chooseFiles, field, tap } from './driver.js';

export const damageTags = (page) =>
  page.evaluate(() =>
    window.standIns.database.run("UPDATE records SET head = 'AAAAAAAA' || substr(head, 9) WHERE type = 'tag'", []),
  );

export async function damageFile(page) {
  await page.evaluate(() =>
    window.standIns.database.exec("PRAGMA writable_schema = ON; UPDATE sqlite_master SET sql = 'CREATE TABLE ('"),
  );
  await page.reload();
  await button(page, 'Remove it and restore').waitFor();
}

export async function loseKey(page) {
  await page.evaluate(() => window.standIns.keyStore.health.set('wiped'));
  await page.reload();
  await button(page, 'Start fresh').waitFor();
}

export async function typeNewPassphrase(page, again = PASSPHRASE) {
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Passphrase again').fill(again);
}

/** From the Back up screen. It gives the saved file, as a file chooser takes it. */
export async function createBackup(page) {
  await typeNewPassphrase(page);
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 0 }), tap(page, 'Create backup')]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}

export const chooseBackup = (page, file) =>
  chooseFiles(page, () => tap(page, /^Choose (a backup|another) file$/), file);

export async function unlockBackup(page, passphrase = PASSPHRASE) {
  await field(page, 'Passphrase').fill(passphrase);
  await tap(page, 'Unlock backup');
}
