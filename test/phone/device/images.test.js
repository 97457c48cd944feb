import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from '../../../mobile-app/services/device/imagePicker.js';
import { imageTools } from '../../../mobile-app/services/device/imageTools.js';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../../mobile-app/services/device/plainFiles.js', () => ({
  plainFileAt: (uri, details) => ({ uri, ...details }),
}));

function bitmapOf(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///out.jpg', width: 3, height: 4 }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it('picks several photos in order, with their EXIF', async () => {
  launchImageLibraryAsync.mockImplementation(async () => ({
    assets: [{ uri: 'file:///1.heic', fileName: 'IMG_1.HEIC', exif: { Orientation: 6 } }],
  }));
  expect(await imagePicker.fromLibrary({ limit: 30 })).toMatchObject([
    { name: 'IMG_1.HEIC', exif: { Orientation: 6 } },
  ]);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 30,
    orderedSelection: true,
    exif: true,
  });
});

it('gives nothing when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.fromCamera()).toEqual([]);
});

it.each([
  [{ width: 3000, height: 4000 }, [[{ width: 540, height: 720 }]]],
  [{ width: 4032, height: 2269 }, [[{ width: 720, height: 405 }]]],
  [{ width: 9000, height: 2 }, [[{ width: 720, height: 1 }]]],
  [{ width: 300, height: 400 }, []],
])('fits %j by its longer side, never enlarging, and frees the bitmaps', async (size, resizes) => {
  const { image, context } = bitmapOf(size);
  expect(await imageTools.upright({ uri: 'file:///in' }, 720)).toEqual({
    uri: 'file:///out.jpg',
    mimeType: 'image/jpeg',
    width: 3,
    height: 4,
  });
  expect(context.resize.mock.calls).toEqual(resizes);
  expect(image.release).toHaveBeenCalledTimes(1 + resizes.length);
});

it('rejects what is not a picture', async () => {
  const { context } = bitmapOf({});
  context.renderAsync.mockRejectedValue(new Error('corrupt'));
  await expect(imageTools.upright({ uri: 'file:///in' }, 720)).rejects.toThrow('corrupt');
  expect(context.release).toHaveBeenCalled();
});
