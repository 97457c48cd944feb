import wasm from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';
import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import 'tesseract.js/dist/worker.min.js';

// The worker loads a core of its own only when it finds none here.
globalThis.TesseractCore = (options) => createCore({ ...options, locateFile: () => wasm });
