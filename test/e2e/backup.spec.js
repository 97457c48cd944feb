import {
  chooseBackup,
  createBackup,
  damageTags,
  loseKey,
  typeNewPassphrase,
  unlockBackup,
} from '../../dev/browser/backupSteps.js';
import { PASSPHRASE, restore } from '../support/backups.js';
import { createTestVault } from '../support/testVault.js';
import { contentsOf } from '../support/vaultContents.js';
import {
  button,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openFromDrawer,
  openTab,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const now = '2027-03-10T09:30';

async function backUpFromSettings(page) {
  await openFromDrawer(page, 'Settings');
  await tap(page, /^Back up now/);
  const file = await createBackup(page);
  await expect(shown(page, 'Backup saved')).toBeVisible();
  const [copy] = await Promise.all([page.waitForEvent('download'), tap(page, 'Send a copy')]);
  expect(copy.suggestedFilename()).toBe(file.name);
  await tap(page, 'Done');
  await expect(shown(page, /^Last backup: Today/)).toBeVisible();
  return file;
}

async function startWithTag(page) {
  await openApp(page, { now });
  await openFromDrawer(page, 'Tags');
  await tap(page, 'New tag');
  await field(page, 'Name').fill('allotment');
  await tap(page, 'Save');
  await expect(button(page, 'allotment')).toBeVisible();
  await tap(page, 'Back');
}

/** Without the text of PDF pages, which the app may still be recognising. */
async function readInNode({ buffer }) {
  const phone = await createTestVault();
  await restore(phone, { bytes: buffer });
  const { revisions, files } = await contentsOf(phone.vault);
  return {
    files,
    records: Object.fromEntries(revisions.filter(({ type }) => type !== 'pdfText').map((each) => [each.id, each])),
  };
}

test('check 12: after a reinstall, the right passphrase brings back every record and file', async ({
  page,
  browser,
}) => {
  test.slow();
  await openApp(page, { sample: 'week', now, premium: true });
  const file = await backUpFromSettings(page);
  expect(file.buffer.includes('Lunch with Priya')).toBe(false);
  await page.close();

  const reinstalled = await browser.newPage();
  await openApp(reinstalled, { sample: null, now });
  await tap(reinstalled, 'Restore from a backup');
  await chooseBackup(reinstalled, file);
  await unlockBackup(reinstalled, 'not the passphrase');
  await expect(shown(reinstalled, /isn’t this backup’s passphrase/)).toBeVisible();
  await unlockBackup(reinstalled);
  await expect(shown(reinstalled, 'Wed, Mar 10, 2027')).toBeVisible();
  await tap(reinstalled, 'Restore backup');
  // A whole restore is bounded by the test's time, not by that of one action.
  await shown(reinstalled, 'Backup restored').waitFor({ timeout: 0 });
  await tap(reinstalled, 'Not now');

  await expect(button(reinstalled, /^Lunch with Priya/)).toBeVisible();
  await openTab(reinstalled, 'Journal');
  await expect(button(reinstalled, /^Eight miles/)).toBeVisible();
  expect(await readInNode(await backUpFromSettings(reinstalled))).toMatchObject(await readInNode(file));
  await expect(shown(reinstalled, 'Buy once, or restore a purchase')).toBeVisible();
  await reinstalled.close();
});

test('a restore refuses a wrong or cut file and a full phone, and brings back what was deleted if asked', async ({
  page,
}) => {
  await startWithTag(page);
  const file = await backUpFromSettings(page);
  await tap(page, 'Back');
  await openFromDrawer(page, 'Tags');
  await tap(page, 'allotment');
  await tap(page, 'More');
  await tap(page, 'Delete');
  await expect(shown(page, 'No tags yet')).toBeVisible();
  await tap(page, 'Back');
  await openFromDrawer(page, 'Settings');
  await tap(page, 'Restore from a backup');

  await chooseBackup(page, { ...file, buffer: Buffer.from('%PDF-1.7') });
  await expect(shown(page, 'That file isn’t a Morrowleaf backup.')).toBeVisible();
  await chooseBackup(page, { ...file, name: 'Cut.morrowleaf', buffer: file.buffer.subarray(0, -9) });
  await unlockBackup(page);
  await expect(shown(page, /incomplete or has been altered/)).toBeVisible();
  await chooseBackup(page, { ...file, name: 'Whole.morrowleaf' });
  await expect(shown(page, 'Whole')).toBeVisible();
  await unlockBackup(page);

  await page.getByRole('switch', { name: 'Bring back what I’ve deleted since' }).click();
  await page.evaluate(() => window.standIns.disk.isFull.set(true));
  await tap(page, 'Restore backup');
  await expect(shown(page, /isn’t enough space/)).toBeVisible();
  await page.evaluate(() => window.standIns.disk.isFull.set(false));
  await tap(page, 'Restore backup');
  await expect(shown(page, 'Backup restored')).toBeVisible();

  await page.reload();
  await openFromDrawer(page, 'Tags');
  await expect(button(page, 'allotment')).toBeVisible();
  await expectNothingInTheClear(page, [PASSPHRASE, 'allotment']);
});

test('after a lost key, the old data stays until a whole backup has taken its place', async ({ page }) => {
  await startWithTag(page);
  const file = await backUpFromSettings(page);
  await loseKey(page);
  await tap(page, 'Restore from a backup');
  await chooseBackup(page, { ...file, buffer: file.buffer.subarray(0, -9) });
  await unlockBackup(page);
  await expect(shown(page, /incomplete or has been altered/)).toBeVisible();

  await page.reload();
  await tap(page, 'Look for the key again');
  await expect(shown(page, 'The key is still missing.')).toBeVisible();
  await tap(page, 'Restore from a backup');
  await chooseBackup(page, file);
  await unlockBackup(page);
  for (const name of ['Restore backup', 'Restore and replace', 'Turn on the lock', 'Recognise me'])
    await tap(page, name);
  await expect(button(page, 'Open menu')).toBeVisible();

  await page.reload();
  await tap(page, 'Recognise me');
  await openFromDrawer(page, 'Tags');
  await expect(button(page, 'allotment')).toBeVisible();
});

test('an export needs the owner, can be cancelled, and counts only once the saved copy reads back', async ({
  page,
}) => {
  await openApp(page, { sample: null });
  for (const name of ['Get started', 'Turn on the lock', 'Recognise me']) await tap(page, name);
  await openFromDrawer(page, 'Settings');
  await tap(page, /^Back up now/);
  await field(page, 'Passphrase').fill('short');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Passphrase again')).toBeFocused();
  await tap(page, 'Create backup');
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();

  await typeNewPassphrase(page);
  await page.evaluate(() => {
    const { chunks, files } = window.standIns;
    const slowAnswer = new Promise((resolve) => (window.answerFreeBytes = () => resolve(1e12)));
    Object.assign(chunks, { freeBytes: () => slowAnswer });
    Object.assign(files, { save: async () => null });
  });
  await tap(page, 'Create backup');
  await tap(page, 'Recognise me');
  await tap(sheet(page), 'Cancel');
  await page.evaluate(() => window.answerFreeBytes());
  await expect(sheet(page)).toBeHidden();

  await tap(page, 'Create backup');
  await tap(page, 'Recognise me');
  await expect(button(page, 'Choose where to save it')).toBeEnabled();
  await page.evaluate(() => {
    window.standIns.files.save = async ({ size, read }) => ({ size: size - 1, read });
  });
  await tap(page, 'Choose where to save it');
  await expect(shown(page, /didn’t arrive whole/)).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'No backup yet')).toBeVisible();
});

test('a month without a backup brings a prompt, and a record that will not open can be discarded', async ({ page }) => {
  await startWithTag(page);
  await damageTags(page);
  await page.clock.setSystemTime(new Date(now).getTime() + 33 * DAY_MS);
  await page.reload();
  await expect(shown(page, /a month without a backup|1\srecord couldn’t be opened/)).toBeVisible();
  await openFromDrawer(page, 'Settings');
  await expect(shown(page, /^If this phone were lost/)).toBeVisible();
  await tap(page, /^Storage/);
  await tap(page, /^Check for damage/);
  await tap(page, 'Discard');
  await tap(sheet(page), 'Discard');
  await expect(shown(page, 'Damaged data discarded')).toBeVisible();
  await tap(page, /^Check for damage/);
  await expect(shown(page, 'No damage found')).toBeVisible();
});
