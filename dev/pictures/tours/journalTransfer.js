import { button, openApp, openTab, shown, tap } from '../../browser/driver.js';
import { chooseExport, photoFile } from '../../browser/mediaSteps.js';
import { smallExport } from '../../samples/dayOneExport.js';

/** Runs in the page. Calls of a device service wait for `window.letGo()`. */
function holdUp([service, method]) {
  const original = window.standIns[service][method];
  const released = new Promise((resolve) => (window.letGo = resolve));
  window.standIns[service][method] = (...parameters) => released.then(() => original(...parameters));
}

export default async function tour(page, scene) {
  await openApp(page);
  await openTab(page, 'Journal');
  await tap(page, 'More');
  await tap(page, 'Export journal');
  await shown(page, 'Nothing to export yet').waitFor();
  await scene('export-empty');
  await tap(page, 'Back');
  await tap(page, 'Import from Day One');
  await scene('directions');
  await chooseExport(page, Buffer.from('Flour, eggs, milk'), 'Shopping for the long weekend at the coast.txt');
  await shown(page, /isn’t a Day One export/).waitFor();
  await scene('refused');
  await page.evaluate(holdUp, ['imageTools', 'upright']);
  await chooseExport(page, await smallExport((await photoFile(page, 'photo.jpg')).buffer));
  await button(page, 'Cancel').waitFor();
  await scene('importing');
  await page.evaluate(() => window.letGo());
  await shown(page, '3 entries imported').waitFor();
  await scene('report');

  await tap(page, 'Open my journal');
  await tap(page, 'More');
  await tap(page, /^Export journal/);
  await button(page, 'Export without encryption').waitFor();
  await scene('export');
  await page.evaluate(holdUp, ['chunks', 'read']);
  await tap(page, 'Export without encryption');
  await button(page, 'Cancel').waitFor();
  await scene('exporting');
  await page.evaluate(() => window.letGo());
  await button(page, 'Share').waitFor();
  await scene('exported');
}
