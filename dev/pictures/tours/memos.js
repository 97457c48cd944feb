import { button, openApp, shown, tap } from '../../browser/driver.js';
import { openEntry, recordUntil } from '../../browser/mediaSteps.js';

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', only: 'journal' });
  await openEntry(page, /^The tiles came/);
  await tap(page, 'Record a memo');
  await recordUntil(page, 4);
  await scene('recording');
  await page.evaluate(() => window.standIns.recorder.isOnCall.set(true));
  await shown(page, 'Paused for a call').waitFor();
  await scene('call');
  await page.evaluate(() => window.standIns.recorder.isOnCall.set(false));
  await tap(page, 'Resume');
  await tap(page, 'Keep writing');
  await scene('tucked-away');

  await tap(page, 'Voice memo: Recording');
  await tap(page, 'Discard recording');
  await scene('discard');
  await tap(page, 'Keep it');
  await tap(page, 'Done');
  await button(page, 'Play Voice memo 2').waitFor();
  await shown(page, 'Voice memo saved').waitFor({ state: 'hidden' });
  await page.getByRole('slider').first().click();
  await button(page, 'Play Voice memo 2').scrollIntoViewIfNeeded();
  await scene('playback');
  await tap(page, /^More for Theo/);
  await scene('menu');
  await tap(page, 'Close');

  await page.evaluate(() => window.standIns.permissions.knobs.microphone.set('denied'));
  await tap(page, 'Record a memo');
  await button(page, 'Open settings').waitFor();
  await scene('refused');
}
