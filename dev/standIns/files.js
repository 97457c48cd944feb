import { safeFileName } from '../../mobile-app/utils/fileNames.js';
import { chooseFiles, plainFileOf } from './browserFiles.js';

async function download({ blob, name }) {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

export const files = {
  pick: chooseFiles,
  share: download,
  /** A page cannot see its downloads, so the bytes that it handed over stand for the saved copy. */
  async save(file) {
    await download(file);
    return { size: file.size, read: file.read };
  },

  async create(name, type) {
    const file = plainFileOf(new Blob([], { type }), safeFileName(name));
    file.append = async (bytes) => {
      await file.release();
      Object.assign(file, plainFileOf(new Blob([file.blob, bytes], { type }), file.name));
    };
    return file;
  },
};
