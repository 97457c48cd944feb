// Time passing in the life of a locked app, and the figures that each day should show.
import { button, expect, openTab, shown, tap } from './index.js';

const LAUNCH_TIMEOUT_MS = 120_000;

const setAppState = (page, state) => page.evaluate((value) => window.standIns.appState.set(value), state);

export async function stayOpenUntil(page, moment) {
  await page.clock.fastForward(await page.evaluate((text) => new Date(text) - Date.now(), moment));
}

export async function relaunchAt(page, moment) {
  await stayOpenUntil(page, moment);
  await page.reload();
  await button(page, 'Recognise me').click({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Leaves the app, and comes back by a tap on the reminder that is due at that moment. */
export async function followReminderAt(page, moment) {
  await setAppState(page, 'background');
  await stayOpenUntil(page, moment);
  const delivered = () =>
    page.evaluate((due) => window.standIns.notifications.delivered.get().find(({ at }) => at === due), moment);
  await expect.poll(delivered).toBeDefined();
  await page.evaluate((reminder) => window.standIns.notifications.tap(reminder), await delivered());
  await setAppState(page, 'active');
  await tap(page, 'Recognise me');
}

async function expectSection(page, name, count) {
  const title = page.getByRole('heading', { name, level: 2, exact: true }).locator('..');
  await expect(title.filter({ hasText: /\d/ })).toHaveText(count ? [`${name}${count}`] : []);
}

/** Reads Spending, the Journal and the Planner's list, and stays on the last. */
export async function expectFigures(page, { safe, spent = '$0.00', balance, streak, overdue, today }) {
  await openTab(page, 'Spending');
  await expect(button(page, /^Safe to spend today/)).toHaveAccessibleName(
    `Safe to spend today: ${safe}, Spent today: ${spent}, Balance: ${balance}`,
  );
  await openTab(page, 'Journal');
  await expect(shown(page, streak ? new RegExp(`^${streak} days? in a row`) : 'A fresh page')).toBeVisible();
  await openTab(page, 'Planner');
  await expectSection(page, 'Today', today);
  await expectSection(page, 'Overdue', overdue);
}
