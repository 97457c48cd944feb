import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { whileAway } from './excursions.js';
import { plainFileAt } from './plainFiles.js';

// At full quality the system copies the file as it is, HEIC included, and compresses nothing twice.
const OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };

async function picturesFrom(launch, options) {
  const { assets } = await whileAway(() => launch({ ...OPTIONS, ...options }));
  return (assets ?? []).map(({ uri, fileName, mimeType, exif }) =>
    Object.assign(plainFileAt(uri, { name: fileName, mimeType }), { exif }),
  );
}

/**
 * Pictures as they were taken: pass them through `imageTools.upright`, and release them.
 * Both calls give an empty list when cancelled.
 * @typedef {object} ImagePicker
 * @property {(options?: { limit?: number }) => Promise<PickedPicture[]>} fromLibrary
 *   The system's picker, which needs no permission.
 * @property {() => Promise<PickedPicture[]>} fromCamera Needs the camera permission.
 *
 * @typedef {import('./plainFiles.js').PlainFile & { exif?: object }} PickedPicture
 */
export const imagePicker = {
  fromLibrary: ({ limit = 1 } = {}) =>
    picturesFrom(launchImageLibraryAsync, {
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),

  fromCamera: () => picturesFrom(launchCameraAsync),
};
