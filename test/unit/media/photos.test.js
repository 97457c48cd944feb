import { coverOf } from '../../../mobile-app/features/photos/model/index.js';
import * as photos from '../../../mobile-app/features/photos/services/index.js';
import { createPictureCache } from '../../../mobile-app/features/photos/services/pictureCache.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { docFromText } from '../../../mobile-app/utils/richText/index.js';
import { createMediaDevice, fillDisk, jpegOf } from '../../support/mediaDevice.js';

const ENTRY = { id: 'walk', day: '2027-03-10', time: '09:30' };
const OWNER = { type: 'entry', id: ENTRY.id };
let device;
let vault;

beforeEach(async () => {
  device = await createMediaDevice();
  ({ vault } = device);
});

const picture = (name) => device.plainFile(name, jpegOf(name));
const add = (names, options) => photos.addPhotos(device, { ...OWNER, seed: ENTRY }, names.map(picture), options);
const stored = () => photos.loadPhotosOf(vault, OWNER);
const idsOf = (list) => list.map(({ mediaId }) => mediaId);

test('thirty photos begin an entry that is not stored yet, in order, and leave no plaintext', async () => {
  const { added } = await add(range(30).map(String));
  expect(added).toHaveLength(30);
  expect(idsOf(await photos.loadJournalPhotos(await device.restart()))).toEqual(idsOf(added));
  expect(device.plaintext.size).toBe(0);
});

test('a photo’s date and place are kept with it, and never applied to the entry', async () => {
  const exif = { DateTimeOriginal: '2020:01:02 03:04:05', GPSLatitude: 1, GPSLongitude: 2 };
  await photos.addPhotos(device, { ...OWNER, seed: ENTRY }, [{ ...picture('old'), exif }]);
  expect(await vault.get('entry', ENTRY.id)).toMatchObject({
    ...ENTRY,
    placeId: null,
    photos: [{ takenAt: '2020-01-02T03:04', position: { lat: 1, lng: 2 } }],
  });
});

test('a broken file and a full disk are named, and cost neither the text nor the other photos', async () => {
  const { body } = await vault.save('entry', { ...ENTRY, body: docFromText('Words') });
  fillDisk(device.chunks, 'write', 3);
  const { failures } = await photos.addPhotos(device, { ...OWNER, seed: ENTRY }, [
    device.plainFile('broken.jpg', 'text'),
    picture('fits.jpg'),
    picture('late.jpg'),
  ]);
  expect(failures.map(({ name, error }) => [name, error.messageKey])).toEqual([
    ['broken.jpg', 'photos.errors.unreadable'],
    ['late.jpg', 'common.errors.notSaved'],
  ]);
  expect(await vault.get('entry', ENTRY.id)).toMatchObject({ body, photos: [{}] });
  expect([device.chunks.files.size, device.plaintext.size]).toEqual([2, 0]);
});

test('stopping keeps what was added and deletes the picker’s other copies', async () => {
  const controller = new AbortController();
  await add(['a', 'b', 'c'], { signal: controller.signal, onProgress: () => controller.abort() });
  expect([(await stored()).length, device.plaintext.size]).toEqual([1, 0]);
});

test('undoing a removal puts the photo back in its place, beside what was added since', async () => {
  const { added } = await add(['a', 'b', 'c']);
  const { undo } = await photos.removePhoto(vault, (await stored())[1]);
  const later = await add(['d']);
  await undo();
  expect(idsOf(await stored())).toEqual(idsOf([...added, ...later.added]));
});

test('the cover is the first photo until one is chosen, and then survives reordering', async () => {
  await add(['a', 'b', 'c']);
  const [first, second, third] = await stored();
  expect(coverOf(await stored())).toEqual(first);
  await photos.chooseCover(vault, second);
  await photos.orderPhotos(vault, OWNER, [third.mediaId]);
  expect(idsOf(await stored())).toEqual(idsOf([third, first, second]));
  expect(coverOf(await stored()).mediaId).toBe(second.mediaId);
});

test('sharing an imported original hands over only its pixels', async () => {
  const original = device.plainFile('original', jpegOf('GPS 38.7 N'), 'image/jpeg');
  const { media } = await photos.storePhoto(device, original, { keepOriginal: true });
  expect(Buffer.from(await vault.media.read(media[0]))).toEqual(original.bytes());
  await photos.sharePicture(device, media[0]);
  expect(device.shared).toEqual([jpegOf('pixels 4096')]);
  expect([...device.plaintext]).toEqual([original]);
});

test('the cache lets go of the oldest pictures, and skips one that is no longer wanted', async () => {
  const ids = idsOf((await add(['a', 'b', 'c'])).added);
  const cache = createPictureCache(vault, { maxBytes: 100, atOnce: 1 });
  for (const id of ids) await cache.load(id);
  await expect(cache.load(ids[0], AbortSignal.abort())).rejects.toThrow(Cancelled);
  expect(ids.map((id) => Boolean(cache.peek(id)))).toEqual([false, true, true]);
});
