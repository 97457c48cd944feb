import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { sheetsOf } from '../model/pages.js';
import { loadPdf, runOn } from './documents.js';
import { loadPageMarks } from './marks.js';
import { loadRecognisedLines } from './texts.js';

const PIECE_BYTES = 1024 * 1024;

/** A plaintext file for the share sheet, which the caller releases. A failure leaves none. */
async function fileFor({ vault, files }, pdfId, fill) {
  const pdf = await loadPdf(vault, pdfId);
  const file = await files.create(`${pdf.title}.pdf`, 'application/pdf');
  const write = (bytes) =>
    file.append(bytes).catch((cause) => Promise.reject(new AppError('common.errors.notSaved', {}, { cause })));
  try {
    await fill(pdf, write);
    return file;
  } catch (error) {
    await file.release();
    throw error;
  }
}

/** A standard PDF of the present pages, or just some `pages`, with their annotations and text. It has no password. */
export const exportCopy = (tools, pdfId, { pages, ...options } = {}) =>
  fileFor(tools, pdfId, (pdf, write) => {
    const readPage = async (page) => ({
      marks: await loadPageMarks(tools.vault, pdfId, page),
      lines: await loadRecognisedLines(tools.vault, pdfId, page),
    });
    const sheets = sheetsOf(pdf).filter(({ page }) => !pages || pages.includes(page));
    const details = { title: pdf.title, pageCount: pdf.sourcePages.length, sheets };
    return runOn(tools, pdf, 'writeCopy', details, { ...options, write, readPage }).catch((cause) => {
      // pdf.js shows some faulty files that pdf-lib cannot rewrite.
      throw cause.messageKey === 'pdfs.errors.damaged' ? new AppError('pdfs.errors.noCopy', {}, { cause }) : cause;
    });
  });

/** The file just as it was imported. */
export const exportOriginal = (tools, pdfId, { signal, onProgress } = {}) =>
  fileFor(tools, pdfId, async (pdf, write) => {
    const source = await tools.vault.media.open(pdf.fileMediaId);
    for (let offset = 0; offset < source.size; offset += PIECE_BYTES) {
      stopIfCancelled(signal);
      await write(await source.read(offset, PIECE_BYTES));
      onProgress?.(offset / source.size);
    }
  });
