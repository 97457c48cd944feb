import fc from 'fast-check';

import { factsOfExif, gridRowsOf, mosaicOf } from '../../../mobile-app/features/photos/model/index.js';
import { swipeDirection, withinBounds, zoomedAt } from '../../../mobile-app/features/photos/model/zoom.js';
import { range, sumBy } from '../../../mobile-app/utils/collections.js';

const FRAME = { width: 400, height: 800 };
const SANTIAGO = { lat: -33.4, lng: -70.6 };

test.each([
  ['an iPhone’s', { GPSLatitude: 33.4, GPSLatitudeRef: 'S', GPSLongitude: 70.6, GPSLongitudeRef: 'W' }, SANTIAGO],
  ['an Android’s', { GPSLatitude: -33.4, GPSLatitudeRef: 'S', GPSLongitude: -70.6, GPSLongitudeRef: 'W' }, SANTIAGO],
  ['one on the equator', { GPSLatitude: 0, GPSLongitude: 32.5 }, { lat: 0, lng: 32.5 }],
  ['one blanked by the picker', { GPSLatitude: 0, GPSLongitude: 0 }, null],
  ['half of one', { GPSLatitude: 12 }, null],
  ['nonsense', { GPSLatitude: NaN, GPSLongitude: 400 }, null],
  ['none', null, null],
])('a photo’s position: %s', (_, exif, position) => {
  expect(factsOfExif(exif).position).toEqual(position);
});

test.each([
  ['2026:10:12 23:59:58', '2026-10-12T23:59'],
  ['0000:00:00 00:00:00', null],
  [undefined, null],
])('a photo stamped %s was taken at %s', (DateTimeOriginal, takenAt) => {
  expect(factsOfExif({ DateTimeOriginal }).takenAt).toBe(takenAt);
});

test('a mosaic’s tiles fill a block no taller than it is wide, and account for every photo', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), fc.double({ min: 0.05, max: 20, noNaN: true }), (count, aspect) => {
      const { tiles, height, hidden } = mosaicOf(
        range(count).map(() => ({ aspect })),
        360,
        0,
      );
      expect(sumBy(tiles, ({ frame }) => frame.width * frame.height)).toBeCloseTo(360 * height);
      expect(height).toBeLessThanOrEqual(360);
      expect(tiles.length + hidden).toBe(count);
    }),
  ));

test('the grid starts a row for each month and marks each day once', () => {
  const rows = gridRowsOf(
    ['2027-03-02', '2027-03-02', '2027-03-01', '2027-02-28'].map((day) => ({ day })),
    2,
  );
  expect(rows.map(({ count, photos }) => count ?? photos.map(({ startsDay }) => startsDay))).toEqual([
    3,
    [true, false],
    [true],
    1,
    [true],
  ]);
});

test('zooming keeps the point under the fingers, and the photo over the screen', () => {
  const zoomed = zoomedAt({ scale: 1, x: 0, y: 0 }, 2, { x: 300, y: 450 }, FRAME);
  expect(zoomed).toEqual({ scale: 2, x: -100, y: -50 });
  expect(withinBounds({ scale: 2, x: 900, y: 50 }, 2, FRAME)).toEqual({ scale: 2, x: 200, y: 0 });
  expect(zoomedAt(zoomed, 40, { x: 0, y: 0 }, FRAME).scale).toBe(5);
});

test('a short drag turns the page only if it is a flick', () => {
  expect([swipeDirection(-40, 0, 400), swipeDirection(-40, -900, 400), swipeDirection(150, 0, 400)]).toEqual([
    0, -1, 1,
  ]);
});
