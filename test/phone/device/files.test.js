import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../../../mobile-app/services/device/files.js';
import { plainFileAt, scratchFolder } from '../../../mobile-app/services/device/plainFiles.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.useFakeTimers();

const scratchFiles = () =>
  scratchFolder()
    .list()
    .flatMap((folder) => folder.list());

function documentNamed(name) {
  const file = new File(Paths.document, 'picked');
  file.create({ overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  return { uri: file.uri, name, mimeType: 'application/pdf' };
}

it('a picked file leaves no copy once it is released, and Android’s original stays', async () => {
  const asset = documentNamed('Lease: [signed].pdf');
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  const [file] = await files.pick({});
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  expect([file.name, ...(await file.read(0, 9))]).toEqual([asset.name, 1, 2, 3]);
  await file.release();
  expect([scratchFiles(), new File(asset.uri).exists]).toEqual([[], Platform.OS === 'android']);
});

it('a pick that is cancelled, or fails part way, leaves nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick({})).toEqual([]);
  getDocumentAsync.mockResolvedValue({ assets: [documentNamed('One.pdf'), { uri: 'file:///gone', name: 'Two.pdf' }] });
  await expect(files.pick({ multiple: true })).rejects.toThrow();
  expect(scratchFiles()).toEqual([]);
});

it('releasing never deletes a file of another app’s', async () => {
  const original = new File('content://media/1');
  original.create({ intermediates: true });
  await plainFileAt(original.uri).release();
  expect(original.exists).toBe(true);
});

it('a shared file waits for the other app on Android, and then goes', async () => {
  const file = await files.create('Memo.m4a', 'audio/mp4');
  await files.share(file);
  await file.release();
  expect(new File(file.uri).exists).toBe(Platform.OS === 'android');
  jest.runOnlyPendingTimers();
  expect(new File(file.uri).exists).toBe(false);
});

it('a name with brackets gives an address that Android takes', async () => {
  const file = await files.create('Lease [signed] é.pdf', 'application/pdf');
  expect(file.uri).toMatch(/^[\w:/%.-]+$/);
  expect(new File(file.uri).name).toBe('Lease [signed] é.pdf');
});

it('saving under a name that is taken keeps both files', async () => {
  const folder = new Directory(Paths.document, 'Chosen');
  folder.create();
  Directory.pickDirectoryAsync = async () => folder;
  const file = await files.create('Journal.zip', 'application/zip');
  await file.append(Uint8Array.of(1, 2, 3));
  await files.save(file);
  const copy = await files.save(file);
  expect([copy.size, ...(await copy.read(1, 5))]).toEqual([3, 2, 3]);
  expect(folder.list().map(({ name }) => name)).toEqual(expect.arrayContaining(['Journal.zip', 'Journal-2.zip']));
  expect(new File(file.uri).exists).toBe(true);
});
