import { pdfIdOfBucket, textId } from '../model/index.js';
import { readingOf, SORTS } from '../model/library.js';

/** How far each PDF's text has been read, newest PDF first. See `readingOf`. */
export async function loadReadings(vault) {
  const [pdfs, buckets] = await Promise.all([vault.list('pdf'), vault.summary('pdfText', 'states')]);
  const states = {};
  for (const [bucket, byPage] of buckets) Object.assign((states[pdfIdOfBucket(bucket)] ??= {}), byPage);
  return SORTS.added(pdfs).map((pdf) => ({ pdf, ...readingOf(pdf, states[pdf.id]) }));
}

/** Saves what is known of some pages, unless their PDF has been deleted meanwhile. */
export const saveTexts = (vault, pdfId, texts) =>
  vault.write(async (transaction) => {
    if (!(await transaction.get('pdf', pdfId))) return;
    const records = texts.map((text) => ({ ...text, pdfId, id: textId(pdfId, text.page) }));
    await transaction.getMany(
      'pdfText',
      records.map(({ id }) => id),
    );
    for (const record of records) await transaction.save('pdfText', record);
  });

export const setTextState = (vault, pdfId, pages, state) =>
  saveTexts(
    vault,
    pdfId,
    pages.map((page) => ({ page, state })),
  );

export async function retryFailedPages(vault) {
  for (const { pdf, failed } of await loadReadings(vault)) {
    if (failed.length > 0) await setTextState(vault, pdf.id, failed, 'waiting');
  }
}

/** What was recognised on a page. It comes after any text of the page's own, whose boxes are in the file. */
export const loadRecognisedLines = async (vault, pdfId, page) =>
  (await vault.get('pdfText', textId(pdfId, page)))?.lines ?? [];
