import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../../../mobile-app/services/device/files.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));
jest.useFakeTimers();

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
