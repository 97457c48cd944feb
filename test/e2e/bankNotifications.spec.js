import {
  button,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openFromDrawer,
  shown,
  tap,
  test,
} from './support/index.js';
import {
  expectSafeToSpend,
  expectScreen,
  goBackTo,
  startWithAnAccount,
  startWithTheSample,
} from './support/spending.js';

const COFFEE = 'You spent $4.75 at FERNWOOD ROASTERY.';

/** Gives true if the phone's listener took it. */
const post = (page, notification) =>
  page.evaluate((each) => window.standIns.bankNotifications.post(each), notification);

async function openDetection(page) {
  await openFromDrawer(page, 'Settings');
  await tap(page, /^Notification detection/);
}

test('check 9: with detection off, a bank notification makes no transaction', async ({ page }) => {
  await startWithAnAccount(page);
  await page.evaluate(() => window.standIns.bankNotifications.knobs.access.set('granted'));
  expect(await post(page, { text: COFFEE })).toBe(false);

  await tap(page, 'History');
  await expect(shown(page, 'No transactions yet')).toBeVisible();
  await goBackTo(page, 'Spending');
  await expect(button(page, /to review/)).toBeHidden();
  await openDetection(page);
  await expect(page.getByRole('switch', { name: 'Detect transactions' })).not.toBeChecked();
});

test('payments from the chosen apps wait in Review, and count once accepted', async ({ page }) => {
  await startWithAnAccount(page);
  await openDetection(page);
  await page.getByRole('switch', { name: 'Detect transactions' }).click();
  await tap(page, 'Continue');
  await expectScreen(page, 'Source apps');
  expect(await post(page, { text: COFFEE })).toBe(false);
  const bank = page.getByRole('switch', { name: 'Cascade Credit Union' });
  await bank.click();
  await expect(bank).toBeChecked();

  await expect.poll(() => post(page, { text: COFFEE })).toBe(true);
  await post(page, { text: 'Your passcode is 604118 for the $249.00 purchase at Holloway Appliance.' });
  await post(page, { text: 'You spent €18.50 at Café Mirabel.' });
  await post(page, { text: '$60.00 paid to Dunmore Fuel.' });
  for (const screen of ['Notification detection', 'Settings', 'Spending']) await goBackTo(page, screen);
  await expectSafeToSpend(page, '$100.00');

  await tap(page, /^3 payments to review/);
  const card = (name) => page.getByRole('group', { name });
  await tap(card('Dunmore Fuel'), 'Dismiss');
  await expect(card('Dunmore Fuel')).toBeHidden();
  await tap(card('Fernwood Roastery'), 'Accept');
  await expect(card('Fernwood Roastery')).toBeHidden();
  await tap(card('Café Mirabel'), 'Edit');
  await expect(shown(page, /detected as €18\.50/)).toBeVisible();
  await field(page, 'Amount').fill('20.25');
  await tap(page, 'Accept');
  await tap(page, 'Done');
  await expectSafeToSpend(page, '$97.50');
  await expectNothingInTheClear(page, ['Fernwood Roastery', 'FERNWOOD ROASTERY', 'Holloway Appliance']);
});

test('editing a detected payment keeps the category that Review suggested', async ({ page }) => {
  await startWithTheSample(page);
  await tap(page, /payments to review/);
  await tap(page.getByRole('group', { name: 'Fernwood Coffee' }), 'Edit');
  await expect(button(page, /^Category.*Coffee/)).toBeVisible();
});

test('detection stays off when access is refused, and an iPhone says that it has none', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.standIns.bankNotifications.knobs.access.set('denied'));
  await openDetection(page);
  const detection = page.getByRole('switch', { name: 'Detect transactions' });
  await detection.click();
  await tap(page, 'Continue');
  await expect(shown(page, /Notification access is off/)).toBeVisible();
  await expect(detection).not.toBeChecked();

  await page.evaluate(() => window.standIns.bankNotifications.knobs.phone.set('iPhone'));
  await goBackTo(page, 'Settings');
  await tap(page, /^Notification detection/);
  await expect(shown(page, /iOS doesn’t let one app read/)).toBeVisible();
});
