import { expect, field, openApp, openFromDrawer, shown, tap, test } from './support/index.js';

test('one search finds plans, entries, notes, transactions and PDF pages, and opens them', async ({ page }) => {
  await openApp(page, { sample: 'week', now: '2027-03-10T20:00' });
  await openFromDrawer(page, 'Search');
  await field(page, 'Search everything').fill('KÍTCH');
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(5);
  await tap(page, /^The tiles came/);
  await expect(field(page, 'Entry text')).toContainText('The tiles came');
  await tap(page, 'Back');
  await field(page, 'Search everything').fill('zzyzx (');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});
