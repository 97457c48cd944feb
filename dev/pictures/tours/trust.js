import { damageFile } from '../../browser/backupSteps.js';
import { button, field, openApp, openFromDrawer, sheet, shown, tap } from '../../browser/driver.js';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function buyPremium(page, scene) {
  await tap(page, /^Morrowleaf Premium/);
  await scene('premium');
  await tap(page, 'Restore purchase');
  await shown(page, /hasn’t bought Premium/).waitFor();
  await scene('premium-not-bought');
  await tap(page, /^Unlock for/);
  await button(page, 'Continue').waitFor();
  await scene('premium-owned');
  await tap(page, 'Continue');
}

async function readSettings(page, scene) {
  await tap(page, /^Lock after leaving/);
  await sheet(page).waitFor();
  await scene('lock-delay');
  await tap(page, 'Close');
  await scrollToTop(shown(page, 'Sync'));
  await scene('settings-middle');
  await scrollToTop(shown(page, 'About'));
  await scene('settings-foot');
  const pages = { 'storage-empty': /^Storage/, privacy: 'What can leave this phone', credits: 'Credits' };
  for (const [name, row] of Object.entries(pages)) {
    await tap(page, row);
    await scene(name);
    await tap(page, 'Back');
  }
  await tap(page, 'Licences');
  await button(page, 'base64-js').waitFor();
  await scene('licences');
  await tap(page, 'base64-js');
  await scene('licence');
}

async function erase(page, scene) {
  await tap(page, 'Erase everything');
  await scene('erase');
  // The erase then never ends.
  await page.evaluate(() => void (window.standIns.chunks.fileIds = () => new Promise(() => {})));
  await field(page, 'Type “erase” to confirm').fill('erase');
  await tap(page, 'Erase for good');
  await tap(page, 'Recognise me');
  await shown(page, 'Erasing everything').waitFor();
  await scene('erasing');
}

export default async function tour(page, scene) {
  await openApp(page, { sample: null, now: '2027-03-10T09:30' });
  await scene('welcome');
  await tap(page, 'Get started');
  await scene('lock-offer');
  await tap(page, 'Turn on the lock');
  await tap(page, 'Recognise me');

  await openFromDrawer(page, 'Settings');
  await scene('settings');
  await buyPremium(page, scene);
  await readSettings(page, scene);

  await page.reload();
  await tap(page, 'Don’t recognise me');
  await scene('locked');
  for (let failures = 1; failures < 5; failures += 1) {
    await tap(page, 'Unlock');
    await tap(page, 'Don’t recognise me');
  }
  await shown(page, /Too many tries/).waitFor();
  await scene('lock-wait');
  await page.clock.fastForward('00:31');
  await tap(page, 'Unlock');
  await tap(page, 'Recognise me');
  await openFromDrawer(page, 'Settings');
  await erase(page, scene);
  await page.evaluate(() => window.standIns.keyStore.health.set('busy'));
  await page.reload();
  await button(page, 'Try again').waitFor();
  await scene('key-store-busy');
  await page.evaluate(() => window.standIns.keyStore.health.set('working'));
  await damageFile(page);
  await scene('damaged');
}
