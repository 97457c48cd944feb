import { clamp } from '../../../utils/collections.js';
import { AppError } from '../../../utils/errors.js';

export const LIMITS = { megabytes: 150, pages: 3000, scannedPages: 50 };

const turnOf = (pdf, page) => pdf.turns[page] ?? 0;

/** @returns {import('./geometry.js').Sheet} */
export function sheetOf(pdf, page) {
  const { view, rotation } = pdf.sourcePages[page];
  return { page, view, rotation: (rotation + turnOf(pdf, page)) % 360 };
}

export const sheetsOf = (pdf) => pdf.pageOrder.map((page) => sheetOf(pdf, page));

/** Names what the cover should show, so that one which is out of date can be told. */
export const coverSubject = (pdf) => `${pdf.pageOrder[0]}/${turnOf(pdf, pdf.pageOrder[0])}`;

// Each edit gives the fields that change.

/** Puts pages together, in their present order, with the first at `position` (from 0). */
export function movePages({ pageOrder }, pages, position) {
  const moved = pageOrder.filter((page) => pages.includes(page));
  const others = pageOrder.filter((page) => !pages.includes(page));
  const at = clamp(position, 0, others.length);
  return { pageOrder: [...others.slice(0, at), ...moved, ...others.slice(at)] };
}

export const rotatePages = (pdf, pages) => ({
  turns: { ...pdf.turns, ...Object.fromEntries(pages.map((page) => [page, (turnOf(pdf, page) + 90) % 360])) },
});

export function deletePages({ pageOrder }, pages) {
  const kept = pageOrder.filter((page) => !pages.includes(page));
  if (kept.length === 0) throw new AppError('pdfs.errors.lastPage');
  return { pageOrder: kept };
}

/** Brings back every deleted page, each after the one that it followed in the file. */
export function restorePages({ pageOrder, sourcePages }) {
  const order = [...pageOrder];
  for (const page of sourcePages.keys()) {
    if (!pageOrder.includes(page)) order.splice(order.indexOf(page - 1) + 1, 0, page);
  }
  return { pageOrder: order };
}

/** The position (from 0) that a typed page number means, or null. */
export function positionTyped(text, pageCount) {
  const number = Number(text);
  return Number.isInteger(number) && number >= 1 && number <= pageCount ? number - 1 : null;
}
