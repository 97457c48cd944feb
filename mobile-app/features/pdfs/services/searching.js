import { createMatcher, findIds } from '../../../services/search/index.js';
import { pdfIdOfBucket } from '../model/index.js';
import { SORTS } from '../model/library.js';
import { matchesIn, unbroken } from '../model/pageText.js';

/** The pages of these PDFs that hold every word, in reading order. Deleted pages are left out. */
async function findPages(vault, pdfs, matcher) {
  const idsByPdf = new Map(pdfs.map((pdf) => [pdf.id, new Map()]));
  for (const [bucket, digests] of await vault.digest('pdfText', 'words')) {
    const ids = idsByPdf.get(pdfIdOfBucket(bucket));
    if (!ids) continue;
    for (const id in digests) if (matcher.matchesWords(digests[id].words)) ids.set(digests[id].page, id);
  }
  return pdfs.flatMap((pdf) => {
    const ids = idsByPdf.get(pdf.id);
    return pdf.pageOrder
      .map((page, index) => ({ id: ids.get(page), pdf, page, number: index + 1 }))
      .filter(({ id }) => id);
  });
}

async function findTextBoxes(vault, pdfs, matcher) {
  const marks = await vault.getMany('pdfMark', await findIds(vault, 'pdfMark', matcher));
  return marks.flatMap(({ id, pdfId, page, shape }) => {
    const pdf = pdfs.find((each) => each.id === pdfId);
    const number = pdf?.pageOrder.indexOf(page) + 1;
    return number > 0 ? { id, pdf, page, number, snippet: matcher.snippet(shape.text), isTextBox: true } : [];
  });
}

async function withTexts(vault, pages) {
  const ids = pages.map(({ id }) => id);
  const texts = new Map((await vault.getMany('pdfText', ids)).map(({ id, text }) => [id, text]));
  return pages.map((page) => ({ ...page, text: texts.get(page.id) ?? '' }));
}

function snippetOf(matcher, text) {
  const snippet = matcher.snippet(unbroken(text));
  return snippet.ranges.length > 0 ? snippet : matcher.snippet(text);
}

/**
 * Searches titles, then text boxes, then pages. Any hit but a title's has its `page`, its present `number` and a `snippet`.
 * @returns {Promise<{ hits: { id: string, pdf: object }[], total: number }>} The first `limit` hits.
 */
export async function searchPdfs(vault, query, { limit }) {
  const matcher = createMatcher(query);
  const pdfs = SORTS.added(await vault.list('pdf'));
  const titles = pdfs.filter(({ title }) => matcher.matchesText(title)).map((pdf) => ({ id: pdf.id, pdf }));
  const [boxes, pages] = await Promise.all([findTextBoxes(vault, pdfs, matcher), findPages(vault, pdfs, matcher)]);
  const first = [...titles, ...boxes];
  const shown = await withTexts(vault, pages.slice(0, Math.max(0, limit - first.length)));
  return {
    hits: [
      ...first.slice(0, limit),
      ...shown.map(({ text, ...hit }) => ({ ...hit, snippet: snippetOf(matcher, text) })),
    ],
    total: first.length + pages.length,
  };
}

/** Every match in one PDF, in reading order: its page, and which of that page's matches it is. */
export async function findMatches(vault, pdf, query) {
  const matcher = createMatcher(query);
  const pages = await withTexts(vault, await findPages(vault, [pdf], matcher));
  return pages.flatMap(({ page, text }) => matchesIn(matcher, text).map((_, ordinal) => ({ page, ordinal })));
}

/** The viewer's params for a hit. */
export function paramsOfHit({ pdf: { id }, page, snippet, isTextBox }, query) {
  if (!snippet) return { id };
  return isTextBox ? { id, page } : { id, page, query };
}

export async function findForDrawer(vault, query, options) {
  const { hits } = await searchPdfs(vault, query, options);
  return hits.map((hit) => ({
    id: hit.id,
    title: hit.pdf.title,
    snippet: hit.snippet,
    caption: hit.snippet && { key: 'pdfs.page', values: { number: hit.number } },
    open: { screen: 'PdfViewer', params: paramsOfHit(hit, query) },
  }));
}
