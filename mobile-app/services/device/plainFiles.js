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

/** @returns {PlainFile} */
export function plainFileAt(uri, { name, mimeType } = {}) {
  const file = new File(uri);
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
      if (file.exists) file.delete();
    },
  };
}

/** @returns {PlainFile & { append: (bytes: Uint8Array) => Promise }} An empty file of that name. */
export function createScratchFile(name, mimeType) {
  const file = new File(scratchFolder(), cipher.randomId(), name);
  file.create({ intermediates: true });
  return Object.assign(plainFileAt(file.uri, { name, mimeType }), {
    append: async (bytes) => file.write(bytes, { append: true }),
  });
}
