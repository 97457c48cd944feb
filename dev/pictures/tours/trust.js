import { openApp, openFromDrawer, shown, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { sample: null });
  await scene('welcome');
  await tap(page, 'Get started');
  await scene('lock-offer');
  await tap(page, 'Turn on the lock');
  await tap(page, 'Recognise me');

  await openFromDrawer(page, 'Settings');
  await scene('settings');
  await tap(page, /^Morrowleaf Premium/);
  await scene('premium');
  await tap(page, /^Unlock for/);
  await tap(page, 'Continue');
  for (const [name, row] of Object.entries({ privacy: 'What can leave this phone', credits: 'Credits' })) {
    await tap(page, row);
    await scene(name);
    await tap(page, 'Back');
  }
  await tap(page, 'Erase everything');
  await scene('erase');

  await page.reload();
  await tap(page, 'Don’t recognise me');
  await scene('locked');
  await page.evaluate(() => window.standIns.keyStore.health.set('wiped'));
  await page.reload();
  await shown(page, 'Start fresh').waitFor();
  await scene('lost-key');
}
