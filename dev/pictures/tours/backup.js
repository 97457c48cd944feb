import {
  chooseBackup,
  createBackup,
  damageTags,
  loseKey,
  typeNewPassphrase,
  unlockBackup,
} from '../../browser/backupSteps.js';
import { button, field, openApp, openFromDrawer, sheet, shown, tap } from '../../browser/driver.js';

const MINUTE_MS = 60_000;

const untilIdle = (page) => sheet(page).waitFor({ state: 'detached' });

async function backUp(page, scene) {
  await tap(page, /^Back up now/);
  await scene('export');
  await typeNewPassphrase(page, 'juniper by the way');
  await field(page, 'Passphrase again').blur();
  await shown(page, /don’t match/).waitFor();
  await scene('export-mismatch');
  const file = await createBackup(page);
  await untilIdle(page);
  await scene('saved');
  await tap(page, 'Done');
  return file;
}

async function leaveUnsaved(page, scene) {
  await page.evaluate(() => {
    window.standIns.files.save = () => new Promise((resolve) => (window.chooseNoFolder = resolve));
  });
  await tap(page, /^Back up now/);
  await typeNewPassphrase(page);
  await tap(page, 'Create backup');
  await shown(page, 'Saving it where you choose').waitFor({ timeout: 0 });
  await scene('working');
  await page.evaluate(() => window.chooseNoFolder(null));
  await untilIdle(page);
  await scene('unsaved');
  await tap(page, 'Back');
}

async function letAMonthPass(page) {
  await openFromDrawer(page, 'Tags');
  await button(page, /^[a-z]+$/)
    .first()
    .click();
  await tap(page, 'More');
  await tap(page, 'Delete');
  await shown(page, 'Undo').waitFor();
  await page.clock.setSystemTime('2027-04-19T09:30');
  await page.clock.fastForward(MINUTE_MS);
  await button(page, 'Back up').waitFor();
  await page.clock.fastForward(MINUTE_MS);
  await tap(page, 'Back');
}

async function restore(page, scene, file) {
  await tap(page, 'Restore from a backup');
  await scene('import');
  await chooseBackup(page, { ...file, name: 'The backup that Maya made the night before Kyoto.morrowleaf' });
  await unlockBackup(page, 'juniper by the way');
  await shown(page, /isn’t this backup’s passphrase/).waitFor();
  await untilIdle(page);
  await scene('unlock');
  await unlockBackup(page);
  await button(page, 'Restore backup').waitFor();
  await untilIdle(page);
  await scene('review');
  await tap(page, 'Restore backup');
  await button(page, 'Done').waitFor({ timeout: 0 });
  await untilIdle(page);
  await scene('restored');
  await tap(page, 'Done');
}

async function findDamage(page, scene) {
  await tap(page, /^Storage/);
  await shown(page, 'Voice memos').waitFor();
  await scene('storage');
  await damageTags(page);
  await tap(page, /^Check for damage/);
  await button(page, 'Discard').waitFor();
  await untilIdle(page);
  await scene('damage');
  await tap(page, 'Discard');
  await scene('discard');
}

async function recoverFromLostKey(page, scene, file) {
  await loseKey(page);
  await scene('lost-key');
  await tap(page, 'Start fresh');
  await scene('lost-key-fresh');
  await tap(page, 'Cancel');
  await tap(page, 'Restore from a backup');
  await scene('lost-key-restore');
  await chooseBackup(page, file);
  await unlockBackup(page);
  await tap(page, 'Restore backup');
  await scene('lost-key-replace');
  await tap(page, 'Restore and replace');
  await button(page, 'Not now').waitFor({ timeout: 0 });
  await scene('lost-key-restored');
}

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', now: '2027-03-10T09:30' });
  await openFromDrawer(page, 'Settings');
  const file = await backUp(page, scene);
  await leaveUnsaved(page, scene);
  await tap(page, 'Back');

  await letAMonthPass(page);
  await openFromDrawer(page, 'Settings');
  await shown(page, /^If this phone were lost/).scrollIntoViewIfNeeded();
  await scene('settings');
  await restore(page, scene, file);
  await findDamage(page, scene);
  await recoverFromLostKey(page, scene, file);
}
