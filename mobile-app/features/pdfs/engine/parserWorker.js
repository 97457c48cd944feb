import './polyfills.js';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// Expo compiles `import.meta` to this, but sets it up only on the main thread. Without it the
// decoders for black-and-white scans throw, and such pages come out blank.
globalThis.__ExpoImportMetaRegistry ??= { url: globalThis.location.href };
