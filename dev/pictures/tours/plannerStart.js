import { button, field, openApp, option, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T09:40' });
  await button(page, 'Add your first task').waitFor();
  await scene('empty');
  await option(page, 'Timeline').click();
  await scene('upsell');
  await option(page, 'List').click();
  await tap(page, 'Add your first task');
  await field(page, 'What’s the plan?').fill('Dentist Friday at 3pm for 45 min');
  await tap(page, 'Save');
  await button(page, /^Dentist, /).waitFor();
  await scene('clear-day');
  await tap(page, 'Map');
  await scene('map-empty');
}
