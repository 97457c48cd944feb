// Reads pages' text in the background. What is left to do is always worked out from the vault, so
// it resumes after a restart and takes up PDFs that arrive by sync or from a backup.
import { fromBase64 } from '../../../utils/bytes.js';
import { stopIfCancelled } from '../../../utils/errors.js';
import { shownSize } from '../model/geometry.js';
import { sheetOf } from '../model/pages.js';
import { textOf } from '../model/pageText.js';
import { judgeReading, recognisedLines, withoutWordsOf } from '../model/recognisedLines.js';
import { loadPdf, runOn } from './documents.js';
import { loadReadings, saveTexts, setTextState } from './texts.js';

const PAGES_PER_STEP = 25;
const PICTURE_PIXELS = 2400;
const MOST_PIXELS_PER_POINT = 600 / 72;
const TURNS_TO_TRY = [0, 90, 270, 180];
const AFTER_LAUNCH_MS = 1500;
const RETRY_MS = 30_000;

async function readEmbedded(tools, pdf, pages, signal) {
  const texts = await runOn(tools, pdf, 'readText', { pages }, { signal });
  return texts.map(({ text, isScan }, index) => ({ page: pages[index], text, state: isScan ? 'waiting' : 'embedded' }));
}

async function recogniseSheet(tools, pdf, sheet, signal) {
  const { width, height } = shownSize(sheet);
  const longestSide = Math.min(PICTURE_PIXELS, Math.max(width, height) * MOST_PIXELS_PER_POINT);
  const { jpeg, scale } = await runOn(tools, pdf, 'drawPage', { sheet, longestSide }, { signal });
  const picture = await tools.files.create('page.jpg', 'image/jpeg');
  try {
    await picture.append(fromBase64(jpeg));
    const reading = await tools.textRecognition.recognise(picture, { layout: 'page' });
    return { ...judgeReading(reading), lines: recognisedLines(reading, sheet, scale) };
  } finally {
    await picture.release();
  }
}

/** Turns the page until it reads well, and otherwise keeps the best attempt. */
async function recognise(tools, pdf, [page], signal) {
  const sheet = sheetOf(pdf, page);
  const embedded = await runOn(tools, pdf, 'readLines', { page }, { signal });
  let best = null;
  for (const turn of TURNS_TO_TRY) {
    const attempt = await recogniseSheet(tools, pdf, { ...sheet, rotation: (sheet.rotation + turn) % 360 }, signal);
    if (!best || attempt.score > best.score) best = attempt;
    if (attempt.isUpright) break;
  }
  const lines = withoutWordsOf(embedded, best.lines);
  return [{ page, state: 'recognised', text: textOf([...embedded, ...lines]), lines }];
}

/** Embedded text is quick, so all of it comes before any recognition. */
function nextStep(readings) {
  const unread = readings.find((reading) => reading.unread.length > 0);
  if (unread) return { pdfId: unread.pdf.id, pages: unread.unread.slice(0, PAGES_PER_STEP), read: readEmbedded };
  const waiting = readings.find((reading) => reading.waiting.length > 0);
  return waiting && { pdfId: waiting.pdf.id, pages: waiting.waiting.slice(0, 1), read: recognise };
}

async function take({ pdfId, pages, read }, tools, signal) {
  const { vault } = tools;
  try {
    await saveTexts(vault, pdfId, await read(tools, await loadPdf(vault, pdfId), pages, signal));
  } catch (error) {
    if (signal?.aborted || error.messageKey === 'common.errors.fileMissing') throw error;
    await setTextState(vault, pdfId, pages, 'failed');
  }
}

/**
 * Reads all that can be read now. A page that will not read is marked as failed, and the rest go on.
 * @returns {Promise<boolean>} False if some PDF has to wait, for its file or for room on the phone.
 */
export async function readPendingPages(tools, { signal } = {}) {
  const postponed = new Set();
  for (;;) {
    stopIfCancelled(signal);
    const step = nextStep((await loadReadings(tools.vault)).filter(({ pdf }) => !postponed.has(pdf.id)));
    if (!step) return postponed.size === 0;
    await take(step, tools, signal).catch(() => postponed.add(step.pdfId));
  }
}

/**
 * Reads now, and again whenever PDFs change or a postponed one is due another try.
 * @returns {() => void} Stops.
 */
export function keepReading(tools) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let isReading = false;
  let hasNews = false;
  let timer = setTimeout(read, AFTER_LAUNCH_MS);

  async function read() {
    hasNews = true;
    if (isReading) return;
    isReading = true;
    while (hasNews && !signal.aborted) {
      hasNews = false;
      clearTimeout(timer);
      const isDone = await readPendingPages(tools, { signal }).catch(() => signal.aborted);
      if (!isDone) timer = setTimeout(read, RETRY_MS);
    }
    isReading = false;
  }

  const stopListening = tools.vault.subscribe(({ types }) => (types.has('pdf') || types.has('pdfText')) && read());
  return () => {
    stopListening();
    stopping.abort();
    clearTimeout(timer);
  };
}
