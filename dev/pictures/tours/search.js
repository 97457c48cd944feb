import { button, field, openApp, openFromDrawer, shown, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', now: '2027-03-10T20:00' });
  await openFromDrawer(page, 'Search');
  await scene('start');
  await field(page, 'Search everything').fill('tile');
  await button(page, /^The tiles came/).waitFor();
  await scene('hits');
  await field(page, 'Search everything').fill('zeppelin');
  await shown(page, 'Nothing matches').waitFor();
  await scene('none');

  await tap(page, 'Back');
  await openFromDrawer(page, 'Tags');
  await button(page, 'travel').waitFor();
  await scene('tags');
  await tap(page, 'travel');
  await button(page, /^Book the ryokan/).waitFor();
  await scene('tag');
  await tap(page, 'More');
  await scene('tag-menu');
}
