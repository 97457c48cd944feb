// The jobs that read a PDF. Each takes the open document, its details and the ports.
import { LRUCache } from 'lru-cache';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { toBase64 } from '../../../utils/bytes.js';
import { inBatches, range } from '../../../utils/collections.js';
import { embeddedLines } from '../model/embeddedLines.js';
import { LIMITS } from '../model/pages.js';
import { textOf } from '../model/pageText.js';
import { hasLittleText } from '../model/recognisedLines.js';
import { readContents } from './destinations.js';
import { openDocument } from './openDocument.js';
import { startParser } from './parser.js';
import { serveJobs } from './serveJobs.js';

// One whose text is being read, and one whose pages are on screen.
const OPEN_DOCUMENTS = 2;
const PAGES_AT_ONCE = 50;
const JPEG_QUALITY = 0.85;

const PICTURE_OPERATIONS = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];

async function measurePage(document, index) {
  const { view, rotate } = await document.getPage(index + 1);
  return { view: [...view], rotation: rotate };
}

async function measurePages(document, _, { reportProgress }) {
  if (document.numPages > LIMITS.pages) throw new Error('pdfs.errors.tooLong');
  const pages = [];
  for (const batch of inBatches(range(document.numPages), PAGES_AT_ONCE)) {
    pages.push(...(await Promise.all(batch.map((index) => measurePage(document, index)))));
    await reportProgress(pages.length / document.numPages);
  }
  return pages;
}

const hasPicture = async (page) =>
  (await page.getOperatorList()).fnArray.some((operation) => PICTURE_OPERATIONS.includes(operation));

async function readLines(document, { page }) {
  try {
    return embeddedLines((await (await document.getPage(page + 1)).getTextContent()).items);
  } catch {
    // A page whose text is damaged may still draw, and can then be recognised.
    return [];
  }
}

async function readPageText(document, index) {
  const page = await document.getPage(index + 1);
  const text = textOf(await readLines(document, { page: index }));
  const isScan = text === '' || (hasLittleText(text) && (await hasPicture(page)));
  page.cleanup();
  return { text, isScan };
}

async function readText(document, { pages }) {
  const texts = [];
  for (const page of pages) texts.push(await readPageText(document, page));
  return texts;
}

async function drawPage(document, { sheet, longestSide }) {
  const page = await document.getPage(sheet.page + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longestSide / Math.max(width, height), rotation: sheet.rotation });
  const easel = document.canvasFactory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  try {
    // Drawing for display waits for animation frames, which a hidden WebView may never get.
    await page.render({ canvas: easel.canvas, viewport, intent: 'print' }).promise;
    const blob = await new Promise((resolve) => easel.canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
    const jpeg = toBase64(new Uint8Array(await blob.arrayBuffer()));
    return { jpeg, scale: viewport.scale * viewport.userUnit };
  } finally {
    document.canvasFactory.destroy(easel);
    page.cleanup();
  }
}

const JOBS = { measurePages, readLines, readText, drawPage, readContents };

export async function serveReadingJobs(ports) {
  const parser = startParser();
  const documents = new LRUCache({ max: OPEN_DOCUMENTS, dispose: ({ close }) => close() });
  async function open(file) {
    const opened = await openDocument(file, ports, parser);
    documents.set(file.id, opened);
    opened.failure.catch((error) => {
      opened.failJob?.(error);
      // A read that outlives its job fails, and the next job must not inherit that.
      if (documents.peek(file.id) === opened) documents.delete(file.id);
    });
    return opened;
  }

  await serveJobs(ports, async (name, { file, ...details }) => {
    const opened = documents.get(file.id) ?? (await open(file));
    try {
      // Racing each job against `failure` would keep every page's picture for as long as the file is open.
      return await new Promise((resolve, reject) => {
        opened.failJob = reject;
        JOBS[name](opened.document, details, ports).then(resolve, reject);
      });
    } catch (error) {
      documents.delete(file.id);
      throw error;
    }
  });
  await Promise.all([...documents.values()].map(({ close }) => close()));
  await parser.stop();
}
