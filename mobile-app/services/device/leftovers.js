import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { scratchFolder } from './plainFiles.js';

const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'mlkit_docscan_ui_client'];

/** Each folder that libraries leave plaintext in, with the names of what they leave. */
function haunts() {
  const everywhere = [scratchFolder(), ...CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name))];
  const onIos = () => [
    [Paths.document, /^DOCUMENT_SCAN_/],
    // The system's own copy of a picked document.
    [new Directory(Paths.document.parentDirectory, 'tmp'), /-Inbox$/],
  ];
  return [...everywhere.map((folder) => [folder, /./]), ...(Platform.OS === 'ios' ? onIos() : [])];
}

async function listAll() {
  const lists = await Promise.allSettled(
    haunts().map(async ([folder, names]) =>
      folder.exists ? folder.list().filter(({ name }) => names.test(name)) : [],
    ),
  );
  return lists.flatMap(({ value = [] }) => value);
}

let hasLooked = false;

/**
 * Plaintext that pickers, the image tools, the scanner and sharing left when the app was last killed.
 * @typedef {object} Leftovers
 * @property {() => Promise<{ release: () => Promise }[]>} find Only the first call after launch finds
 *   any, since what is there later is in use. Recordings are not among them: see `recorder.takes`.
 * @property {() => Promise} clear Deletes all of it, in use or not.
 */
export const leftovers = {
  async find() {
    if (hasLooked) return [];
    hasLooked = true;
    return (await listAll()).map((item) => ({ release: async () => item.delete() }));
  },

  async clear() {
    for (const item of await listAll()) item.delete();
  },
};
