// A phone gets zip.js's React Native build, which needs only the web streams that Expo gives Hermes.
import { configure, Reader, ZipReader, ZipWriter } from '@zip.js/zip.js';

import { sourceOfBytes, textToBytes } from '../../../utils/bytes.js';

configure({ useWebWorkers: false, chunkSize: 512 * 1024 });

class SourceReader extends Reader {
  constructor(source) {
    super();
    this.source = source;
    this.size = source.size;
  }

  readUint8Array(offset, length) {
    return this.source.read(offset, length);
  }
}

/**
 * The files in a zip of any size. Only its directory is read until one is `pour`ed, piece by piece.
 * @param {import('../../../utils/bytes.js').ByteSource} source
 * @returns {Promise<{ path: string, size: number, pour: (write: (bytes) => any) => Promise }[]>}
 */
export async function readZip(source) {
  const entries = await new ZipReader(new SourceReader(source)).getEntries();
  return entries
    .filter(({ directory }) => !directory)
    .map((entry) => ({
      path: entry.filename.replace(/\\/g, '/'),
      size: entry.uncompressedSize,
      pour: (write) => entry.getData(new WritableStream({ write: (bytes) => write(bytes) })),
    }));
}

/** Writes a zip through `append` as it goes. Wait for each file before adding the next. */
export function writeZip(append) {
  const zip = new ZipWriter(new WritableStream({ write: (bytes) => append(bytes) }));
  return {
    addText: (path, text, lastModDate) =>
      zip.add(path, new SourceReader(sourceOfBytes(textToBytes(text))), { lastModDate }),
    addMedia: (path, source, lastModDate) => zip.add(path, new SourceReader(source), { lastModDate, level: 0 }),
    close: () => zip.close(),
  };
}
