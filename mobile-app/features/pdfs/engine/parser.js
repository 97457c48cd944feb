import './polyfills.js';

import { PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Not an `import()`: a WebView that cannot load the worker's file may not load that one either.
import { WorkerMessageHandler } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

const SLOWEST_START_MS = 8000;

/** Null if it fails, or never answers. */
async function startThread() {
  const thread = new Worker(new URL('./parserWorker.js', window.location.href));
  const hasStarted = await new Promise((resolve) => {
    thread.addEventListener('message', () => resolve(true), { once: true });
    thread.addEventListener('error', () => resolve(false), { once: true });
    setTimeout(resolve, SLOWEST_START_MS, false);
  });
  if (hasStarted) return thread;
  thread.terminate();
  return null;
}

/** A WebView may refuse a page on a file:// origin its worker. pdf.js then parses on this thread. */
function workerOn(port) {
  if (!port) globalThis.pdfjsWorker = { WorkerMessageHandler };
  return new PDFWorker({ port, verbosity: VerbosityLevel.ERRORS });
}

/** The half of pdf.js that reads files. It is slow to start, and one serves any number of documents. */
export function startParser() {
  const thread = startThread().catch(() => null);
  return { worker: thread.then(workerOn), stop: async () => (await thread)?.terminate() };
}
