import { expect, field, openApp, openFromDrawer, option, shown, tap, test } from './support/index.js';
import { addItems, sectionTitles } from './support/planner.js';

test('holidays follow the phone’s region until a country is chosen, and take no free time', async ({ page }) => {
  await openApp(page, { now: '2027-07-01T06:00', premium: true });
  await addItems(page, 'Water the ferns today');
  await expect(shown(page, 'Independence Day')).toBeVisible();

  await openFromDrawer(page, 'Settings');
  await tap(page, /^Holidays country/);
  await field(page, 'Search').fill('cana');
  await option(page, 'Canada').click();
  await tap(page, 'Back');
  await expect(shown(page, 'Canada Day')).toBeVisible();
  await expect(shown(page, 'Independence Day')).toBeHidden();

  await option(page, 'Timeline').click();
  await expect(sectionTitles(page)).toHaveText('16 h free');
  await expect(shown(page, 'Canada Day')).toBeVisible();
});
