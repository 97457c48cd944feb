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
      if (Math.max(image.width, image.height) > longestSide) {
        context.resize(image.width >= image.height ? { width: longestSide } : { height: longestSide });
        image = hold(await context.renderAsync());
      }
      const { width, height, ...saved } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return Object.assign(plainFileAt(saved.uri, { mimeType: 'image/jpeg' }), { width, height });
    } finally {
      for (const native of held) native.release();
    }
  },
};
