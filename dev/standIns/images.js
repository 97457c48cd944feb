import { fromBase64 } from '../../mobile-app/utils/bytes.js';
import { chooseFiles, plainFileOf } from './browserFiles.js';

/** The tags that a phone's picker reads, in its spelling. */
async function exifOf(blob) {
  const { default: ExifReader } = await import('exifreader');
  const { exif, gps } = ExifReader.load(await blob.arrayBuffer(), { expanded: true });
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
  };
}

async function choosePictures({ limit = 1 } = {}) {
  const chosen = await chooseFiles({ types: ['image/*'], multiple: limit > 1 });
  return Promise.all(
    chosen.slice(0, limit).map(async (file) => ({ ...file, exif: await exifOf(file.blob).catch(() => null) })),
  );
}

export const imagePicker = { fromLibrary: choosePictures, fromCamera: () => choosePictures() };

export const imageTools = {
  async upright({ blob }, longestSide, quality = 0.85) {
    const bitmap = await createImageBitmap(blob);
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const brush = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
    brush.fillRect(0, 0, width, height);
    brush.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    // Not toBlob, which waits up to a second for the page to be idle.
    const bytes = fromBase64(canvas.toDataURL('image/jpeg', quality).split(',')[1]);
    return {
      ...plainFileOf(new Blob([bytes], { type: 'image/jpeg' }), 'picture.jpg'),
      width,
      height,
    };
  },
};

/** The browser keeps picked files in memory, so a reload leaves none. */
export const leftovers = { find: async () => [], clear: async () => {} };
