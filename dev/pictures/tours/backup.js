import { chooseBackup, createBackup, typeNewPassphrase, unlockBackup } from '../../browser/backupSteps.js';
import { button, field, openApp, openFromDrawer, sheet, shown, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', now: '2027-03-10T09:30' });
  await openFromDrawer(page, 'Settings');
  await tap(page, /^Back up now/);
  await scene('export');
  await typeNewPassphrase(page, 'juniper by the way');
  await field(page, 'Passphrase again').blur();
  await shown(page, /don’t match/).waitFor();
  await scene('export-mismatch');
  const file = await createBackup(page);
  await sheet(page).waitFor({ state: 'detached' });
  await scene('saved');
  await tap(page, 'Done');

  await tap(page, 'Back');
  await openFromDrawer(page, 'Tags');
  await button(page, /^[a-z]+$/)
    .first()
    .click();
  await tap(page, 'Delete');
  await shown(page, 'Undo').waitFor();
  await page.clock.fastForward(20 * 24 * 60 * 60 * 1000);
  await page.clock.fastForward(20 * 24 * 60 * 60 * 1000);
  await tap(page, 'Back');
  await openFromDrawer(page, 'Settings');
  await shown(page, 'It’s been a month without a backup.').scrollIntoViewIfNeeded();
  await scene('settings');

  await tap(page, 'Restore from a backup');
  await scene('import');
  await chooseBackup(page, { ...file, name: 'The backup that Maya made the night before Kyoto.morrowleaf' });
  await unlockBackup(page, 'juniper by the way');
  await shown(page, /isn’t this backup’s passphrase/).waitFor();
  await sheet(page).waitFor({ state: 'detached' });
  await scene('unlock');
  await unlockBackup(page);
  await button(page, 'Restore backup').waitFor();
  await sheet(page).waitFor({ state: 'detached' });
  await scene('review');
}
