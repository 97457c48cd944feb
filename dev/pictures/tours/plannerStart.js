import { button, field, openApp, openFromDrawer, option, sheet, tap } from '../../browser/driver.js';

const THREE_DAYS_MS = 3 * 86_400_000;

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T09:40' });
  await button(page, 'Add your first task').waitFor();
  await scene('empty');
  await option(page, 'Timeline').click();
  await scene('upsell');
  await option(page, 'List').click();
  for (const name of ['Tags', 'Places']) {
    await openFromDrawer(page, name);
    await page.getByRole('heading', { name: /^No / }).waitFor();
    await scene(`${name.toLowerCase()}-empty`);
    await tap(page, 'Back');
  }

  await tap(page, 'Add your first task');
  await field(page, 'What’s the plan?').fill('Dentist Friday at 3pm for 45 min');
  await tap(page, 'Save');
  await button(page, /^Dentist, /).waitFor();
  await scene('clear-day');
  await tap(page, 'Show completed');
  await scene('completed-empty');
  await tap(page, 'Map');
  await scene('map-empty');
  await tap(page, 'Add a task');
  await field(page, 'Title').waitFor();
  await scene('new-task');
  await tap(page, /^Due:/);
  await scene('day');
  await tap(sheet(page), 'March 2027');
  await scene('months');
  await tap(sheet(page), 'Close');
  await field(page, 'Title').fill('Water the ferns');
  await tap(page, /^Repeat:/);
  await option(page, 'Daily').click();
  await option(page, 'On a date').click();
  await scene('repeat-until');
  await tap(sheet(page), 'Done');
  await tap(page, 'Save');
  await button(page, 'Add a task').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Show completed');
  await field(page, 'Search').fill('zeppelin');
  await button(page, 'Show everything').waitFor();
  await scene('no-matches');
  await tap(page, 'Show everything');

  await page.clock.fastForward(THREE_DAYS_MS);
  await button(page, /^Water the ferns, Overdue/).waitFor();
  await page.getByRole('checkbox').click();
  await button(page, 'Skip them').waitFor();
  await scene('missed');
}
