import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { safeFileName } from '../../utils/fileNames.js';
import { whileAway } from './excursions.js';
import { createScratchFile, plainFileAt } from './plainFiles.js';

/**
 * Plaintext files on their way into and out of the app.
 * @typedef {object} Files
 * @property {(options: { types?: string[], multiple?: boolean }) => Promise<PlainFile[]>} pick
 *   Empty when cancelled.
 * @property {(name: string, mimeType: string) => Promise<PlainFile & { append }>} create
 *   A file to fill and then share or save. Any text will do as its name. Release it afterwards.
 * @property {(file: PlainFile) => Promise} share
 * @property {(file: PlainFile) => Promise<boolean>} save Into a folder that the person chooses.
 *   False when cancelled.
 */
export const files = {
  async pick({ types = ['*/*'], multiple = false }) {
    const { assets } = await whileAway(() => getDocumentAsync({ type: types, multiple, copyToCacheDirectory: true }));
    return (assets ?? []).map((asset) => plainFileAt(asset.uri, asset));
  },

  create: async (name, mimeType) => createScratchFile(safeFileName(name), mimeType),

  share: ({ uri, mimeType }) => whileAway(() => shareAsync(uri, { mimeType })),

  async save({ uri }) {
    try {
      await new File(uri).copy(await whileAway(() => Directory.pickDirectoryAsync()));
      return true;
    } catch (error) {
      if (/CANCEL/.test(error.code)) return false;
      throw error;
    }
  },
};
