import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { plainFileAt } from './plainFiles.js';

/**
 * @typedef {object} ImageTools
 * @property {(file: PlainFile, longestSide: number, quality?: number) => Promise<UprightPicture>} upright
 *   A new JPEG with its EXIF orientation applied and no metadata, never enlarged. It rejects what
 *   is not a picture. Release both files afterwards.
 *
 * @typedef {import('./plainFiles.js').PlainFile} PlainFile
 * @typedef {PlainFile & { width: number, height: number }} UprightPicture
 */
export const imageTools = {
  async upright({ uri }, longestSide, quality = 0.85) {
    // Each holds a whole bitmap, which is too much to leave to the garbage collector.
    const held = [];
    const hold = (native) => held[held.push(native) - 1];
    try {
      const context = hold(ImageManipulator.manipulate(uri));
      let image = hold(await context.renderAsync());
      const scale = longestSide / Math.max(image.width, image.height);
      if (scale < 1) {
        // Given one side, Android rounds the other down, even to nothing, and iOS leaves a pale last line.
        const scaled = (side) => Math.max(1, Math.round(side * scale));
        context.resize({ width: scaled(image.width), height: scaled(image.height) });
        image = hold(await context.renderAsync());
      }
      const { width, height, ...saved } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return Object.assign(plainFileAt(saved.uri, { mimeType: 'image/jpeg' }), { width, height });
    } finally {
      for (const native of held) native.release();
    }
  },
};
