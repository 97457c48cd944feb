import { button, expect, field, openApp, openFromDrawer, phone, shown, tap, test } from './support/index.js';

const setAppState = (page, state) => page.evaluate((value) => window.standIns.appState.set(value), state);
const lockSwitch = (page) => page.getByRole('switch', { name: 'Lock Morrowleaf' });

test.beforeEach(async ({ page }) => {
  await openApp(page, { sample: null });
  await tap(page, 'Get started');
  await tap(page, 'Turn on the lock');
  await tap(page, 'Recognise me');
  await expect(page.getByRole('tab', { name: 'Planner' })).toBeVisible();
});

/** Runs in the page before the app, and keeps every plaintext that is decrypted. */
function recordDecryptions() {
  const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
  window.decrypted = '';
  crypto.subtle.decrypt = async (...parameters) => {
    const plain = await decrypt(...parameters);
    window.decrypted += new TextDecoder().decode(plain);
    return plain;
  };
}

test('check 11: with the lock on, the prompt comes before any content is decrypted or shown', async ({ page }) => {
  await tap(page, 'Quick Add');
  await page.getByRole('dialog').getByRole('textbox').fill('Buy the ring');
  await tap(page, 'Save');
  await expect(page.getByRole('checkbox', { name: /Buy the ring/ })).toBeVisible();

  await page.addInitScript(recordDecryptions);
  await page.reload();
  await expect(page.getByRole('alertdialog', { name: 'Unlock Morrowleaf' })).toBeVisible();
  expect(await phone(page).textContent()).not.toMatch(/Buy the ring|Planner/);
  expect(await page.evaluate(() => window.decrypted)).not.toContain('Buy the ring');
  await tap(page, 'Recognise me');
  await expect(shown(page, 'Buy the ring')).toBeVisible();
  expect(await page.evaluate(() => window.decrypted)).toContain('Buy the ring');
});

test('it locks in the background, and unlocking returns to the draft', async ({ page }) => {
  await openFromDrawer(page, 'Tags');
  await tap(page, 'New tag');
  await field(page, 'Name').fill('half a thou');
  await setAppState(page, 'background');
  await expect(shown(page, 'Morrowleaf is locked')).toBeVisible();
  await expect(phone(page).locator('input:visible')).toHaveCount(0);
  expect(await page.evaluate(() => window.standIns.screenPrivacy.get())).toBe(true);
  await setAppState(page, 'active');
  await tap(page, 'Recognise me');
  await expect(field(page, 'Name')).toHaveValue('half a thou');
});

test('five failures start a wait that a restart does not skip', async ({ page }) => {
  await page.reload();
  await tap(page, 'Don’t recognise me');
  for (let failures = 1; failures < 5; failures += 1) {
    await tap(page, 'Unlock');
    await tap(page, 'Don’t recognise me');
  }
  await expect(shown(page, /Too many tries/)).toBeVisible();
  await page.reload();
  await expect(shown(page, /Too many tries/)).toBeVisible();
  await expect(button(page, 'Unlock')).toBeDisabled();
});

test('turning the lock off needs the owner', async ({ page }) => {
  await openFromDrawer(page, 'Settings');
  await lockSwitch(page).click();
  await tap(page, 'Dismiss');
  await expect(lockSwitch(page)).toBeChecked();
  await lockSwitch(page).click();
  await tap(page, 'Recognise me');
  await expect(lockSwitch(page)).not.toBeChecked();
});
