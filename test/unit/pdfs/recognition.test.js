import { cornersOf, shownBoundsOf } from '../../../mobile-app/features/pdfs/model/geometry.js';
import { sheetOf } from '../../../mobile-app/features/pdfs/model/pages.js';
import { readPendingPages } from '../../../mobile-app/features/pdfs/services/reading.js';
import { findMatches, searchPdfs } from '../../../mobile-app/features/pdfs/services/searching.js';
import {
  loadReadings,
  loadRecognisedLines,
  retryFailedPages,
} from '../../../mobile-app/features/pdfs/services/texts.js';
import { bytesToText, textToBytes, toBase64 } from '../../../mobile-app/utils/bytes.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { createPdfTools } from '../../support/pdfEngine.js';
import { textPdf } from '../../support/pdfFiles.js';

const word = (text, x) => ({ text, confidence: 1, box: { x, y: 100, width: 180, height: 40 } });
const LETTER = { lines: [{ words: [word('Permit', 100), word('approved', 300)] }] };
const ONE_PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mPsjvn2HwAFzQLeWHkYwAAAAABJRU5ErkJggg==';
const NOTHING = { lines: [] };

/** A PDF with one page of text and two of none. Each "picture" just names its sheet, which `read` is given. */
async function setUp(read, file) {
  const seen = [];
  const recognise = async ({ bytes }) => read(seen[seen.push(JSON.parse(bytesToText(bytes))) - 1]);
  const tools = await createPdfTools({ textRecognition: { recognise } });
  const { run } = tools.workshop;
  const picture = ({ sheet }) => ({ jpeg: toBase64(textToBytes(JSON.stringify(sheet))), scale: 2 });
  tools.workshop.run = (name, details, options) =>
    name === 'drawPage' ? picture(details) : run(name, details, options);
  return { tools, seen, pdf: await tools.add(file ?? (await textPdf(['', 'Covering note', '']))) };
}

const numbersOf = async (vault, query) =>
  (await searchPdfs(vault, query, { limit: 9 })).hits.map(({ number }) => number);

it('recognises only the pages without text, and leaves no picture behind', async () => {
  const { tools, seen } = await setUp(() => LETTER);
  expect(await readPendingPages(tools)).toBe(true);
  expect(seen.map(({ page }) => page)).toEqual([0, 2]);
  expect(await numbersOf(tools.vault, 'permit')).toEqual([1, 3]);
  expect(await numbersOf(tools.vault, 'covering')).toEqual([2]);
  expect(tools.plaintext.size).toBe(0);
});

it('turns a sideways scan until it reads, and keeps its words where they lie', async () => {
  const { tools, pdf } = await setUp(({ rotation }) => (rotation === 270 ? LETTER : NOTHING));
  await readPendingPages(tools);
  const [[{ box }]] = await loadRecognisedLines(tools.vault, pdf.id, 0);
  const bounds = shownBoundsOf(sheetOf(pdf, 0), cornersOf(box));
  expect(bounds).toEqual([326.5, 50, 353.5, 140].map((edge) => expect.closeTo(edge)));
});

it('adds a scan’s words to a stamp that the page already has as text, without doubling the stamp', async () => {
  const stamp = { ...word('Received', 120), box: { x: 120, y: 170, width: 170, height: 30 } };
  const stamped = await textPdf(['Received'], async (document) =>
    document.getPage(0).drawImage(await document.embedPng(ONE_PIXEL)),
  );
  const { tools, pdf } = await setUp(() => ({ lines: [...LETTER.lines, { words: [stamp] }] }), stamped);
  await readPendingPages(tools);
  expect(await findMatches(tools.vault, pdf, 'received')).toHaveLength(1);
  expect(await findMatches(tools.vault, pdf, 'permit')).toHaveLength(1);
});

it('goes on after a restart from where it stopped', async () => {
  const stopping = new AbortController();
  const { tools, seen } = await setUp(() => stopping.abort() ?? LETTER);
  await expect(readPendingPages(tools, stopping)).rejects.toThrow(Cancelled);
  const vault = await tools.restart();
  expect(await loadReadings(vault)).toMatchObject([{ done: 2, left: 1 }]);
  await readPendingPages({ ...tools, vault });
  expect(seen.map(({ page }) => page)).toEqual([0, 2]);
});

it('sets a page that fails aside, reads the rest, and tries it again when asked', async () => {
  let isBroken = true;
  const { tools } = await setUp(({ page }) => (isBroken && page === 0 ? Promise.reject(new Error('Busy')) : LETTER));
  await readPendingPages(tools);
  expect(await loadReadings(tools.vault)).toMatchObject([{ failed: [0], left: 0 }]);
  isBroken = false;
  await retryFailedPages(tools.vault);
  await readPendingPages(tools);
  expect(await numbersOf(tools.vault, 'permit')).toEqual([1, 3]);
});

it('waits for a file that sync has not brought yet', async () => {
  const { tools, pdf } = await setUp(() => LETTER);
  const chunks = tools.chunks.files.get(pdf.fileMediaId);
  tools.chunks.files.clear();
  expect(await readPendingPages(tools)).toBe(false);
  tools.chunks.files.set(pdf.fileMediaId, chunks);
  expect(await readPendingPages(tools)).toBe(true);
  expect(await loadReadings(tools.vault)).toMatchObject([{ failed: [], left: 0 }]);
});
