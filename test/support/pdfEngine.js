// The real engines in Node, behind ports that pass only JSON, as a phone's bridge does.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { concatBytes } from '@noble/hashes/utils.js';

import { openDocument } from '../../mobile-app/features/pdfs/engine/openDocument.js';
import { startParser } from '../../mobile-app/features/pdfs/engine/parser.js';
import { serveReadingJobs } from '../../mobile-app/features/pdfs/engine/readingJobs.js';
import { serveWritingJobs } from '../../mobile-app/features/pdfs/engine/writing/writingJobs.js';
import { importFiles } from '../../mobile-app/features/pdfs/services/importing.js';
import { createWorkshop } from '../../mobile-app/features/pdfs/services/workshop.js';
import { sourceOfBytes, toBase64 } from '../../mobile-app/utils/bytes.js';
import { INTER } from './pdfFiles.js';
import { createTestVault } from './testVault.js';

const { resolve } = createRequire(import.meta.url);

const readAsset = async (name) =>
  toBase64(
    name === 'textFont' ? INTER : readFileSync(resolve(`pdfjs-dist/${name.replace('fonts', 'standard_fonts')}`)),
  );

const asJson = (value) => JSON.parse(JSON.stringify({ value })).value;

const acrossBridge =
  (port) =>
  (...parameters) =>
    port(...asJson(parameters)).then(asJson, ({ message }) => Promise.reject(new Error(message)));

const bridged = (ports) =>
  Object.fromEntries(Object.entries({ ...ports, readAsset }).map(([name, port]) => [name, acrossBridge(port)]));

/** A vault and all that the PDF services need. `plaintext` holds the files that have not been released. */
export async function createPdfTools(overrides) {
  const plaintext = new Set();
  function plainFile(name, bytes = new Uint8Array()) {
    const hold = (content) => Object.assign(file, sourceOfBytes(content), { bytes: content });
    const file = {
      name,
      append: async (more) => hold(concatBytes(file.bytes, more)),
      release: async () => plaintext.delete(file),
    };
    plaintext.add(file);
    return hold(bytes);
  }

  const workshop = createWorkshop();
  serveReadingJobs(bridged(workshop.reading.ports));
  serveWritingJobs(bridged(workshop.writing.ports));
  const files = { create: async (name) => plainFile(name) };
  const tools = { ...(await createTestVault()), workshop, files, plainFile, plaintext, ...overrides };
  tools.add = async (bytes, options) =>
    (await importFiles(tools, [plainFile('Paper.pdf', bytes)], options)).imported[0];
  return tools;
}

/** Bytes as a pdf.js document. */
export async function openBytes(bytes) {
  const readRange = async (_, offset, length) => toBase64(bytes.subarray(offset, offset + length));
  return (await openDocument({ id: 'file', size: bytes.length }, { readRange, readAsset }, startParser())).document;
}
