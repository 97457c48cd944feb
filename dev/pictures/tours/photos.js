import { button, field, openApp, openTab, option, shown, tap } from '../../browser/driver.js';
import { addPhotos, photoFile } from '../../browser/mediaSteps.js';

const LONG_CAPTION =
  'The ridge just after seven, when the fog let go of the valley and Juniper finally stopped pulling';

async function removeAll(page, count) {
  const cards = page.getByRole('button').filter({ has: page.locator('img') });
  for (let left = count; left > 0; left -= 1) {
    await tap(page, /the cover$/);
    await tap(page, 'Remove photo');
    await button(page, 'Back').waitFor();
    await cards.nth(left - 1).waitFor({ state: 'detached' });
  }
  await shown(page, 'No photos yet').waitFor();
  await page.clock.fastForward('00:20');
}

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', only: 'journal', now: '2027-03-10T09:30' });
  await openTab(page, 'Journal');
  await option(page, 'Photos').click();
  await button(page, /Wildwood/).waitFor();
  await scene('grid');
  await tap(page, /Wildwood/);
  await tap(page, 'From the top of the Wildwood Trail');
  await field(page, 'Caption').fill(LONG_CAPTION);
  await scene('caption');
  await tap(page, 'Save');
  await button(page, LONG_CAPTION).waitFor();
  await scene('viewer');

  await tap(page, 'Open entry');
  await button(page, 'Arrange photos').waitFor();
  await scene('mosaic');
  await tap(page, 'Add photos');
  await scene('sources');
  await tap(page, 'Close');
  const photo = await photoFile(page, 'IMG_2041.jpg', {
    takenAt: '2026:10:12 18:40:00',
    position: { lat: 38.71, lng: -9.13 },
  });
  await addPhotos(page, [
    photo,
    photo,
    { ...photo, name: 'IMG_2042.jpg', buffer: Buffer.from('broken') },
    photo,
    photo,
    photo,
  ]);
  await button(page, 'Use date').waitFor();
  await scene('added');

  await tap(page, 'Photo 2 of 7');
  await button(page, 'Next photo').waitFor();
  await scene('filmstrip');
  await tap(page, 'Back');
  await tap(page, 'Arrange photos');
  await button(page, /the cover$/).waitFor();
  await scene('arrange');
  await tap(page, 'Photo 2 of 7');
  await button(page, 'Move later').waitFor();
  await scene('menu');
  await tap(page, 'Close');
  await removeAll(page, 7);
  await scene('arrange-empty');
}
