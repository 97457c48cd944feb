import { Directory, File, Paths } from 'expo-file-system';

const folder = (...path) => new Directory(Paths.document, 'media', ...path);
const chunkFile = (fileId, index) => new File(folder(fileId), String(index));

/**
 * Encrypted media on disk: numbered chunks, grouped by file.
 * @typedef {object} Chunks
 * @property {(fileId: string, index: number, bytes: Uint8Array) => Promise} write
 * @property {(fileId: string, index: number) => Promise<Uint8Array | null>} read
 * @property {(fileId: string) => Promise} remove All of a file's chunks, if it has any.
 * @property {() => Promise<string[]>} fileIds
 * @property {() => Promise<number>} freeBytes
 */
export const chunks = {
  async write(fileId, index, bytes) {
    const file = chunkFile(fileId, index);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  async read(fileId, index) {
    const file = chunkFile(fileId, index);
    return file.exists ? file.bytes() : null;
  },

  async remove(fileId) {
    if (folder(fileId).exists) folder(fileId).delete();
  },

  fileIds: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],

  freeBytes: async () => Paths.availableDiskSpace,
};
