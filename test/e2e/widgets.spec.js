import { expect, expectNothingInTheClear, field, openApp, openFromDrawer, tap, test } from './support/index.js';
import { addItems, saveSentence } from './support/planner.js';

// Wide enough for the panel, which draws the widgets from the sealed snapshot.
test.use({ viewport: { width: 900, height: 900 } });

const widget = (page, name) => page.getByRole('region', { name: `${name} widget` });
const showWidgets = (page) => page.locator('summary', { hasText: 'Widgets' }).click();

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-03-10T09:30' });
  await addItems(page, 'Orthodontist today 3-4pm');
  await showWidgets(page);
  await expect(widget(page, 'Next event')).toContainText('Orthodontist');
});

test('the widgets follow each change, from a snapshot that holds no readable title', async ({ page }) => {
  await tap(widget(page, 'Today'), 'Add');
  await saveSentence(page, 'Collect the parcel today');
  await expect(widget(page, 'Today')).toContainText(/1 event · 1 task.*Orthodontist.*Collect the parcel/);
  await expectNothingInTheClear(page, ['Orthodontist', 'Collect the parcel']);
});

test('with the lock on they show only times and counts, and a tap opens the item after unlocking', async ({ page }) => {
  await openFromDrawer(page, 'Settings');
  await page.getByRole('switch', { name: 'Lock Morrowleaf' }).click();
  await tap(page, 'Recognise me');
  await expect(widget(page, 'Next event')).toHaveText(/^TodayEvent3:00\sPM–4:00\sPM$/);
  await expect(widget(page, 'Today')).not.toContainText('Orthodontist');

  await page.reload();
  await expect(page.getByRole('alertdialog', { name: 'Unlock Morrowleaf' })).toBeVisible();
  await page.evaluate(async () => window.standIns.links.tap((await window.standIns.widgets.read()).next[0].link));
  await tap(page, 'Recognise me');
  await expect(field(page, 'Title')).toHaveValue('Orthodontist');
});
