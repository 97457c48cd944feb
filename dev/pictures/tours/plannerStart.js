import { button, field, openApp, openFromDrawer, option, sheet, tap } from '../../browser/driver.js';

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
}
