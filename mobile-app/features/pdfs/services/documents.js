import { defineSetting } from '../../../services/settings/index.js';
import { fromBase64 } from '../../../utils/bytes.js';
import { range } from '../../../utils/collections.js';
import { Gone } from '../../../utils/errors.js';
import { derivedId } from '../../../utils/ids.js';
import { tidyName } from '../../../utils/names.js';
import { shownSize } from '../model/geometry.js';
import { textId } from '../model/index.js';
import { coverSubject, sheetOf } from '../model/pages.js';
import { openForRanges } from './ranges.js';

const COVER_PIXELS = 640;
const THUMBNAIL_PIXELS = 400;

export const sortSetting = defineSetting('pdfSort', 'added');

export const nightSetting = defineSetting('pdfDarkPages', false, { local: true });

// A PDF has one of each, whichever phone makes it.
const coverId = (pdfId) => derivedId('pdfCover', pdfId);
const placeId = (pdfId) => derivedId('pdfPlace', pdfId);

/** Every PDF, with its `cover` and the `place` where it was left, if it has them. */
export async function loadLibrary(vault) {
  const byPdf = async (type) => new Map((await vault.list(type)).map((record) => [record.pdfId, record]));
  const [pdfs, covers, places] = await Promise.all([vault.list('pdf'), byPdf('pdfCover'), byPdf('pdfPlace')]);
  return pdfs.map((pdf) => ({ ...pdf, cover: covers.get(pdf.id), place: places.get(pdf.id) }));
}

/** @param store The vault, or a transaction. */
export async function loadPdf(store, id) {
  const pdf = await store.get('pdf', id);
  if (!pdf) throw new Gone('pdfs.errors.gone');
  return pdf;
}

/** What the engine needs to open a PDF. */
export const fileOf = ({ fileMediaId, size, password }) => ({ id: fileMediaId, size, password });

/** Runs one of the workshop's jobs on a stored PDF. */
export async function runOn({ vault, workshop }, pdf, name, details, options) {
  const file = fileOf(pdf);
  const source = await openForRanges(vault, file.id);
  // Starts no engine for a file whose end sync has yet to bring.
  await source.read(source.size - 1, 1);
  return workshop.run(name, { file, ...details }, { ...options, sources: { [file.id]: source } });
}

export const renamePdf = (vault, id, title) => vault.update('pdf', id, { title: tidyName(title) });

/** Applies one of the edits in model/pages.js. The imported file is never touched. */
export const editPages = (vault, id, edit) =>
  vault.write(async (transaction) => transaction.update('pdf', id, edit(await loadPdf(transaction, id))));

export const loadPlace = (vault, pdfId) => vault.get('pdfPlace', placeId(pdfId));

export const savePlace = (vault, pdfId, { page, offset }, now) =>
  vault.save('pdfPlace', { id: placeId(pdfId), pdfId, page, offset, openedAt: now.getTime() });

export async function saveCover(vault, cover, jpeg) {
  const media = await vault.media.store(jpeg, { kind: 'thumbnail', mimeType: 'image/jpeg' });
  const { result } = await vault.write(async (transaction) => {
    const { id } = await loadPdf(transaction, cover.pdfId);
    await transaction.save('media', media);
    return transaction.save('pdfCover', { ...cover, id: coverId(id), mediaId: media.id });
  });
  return result;
}

/** Draws the page that now comes first, and keeps it encrypted. */
export async function refreshCover(tools, pdfId, options) {
  const pdf = await loadPdf(tools.vault, pdfId);
  const sheet = sheetOf(pdf, pdf.pageOrder[0]);
  const { jpeg } = await runOn(tools, pdf, 'drawPage', { sheet, longestSide: COVER_PIXELS }, options);
  return saveCover(tools.vault, { pdfId, subject: coverSubject(pdf), ...shownSize(sheet) }, fromBase64(jpeg));
}

export const jpegUri = (base64) => `data:image/jpeg;base64,${base64}`;

/** A small picture of a sheet, which is never stored. */
export const drawThumbnail = async (tools, pdf, sheet, options) =>
  jpegUri((await runOn(tools, pdf, 'drawPage', { sheet, longestSide: THUMBNAIL_PIXELS }, options)).jpeg);

/** The file's own table of contents, less what points to pages that are gone. */
export async function loadContents(tools, pdf) {
  const headings = await runOn(tools, pdf, 'readContents');
  return headings.filter(({ page }) => pdf.pageOrder.includes(page));
}

/** Removes all that belongs to a PDF which is being deleted for good. */
export async function eraseBelongings(transaction, { id, sourcePages }) {
  const belongings = {
    pdfText: range(sourcePages.length).map((page) => textId(id, page)),
    pdfMark: (await transaction.list('pdfMark', id)).map((mark) => mark.id),
    pdfCover: [coverId(id)],
    pdfPlace: [placeId(id)],
  };
  for (const [type, ids] of Object.entries(belongings)) {
    for (const record of await transaction.getMany(type, ids)) await transaction.remove(type, record.id);
  }
}
