// Everything in this folder runs inside a WebView on a phone, and reaches the app only through
// `ports`: async functions whose arguments and results cross as JSON.
import './polyfills.js';

import { getDocument, PDFDataRangeTransport, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { WorkerMessageHandler } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { fromBase64 } from '../../../utils/bytes.js';

// pdf.js shrinks any picture that would need more, before it reaches a canvas.
const LARGEST_PICTURE_BYTES = 64_000_000;

// pdf.js looks at every page's entry as it opens a file. In a large one they lie far apart, between
// pictures that need not cross the bridge yet. In a small one, fewer calls are quicker.
const rangeBytesFor = (size) => (size > 4_000_000 ? 8 : 256) * 1024;

const ERRORS_ONLY = 0;
const FOLDERS = { cMapUrl: 'cmaps', standardFontDataUrl: 'fonts', wasmUrl: 'wasm' };

const startThread = () =>
  new Promise((resolve, reject) => {
    const thread = new Worker(new URL('./parserWorker.js', window.location.href));
    thread.addEventListener('message', () => resolve(thread), { once: true });
    thread.addEventListener('error', reject, { once: true });
  });

/** A WebView may refuse a page on a file:// origin its worker. pdf.js then parses on this thread. */
async function startParser() {
  const port = await startThread().catch(() => null);
  if (!port) globalThis.pdfjsWorker = { WorkerMessageHandler };
  return { worker: new PDFWorker({ port, verbosity: ERRORS_ONLY }), stop: () => port?.terminate() };
}

// Nor may such a page fetch files, so the app reads them for it.
const bundledData = (readAsset) =>
  class {
    fetch = async ({ kind, filename }) => fromBase64(await readAsset(`${FOLDERS[kind]}/${filename}`));
  };

/**
 * Opens a PDF with pdf.js, which asks for only the ranges that it needs. It is given no address of
 * any kind, and its scripting sandbox is not in the app, so a file can neither load nor run anything.
 *
 * pdf.js would wait for ever on a range that cannot be read, so race its calls against `failure`.
 * @param {{ id: string, size: number, password?: string }} file
 * @returns {Promise<{ document, failure: Promise<never>, close: () => void }>}
 */
export async function openDocument(file, { readRange, readAsset }) {
  const { worker, stop } = await startParser();
  const range = new PDFDataRangeTransport(file.size, null);
  const failure = new Promise((_, fail) => {
    range.requestDataRange = (begin, end) =>
      readRange(file.id, begin, end - begin)
        .then((base64) => range.onDataRange(begin, fromBase64(base64)))
        .catch(fail);
  });

  const task = getDocument({
    worker,
    range,
    rangeChunkSize: rangeBytesFor(file.size),
    password: file.password,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    useSystemFonts: false,
    BinaryDataFactory: bundledData(readAsset),
    canvasMaxAreaInBytes: LARGEST_PICTURE_BYTES,
    verbosity: ERRORS_ONLY,
  });
  const close = () => void task.destroy().then(stop, stop);
  try {
    return { document: await Promise.race([task.promise, failure]), failure, close };
  } catch (error) {
    stop();
    throw error;
  }
}
