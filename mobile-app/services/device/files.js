import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { safeFileName } from '../../utils/fileNames.js';
import { whileAway } from './excursions.js';
import { createScratchFile, lend, plainFileAt } from './plainFiles.js';

/** iOS hands over a copy, in a folder that it soon empties. Android lends the person's own file. */
async function fill(copy, picked) {
  if (Platform.OS === 'ios') return picked.move(new File(copy.uri), { overwrite: true });
  await picked.copy(new File(copy.uri), { overwrite: true });
  // From a provider that can only stream, the library copies nothing and calls that a success.
  return copy.size === 0 && copy.append(await picked.bytes());
}

/** Not the picker's own copying, which freezes Android for a large file and leaves a second plain one on iOS. */
async function copiesOf(assets) {
  const copies = [];
  try {
    for (const { uri, name, mimeType } of assets) {
      copies.push(Object.assign(createScratchFile(safeFileName(name), mimeType), { name }));
      await fill(copies.at(-1), new File(uri));
    }
    return copies;
  } catch (error) {
    await Promise.all(copies.map((copy) => copy.release()));
    throw error;
  }
}

/** A copy takes its source's name and fails if that is taken, so the source borrows a free one meanwhile. */
async function copyInto(folder, file) {
  const { name } = file;
  const before = new Map(folder.list().map((item) => [item.uri, item.name]));
  const taken = new Set(before.values());
  let free = name;
  for (let count = 2; taken.has(free); count += 1) free = name.replace(/(\.[^.]*)?$/, `-${count}$1`);
  if (free !== name) file.rename(free);
  try {
    await file.copy(folder);
  } finally {
    if (free !== name) file.rename(name);
  }
  // An Android folder may give the copy a name or an address of its own.
  const added = folder.list().filter((item) => !before.has(item.uri));
  return added.find((item) => item.name === free) ?? added[0];
}

/**
 * Plaintext files on their way into and out of the app.
 * @typedef {object} Files
 * @property {(options: { types?: string[], multiple?: boolean }) => Promise<PlainFile[]>} pick
 *   Empty when cancelled.
 * @property {(name: string, mimeType: string) => Promise<PlainFile & { append }>} create
 *   A file to fill and then share or save. Any text will do as its name. Release it afterwards.
 * @property {(file: PlainFile) => Promise} share
 * @property {(file: PlainFile) => Promise<ByteSource | null>} save Into a folder that the person chooses.
 *   Gives the saved copy, or null when cancelled.
 */
export const files = {
  async pick({ types = ['*/*'], multiple = false }) {
    const { assets } = await whileAway(() => getDocumentAsync({ type: types, multiple, copyToCacheDirectory: false }));
    return copiesOf(assets ?? []);
  },

  create: async (name, mimeType) => createScratchFile(safeFileName(name), mimeType),

  share({ uri, mimeType }) {
    // Android's sheet can return before the chosen app has opened the file.
    if (Platform.OS === 'android') lend(uri);
    return whileAway(() => shareAsync(uri, { mimeType }));
  },

  async save({ uri }) {
    try {
      const copy = await copyInto(await whileAway(() => Directory.pickDirectoryAsync()), new File(uri));
      const { size, read } = plainFileAt(copy.uri);
      return { size, read };
    } catch (error) {
      if (/CANCEL/.test(error.code)) return null;
      throw error;
    }
  },
};
