import { expect, field, openApp, openFromDrawer, shown, tap, test } from './support/index.js';

test('one search finds plans, entries, notes, transactions and PDF pages, and opens them', async ({ page }) => {
  const groups = page.getByRole('heading', { level: 2 });
  const search = (text) => field(page, 'Search everything').fill(text);
  await openApp(page, { sample: 'week', now: '2027-03-10T20:00' });
  await openFromDrawer(page, 'Search');

  await search('KÍTCH');
  await expect(groups).toContainText(['Journal', 'Notes', 'PDFs']);
  await search('tile');
  await expect(groups).toContainText(['Planner']);
  await search('coffee');
  await expect(groups).toContainText(['Transactions']);
  await search('zzyzx (');
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  await search('noodles tiles');
  await tap(page, /^The tiles came/);
  await expect(field(page, 'Entry text')).toContainText('The tiles came');
});
