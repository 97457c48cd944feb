import { damageFile, loseKey } from '../../dev/browser/backupSteps.js';
import { button, expect, field, openApp, openFromDrawer, option, shown, tap, test } from './support/index.js';

const setKeyStore = (page, health) => page.evaluate((value) => window.standIns.keyStore.health.set(value), health);
const setStore = (page, knob, answer) =>
  page.evaluate(([name, value]) => window.standIns.billing[name].set(value), [knob, answer]);
const returnToApp = (page) => page.evaluate(() => window.standIns.appState.set('active'));

async function onboard(page) {
  await tap(page, 'Get started');
  await tap(page, 'Not now');
  await openFromDrawer(page, 'Tags');
}

async function installWithATag(page) {
  await openApp(page, { sample: null });
  await onboard(page);
  await tap(page, 'New tag');
  await field(page, 'Name').fill('garden');
  await tap(page, 'Save');
  await expect(button(page, 'garden')).toBeVisible();
}

test('a busy key store leads to a retry and a lost key to a calm screen, and neither costs any data', async ({
  page,
}) => {
  await installWithATag(page);
  await setKeyStore(page, 'busy');
  await page.reload();
  await expect(button(page, 'Try again')).toBeVisible();
  await setKeyStore(page, 'wiped');
  await tap(page, 'Try again');
  await tap(page, 'Start fresh');
  await tap(page, 'Cancel');
  await setKeyStore(page, 'working');
  await tap(page, 'Look for the key again');
  await openFromDrawer(page, 'Tags');
  await expect(button(page, 'garden')).toBeVisible();
});

test('a damaged database stays until the person agrees, and then makes way for a restore', async ({ page }) => {
  await installWithATag(page);
  await damageFile(page);
  for (const name of ['Remove it and restore', 'Cancel', 'Try again']) await tap(page, name);
  for (const name of ['Remove it and restore', 'Remove and continue']) await tap(page, name);
  await expect(button(page, /^Restore/)).toBeVisible();
  await onboard(page);
  await expect(page.getByRole('heading', { name: /^No tags/ })).toBeVisible();
});

test('after a lost key, starting fresh offers the lock again and gives a working, empty app', async ({ page }) => {
  await installWithATag(page);
  await loseKey(page);
  await tap(page, 'Start fresh');
  for (const name of ['Remove and continue', 'Turn on the lock', 'Recognise me']) await tap(page, name);
  await openFromDrawer(page, 'Tags');
  await expect(shown(page, 'No tags yet')).toBeVisible();
});

test('erasing everything takes a typed word, and returns to onboarding', async ({ page }) => {
  await installWithATag(page);
  await tap(page, 'Back');
  await openFromDrawer(page, 'Settings');
  await tap(page, 'Erase everything');
  await expect(shown(page, /^Your latest changes are in no backup/)).toBeVisible();
  await field(page, 'Type “erase” to confirm').fill('yes');
  await tap(page, 'Erase for good');
  await expect(page.getByRole('alert')).toHaveText('Type “erase” to confirm');
  await field(page, 'Type “erase” to confirm').fill('Erase ');
  await tap(page, 'Erase for good');
  await onboard(page);
  await expect(shown(page, 'No tags yet')).toBeVisible();
});

test('the chosen theme survives a reload', async ({ page }) => {
  await openApp(page);
  await openFromDrawer(page, 'Settings');
  await option(page, 'Dark').click();
  await expect(option(page, 'Dark')).toBeChecked();
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('a purchase can be offline, cancelled, pending, approved and refunded', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.standIns.aiEngine.state.set('absent'));
  await openFromDrawer(page, 'Premium');
  await expect(shown(page, /isn’t available on this one/)).toBeVisible();
  await tap(page, 'Restore purchase');
  await expect(shown(page, 'This store account hasn’t bought Premium.')).toBeVisible();
  for (const [answer, words] of Object.entries({
    offline: /can’t be reached/,
    cancelled: /haven’t been charged/,
    pending: /waiting for approval/,
  })) {
    await setStore(page, 'nextAnswer', answer);
    await tap(page, 'Unlock for $19.99');
    await expect(shown(page, words)).toBeVisible();
  }
  await setStore(page, 'purchase', 'owned');
  await tap(page, 'Continue');

  await setStore(page, 'purchase', 'none');
  await returnToApp(page);
  await openFromDrawer(page, 'Premium');
  await expect(shown(page, /was refunded/)).toBeVisible();
});
