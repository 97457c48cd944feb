import { button, field, openApp, openFromDrawer } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', now: '2027-03-10T20:00' });
  await openFromDrawer(page, 'Search');
  await scene('start');
  await field(page, 'Search everything').fill('tile');
  await button(page, /^The tiles came/).waitFor();
  await scene('hits');
}
