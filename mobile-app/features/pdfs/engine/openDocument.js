// Everything in this folder runs inside a WebView on a phone, and reaches the app only through
// `ports`: async functions whose arguments and results cross as JSON.
import './polyfills.js';

import { getDocument, PDFDataRangeTransport, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { fromBase64 } from '../../../utils/bytes.js';
import { readWhole } from './pieces.js';

// pdf.js shrinks any picture that would need more, before it reaches a canvas.
const LARGEST_PICTURE_BYTES = 64_000_000;

// pdf.js looks at every page's entry as it opens a file, so a small one may as well cross the bridge
// whole. In a large one the entries lie far apart, between pictures that are not needed yet.
const SMALL_FILE_BYTES = 4_000_000;
const RANGE_BYTES = 8 * 1024;

const FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'fonts', wasmUrl: 'wasm' };

// A page on a file:// origin may not fetch files, so the app reads them for it.
const bundledData = (readAsset) =>
  class {
    async fetch({ kind, filename }) {
      // pdf.js's own Helvetica is under the GPL. Without it, it draws with the phone's sans-serif.
      if (filename.startsWith('Liberation')) throw new Error(`${filename} is not bundled`);
      return fromBase64(await readAsset(`${FOLDERS[kind]}/${filename}`));
    }
  };

async function contentOf(file, ports, onFail) {
  if (file.size <= SMALL_FILE_BYTES) return { data: await readWhole(file, ports) };
  const range = new PDFDataRangeTransport(file.size, null);
  range.requestDataRange = (begin, end) =>
    ports
      .readRange(file.id, begin, end - begin)
      .then((base64) => range.onDataRange(begin, fromBase64(base64)))
      .catch(onFail);
  return { range, rangeChunkSize: RANGE_BYTES, disableAutoFetch: true, disableStream: true };
}

/**
 * Opens a PDF with pdf.js. It is given no address of any kind, and its scripting sandbox is not in
 * the app, so a file can neither load nor run anything.
 *
 * pdf.js would wait for ever on a range that cannot be read, so watch `failure`.
 * @param {{ id: string, size: number, password?: string }} file
 * @param parser From `startParser`. The file is read while it starts.
 * @returns {Promise<{ document, failure: Promise<never>, close: () => Promise<void> }>}
 */
export async function openDocument(file, ports, parser) {
  const { promise: failure, reject: fail } = Promise.withResolvers();
  const content = await contentOf(file, ports, fail);
  const task = getDocument({
    ...content,
    worker: await parser.worker,
    password: file.password,
    useWorkerFetch: false,
    // Android has no font as narrow as Times, so the bundled one is used on every phone.
    useSystemFonts: false,
    BinaryDataFactory: bundledData(ports.readAsset),
    canvasMaxAreaInBytes: LARGEST_PICTURE_BYTES,
    verbosity: VerbosityLevel.ERRORS,
  });
  const close = () => task.destroy().catch(() => {});
  try {
    return { document: await Promise.race([task.promise, failure]), failure, close };
  } catch (error) {
    close();
    throw error;
  }
}
