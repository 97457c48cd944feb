import { sortBy, sortByName } from '../../../utils/collections.js';
import { tidyName } from '../../../utils/names.js';

export const SORTS = {
  added: (pdfs) => sortBy(pdfs, ({ createdAt }) => -createdAt),
  opened: (pdfs) => sortBy(SORTS.added(pdfs), ({ place }) => -(place?.openedAt ?? 0)),
  title: (pdfs) => sortByName(pdfs, ({ title }) => title),
  size: (pdfs) => sortBy(pdfs, ({ size }) => -size),
};

export const titleOfFile = (name) => tidyName(name.normalize('NFC').replace(/\.pdf$/i, '')) || name;

/** The PDF that was last left part-way through, with the `number` of its page there. */
export function unfinishedOf(pdfs) {
  const numberOf = ({ pageOrder, place }) => pageOrder.indexOf(place?.page) + 1;
  const pdf = SORTS.opened(pdfs).find((each) => numberOf(each) > 1 && numberOf(each) < each.pageOrder.length);
  return pdf ? { pdf, number: numberOf(pdf) } : null;
}

/**
 * Sorts a PDF's pages by what their text still needs.
 * @param {Object<number, string>} states The state of each page that has a text record.
 */
export function readingOf({ pageOrder }, states = {}) {
  const pagesIn = (state) => pageOrder.filter((page) => states[page] === state);
  const [unread, waiting] = [pagesIn(undefined), pagesIn('waiting')];
  const left = unread.length + waiting.length;
  return { unread, waiting, failed: pagesIn('failed'), left, done: pageOrder.length - left };
}
