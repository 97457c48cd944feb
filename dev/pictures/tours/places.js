import { button, field, openApp, openFromDrawer, openTab, option, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', only: 'journal', now: '2027-03-10T20:00' });
  await openTab(page, 'Journal');
  await option(page, 'Map').click();
  await button(page, /^2 entries around/).waitFor();
  await scene('map');
  await tap(page, /^2 entries around/);
  await scene('map-close');
  await tap(page, '2 entries here');
  await scene('map-area');
  await tap(page, 'Close');
  await tap(page, /^1 entry at Alfama/);
  await scene('map-spot');

  await tap(page, /^Lisbon, at last/);
  await tap(page, /^Place:/);
  await scene('choose');
  await tap(page, 'Drop a pin');
  await field(page, 'Place name').fill('The bench under the big maple');
  await button(page, 'Zoom in').waitFor();
  await scene('pin');
  await tap(page, 'Save place');
  await tap(page, /^Weather/);
  await scene('weather');
  await tap(page, 'Done');
  await tap(page, 'Back');
  await openFromDrawer(page, 'Places');
  await scene('list');
}
