import { button, expect, field, openApp, openTab, tap } from './index.js';

/** Ten days before the end of March. */
const NOW = '2027-03-22T12:00';

export const expectSafeToSpend = (page, amount) =>
  expect(button(page, /^Safe to spend today/)).toContainText(`Safe to spend today${amount}`);

export const expectScreen = (page, name) =>
  expect(page.getByRole('heading', { name, level: 1, exact: true })).toBeVisible();

export async function goBackTo(page, name) {
  await tap(page, 'Back');
  await expectScreen(page, name);
}

/** Goes through first use, with one account of $1,000. */
export async function startWithAnAccount(page) {
  await openApp(page, { now: NOW });
  await openTab(page, 'Spending');
  await tap(page, 'Add your first account');
  await field(page, 'Balance today').fill('1,000');
  await field(page, 'Name').fill('Marigold account');
  await tap(page, 'Save');
  await expectSafeToSpend(page, '$100.00');
}

export async function startWithTheSample(page, options) {
  await openApp(page, { now: NOW, sample: 'week', only: 'spending', ...options });
  await openTab(page, 'Spending');
}
