import { fromBase64 } from '../../mobile-app/utils/bytes.js';
import { inBatches, range } from '../../mobile-app/utils/collections.js';
import { createBrushes, HEIGHT, WIDTH } from './brushes.js';
import { createRandom } from './random.js';
import { saveAll } from './saveAll.js';
import { SCENES } from './scenes.js';

const ONE_PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mPsjvn2HwAFzQLeWHkYwAAAAABJRU5ErkJggg==';
const ASPECT = WIDTH / HEIGHT;

/** One of `SCENES` as `{ bytes, mimeType }`. Node has no canvas and shows nothing, so there it is one pixel. */
async function drawPicture(scene, width) {
  if (!globalThis.document) return { bytes: fromBase64(ONE_PIXEL), mimeType: 'image/png' };
  const canvas = Object.assign(document.createElement('canvas'), { width, height: width / ASPECT });
  const context = canvas.getContext('2d');
  context.scale(width / WIDTH, width / WIDTH);
  SCENES[scene](createBrushes(context, createRandom(scene.length)));
  return { bytes: fromBase64(canvas.toDataURL('image/jpeg', 0.85).split(',')[1]), mimeType: 'image/jpeg' };
}

const photoOf = ({ id }) => ({ mediaId: id, thumbnailId: id, aspect: ASPECT });

/** Stores one of `SCENES`, and returns it as one of an entry's `photos`. */
export async function samplePhoto(vault, scene, fields) {
  const { bytes, mimeType } = await drawPicture(scene, 1000);
  const media = await vault.save('media', await vault.media.store(bytes, { kind: 'photo', mimeType }));
  return { ...photoOf(media), ...fields };
}

/** Many photos of a thumbnail's size. Each ends in its own number, so that no cache can share them. */
export async function samplePhotos(vault, count) {
  const pictures = await Promise.all(Object.keys(SCENES).map((scene) => drawPicture(scene, 720)));
  function store(index) {
    const { bytes, mimeType } = pictures[index % pictures.length];
    const numbered = new Uint8Array(bytes.length + 2);
    numbered.set(bytes);
    numbered.set([index >> 8, index], bytes.length);
    return vault.media.store(numbered, { kind: 'photo', mimeType });
  }
  const stored = [];
  for (const batch of inBatches(range(count), 50)) stored.push(...(await Promise.all(batch.map(store))));
  return (await saveAll(vault, 'media', stored)).map(photoOf);
}
