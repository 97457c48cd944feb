import { Platform } from 'react-native';

import { leftovers } from '../../../mobile-app/services/device/leftovers.js';

const mockDisk = new Set();

jest.mock('../../../mobile-app/services/device/cipher.js', () => ({}));
jest.mock('expo-file-system', () => {
  function Directory(parent, name) {
    const path = `${parent.path}${name}/`;
    const list = () =>
      [...mockDisk]
        .filter((file) => file.startsWith(path))
        .map((file) => ({ name: file.slice(path.length), delete: () => mockDisk.delete(file) }));
    return { path, parentDirectory: parent, exists: true, list };
  }
  return {
    Directory,
    Paths: { cache: Directory({ path: '' }, 'cache'), document: Directory({ path: '' }, 'document') },
  };
});

it('finds the plaintext of an earlier run, once, and never the vault or a recording', async () => {
  const kept = [
    'document/SQLite',
    'document/media',
    'document/Audio',
    'document/ExpoAudio',
    'cache/ExponentAsset-1.ttf',
  ];
  const onIos = Platform.OS === 'ios' ? ['document/DOCUMENT_SCAN_0_20270310.jpg', 'tmp/app.morrowleaf-Inbox'] : [];
  const cached = ['scratch', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'].map((folder) => `cache/${folder}/1`);
  for (const file of [...kept, ...onIos, ...cached]) mockDisk.add(file);

  const found = await leftovers.find();
  mockDisk.add('cache/ImagePicker/in use');
  for (const file of [...found, ...(await leftovers.find())]) await file.release();
  expect([...mockDisk]).toEqual([...kept, 'cache/ImagePicker/in use']);
});
