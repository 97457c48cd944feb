// This build of zip.js needs no WebAssembly or Blob, only the web streams that Expo gives Hermes.
// Its version is pinned: 2.54 holds an import() of a variable, which Hermes cannot compile.
import { concatBytes } from '@noble/hashes/utils.js';
import { configure, Reader, ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import { sourceOfBytes, textToBytes } from '../../../utils/bytes.js';
import { sumBy } from '../../../utils/collections.js';

const PIECE_BYTES = 256 * 1024;

configure({ useWebWorkers: false, chunkSize: PIECE_BYTES });

class SourceReader extends Reader {
  constructor(source) {
    super();
    this.source = source;
    this.size = source.size;
  }

  // A copy, since zip.js takes an array's whole buffer to be its own.
  async readUint8Array(offset, length) {
    return new Uint8Array(await this.source.read(offset, length));
  }
}

/** A stream into `write`. zip.js reports a failed write in words of its own, so `rethrow` brings ours back. */
function sinkOf(write) {
  let failure;
  async function tryWrite(bytes) {
    try {
      await write(bytes);
    } catch (error) {
      throw (failure = error);
    }
  }
  return { stream: new WritableStream({ write: tryWrite }), rethrow: (error) => Promise.reject(failure ?? error) };
}

/**
 * The files in a zip of any size. Only its directory is read until one is `pour`ed, piece by piece.
 * @param {import('../../../utils/bytes.js').ByteSource} source
 * @returns {Promise<{ path: string, size: number, pour: (write: (bytes) => any) => Promise }[]>}
 */
export async function readZip(source) {
  const entries = await new ZipReader(new SourceReader(source), { checkSignature: true }).getEntries();
  return entries
    .filter(({ directory }) => !directory)
    .map((entry) => ({
      path: entry.filename.replace(/\\/g, '/'),
      size: entry.uncompressedSize,
      pour(write) {
        const { stream, rethrow } = sinkOf(write);
        return entry.getData(stream).catch(rethrow);
      },
    }));
}

/** Writes a zip through `append` as it goes. Wait for each file before adding the next. */
export function writeZip(append) {
  // Each file comes as several small pieces, and each append opens the file anew.
  const waiting = [];
  const flush = () => append(concatBytes(...waiting.splice(0)));
  const { stream, rethrow } = sinkOf(async (bytes) => {
    waiting.push(bytes);
    if (sumBy(waiting, ({ length }) => length) >= PIECE_BYTES) await flush();
  });
  const zip = new ZipWriter(stream);
  const add = (path, source, options) => zip.add(path, new SourceReader(source), options).catch(rethrow);
  return {
    addText: (path, text, lastModDate) => add(path, sourceOfBytes(textToBytes(text)), { lastModDate }),
    addMedia: (path, source, lastModDate) => add(path, source, { lastModDate, level: 0 }),
    close: () => zip.close().then(flush, rethrow),
  };
}
