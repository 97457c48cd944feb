import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { cipher } from './cipher.js';

/** Holds the plaintext that the system needs as a file, for sharing or recognition. */
export const scratchFolder = () => new Directory(Paths.cache, 'scratch');

/**
 * A plaintext file from a picker, the camera or the recorder.
 * @typedef {import('../../utils/bytes.js').ByteSource & PlainFileDetails} PlainFile
 *
 * @typedef {object} PlainFileDetails
 * @property {string} name
 * @property {string} uri
 * @property {string | null} mimeType
 * @property {() => Promise} release Deletes our copy. Call it once the content is encrypted.
 */

const LOAN_MS = 5 * 60_000;
const lentUris = new Set();

/** Lets a file outlive its release by a few minutes, for another app that has yet to read it. */
export const lend = (uri) => void lentUris.add(uri);

/** @returns {PlainFile} */
export function plainFileAt(uri, { name, mimeType } = {}) {
  const file = new File(uri);
  // Android's photo picker hands over the original, as a content:// address, when it does not know its type.
  const remove = () => void (uri.startsWith('file:') && file.exists && file.delete());
  return {
    uri,
    name: name ?? file.name,
    mimeType: mimeType ?? (file.type || null),
    get size() {
      return file.size;
    },
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.max(0, Math.min(length, handle.size - offset)));
      } finally {
        handle.close();
      }
    },
    async release() {
      if (lentUris.has(uri)) setTimeout(remove, LOAN_MS);
      else remove();
    },
  };
}

/** @returns {PlainFile & { append: (bytes: Uint8Array) => Promise }} An empty file of that name. */
export function createScratchFile(name, mimeType) {
  // The library leaves square brackets unescaped, and Android refuses such an address.
  const file = new File(`${Paths.join(scratchFolder(), cipher.randomId())}/${encodeURIComponent(name)}`);
  file.create({ intermediates: true });
  return Object.assign(plainFileAt(file.uri, { name, mimeType }), {
    append: async (bytes) => file.write(bytes, { append: true }),
  });
}
