import { readFile } from 'node:fs/promises';

import { addPhotos, openEntry, photoFile } from '../../dev/browser/mediaSteps.js';
import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openTab,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';

const COLORS = { R: 'red', G: 'lime', B: 'blue', K: 'black' };

// How the quarters of an upright "RGBK" are stored under each EXIF orientation.
const STORED_QUARTERS = ['RGBK', 'GRKB', 'KBGR', 'BKRG', 'RBGK', 'GKRB', 'KGBR', 'BRKG'];

/** Runs in the page. */
async function describePicture(image) {
  const bitmap = await createImageBitmap(await (await fetch(image.src)).blob());
  const context = new OffscreenCanvas(2, 2).getContext('2d');
  context.drawImage(bitmap, 0, 0, 2, 2);
  const { data } = context.getImageData(0, 0, 2, 2);
  const letters = [0, 4, 8, 12].map((at) => 'RGBK'[data.slice(at, at + 4).findIndex((value) => value > 128)]);
  return `${letters.join('')} ${bitmap.width}×${bitmap.height}`;
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: '2027-03-10T09:30' });
  await openEntry(page);
});

test('a photo offers its date and place, survives a reload encrypted, and is shared without them', async ({ page }) => {
  const exif = {
    camera: 'Heliotrope Mark IV',
    takenAt: '2026:10:12 18:40:00',
    position: { lat: 38.71183, lng: -9.13 },
  };
  await addPhotos(page, [await photoFile(page, 'tram.jpg', exif)]);
  await expect(button(page, 'Use place')).toBeVisible();
  await expect(button(page, /^Date:.*Mar/)).toBeVisible();
  await tap(page, 'Use date');
  await tap(page, 'Use place');
  await expect(button(page, /^Place:.*38\.7/)).toBeVisible();

  await tap(page, 'Photo 1 of 1');
  await tap(page, 'Add a caption');
  await field(page, 'Caption').fill('Marigold tram');
  await tap(page, 'Save');
  await expect(button(page, 'Marigold tram')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Date:.*Oct/)).toBeVisible();
  await tap(page, 'Back');
  await expect(option(page, 'Photos')).toBeVisible();

  await page.reload();
  await openTab(page, 'Journal');
  await option(page, 'Photos').click();
  await tap(page, 'Photo from Oct 12, 2026: Marigold tram');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  const shared = await readFile(await download.path());
  expect([shared.includes('JFIF'), shared.includes('Exif')]).toEqual([true, false]);
  await tap(page, 'Open entry');
  await expect(button(page, 'Photo 1 of 1: Marigold tram').locator('img').first()).toBeVisible();
  await expectNothingInTheClear(page, ['Marigold tram', exif.camera, '38.71183', shared.subarray(0, 20)]);
});

test('all eight orientations come out upright, and a broken file is named', async ({ page }) => {
  const files = await Promise.all(
    STORED_QUARTERS.map((letters, index) =>
      photoFile(page, `${letters}.jpg`, {
        colors: [...letters].map((letter) => COLORS[letter]),
        size: index < 4 ? [96, 64] : [64, 96],
        orientation: index + 1,
      }),
    ),
  );
  await addPhotos(page, [{ name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('torn') }, ...files]);
  await field(page, 'Entry text').fill('Typed meanwhile');
  await expect(page.getByRole('alert')).toContainText('Couldn’t add torn.jpg');
  await expect(field(page, 'Entry text')).toHaveText('Typed meanwhile');

  await tap(page, 'Arrange photos');
  await expect(button(page, 'Photo 8 of 8')).toBeVisible();
  const pictures = button(page, /^Photo \d of 8/).locator('img');
  await expect(pictures).toHaveCount(8);
  for (const picture of await pictures.all()) expect(await picture.evaluate(describePicture)).toBe('RGBK 96×64');
});

test('photos are swiped, pinched, removed with Undo, reordered and made the cover', async ({ page }) => {
  await addPhotos(page, [await photoFile(page, 'a.jpg'), await photoFile(page, 'b.jpg')]);
  await tap(page, 'Photo 1 of 2');
  const picture = page.getByRole('img', { name: 'Photo', exact: true });
  await drag(page, picture, { x: -190 });
  await expect(shown(page, '2 of 2')).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  const touch = (type, reach) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach ? [-reach, reach].map((x, id) => ({ id, x: 195 + x, y: 420 })) : [],
    });
  await touch('touchStart', 20);
  for (let reach = 30; reach <= 170; reach += 10) await touch('touchMove', reach);
  await touch('touchEnd');
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(500);

  await tap(page, 'More');
  await tap(page, 'Remove photo');
  await tap(page, 'Undo');
  await expect(shown(page, '2 of 2')).toBeVisible();
  await drag(page, picture, { y: 380 });
  await tap(page, 'Arrange photos');
  await expect(button(page, 'Photo 1 of 2, the cover')).toBeVisible();
  await tap(page, 'Photo 2 of 2');
  await tap(page, 'Use as cover');
  await tap(page, 'Photo 2 of 2, the cover');
  await tap(page, 'Move earlier');
  await expect(button(page, 'Photo 1 of 2, the cover')).toBeVisible();
});

test('a refused camera or microphone leads to settings, and the library still works', async ({ page }) => {
  await page.evaluate(() =>
    ['camera', 'microphone'].forEach((name) => window.standIns.permissions.knobs[name].set('denied')),
  );
  for (const steps of [['Add photos', 'Take a photo'], ['Record a memo']]) {
    for (const step of steps) await tap(page, step);
    await tap(sheet(page), 'Open settings');
    await expect(sheet(page)).toBeHidden();
  }
  expect(await page.evaluate(() => window.standIns.permissions.timesSettingsOpened)).toBe(2);
  await addPhotos(page, [await photoFile(page, 'plain.jpg')]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await expect(button(page, 'Use place')).toBeHidden();
});
