import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { embeddedLines } from '../model/embeddedLines.js';

const UNITS_PER_EM = 1000;

/**
 * Reads pages' lines with true word boxes. pdf.js measures only whole runs of text, so each letter's
 * width is learnt from the drawing of the first page that has it.
 */
export function createLineReader(document) {
  const widths = new Map();
  const keyOf = (fontName, character) => `${fontName} ${character}`;

  function noteGlyph(fontName, { unicode, width }) {
    const letters = unicode.normalize('NFKC');
    if (letters.length === 1 && width > 0) widths.set(keyOf(fontName, letters), width / UNITS_PER_EM);
  }

  async function learnWidths(page, wanted) {
    const { fnArray, argsArray } = await page.getOperatorList();
    let fontName;
    fnArray.forEach((operation, index) => {
      if (operation === OPS.setFont) [fontName] = argsArray[index];
      if (operation !== OPS.showText) return;
      for (const glyph of argsArray[index][0]) if (glyph?.unicode) noteGlyph(fontName, glyph);
    });
    // A letter that appears only in a ligature has no width to learn.
    for (const key of wanted) if (!widths.has(key)) widths.set(key, undefined);
  }

  return async function readLines(index) {
    const page = await document.getPage(index + 1);
    const { items } = await page.getTextContent();
    const keys = items.flatMap(({ str, fontName }) => str.split('').map((unit) => keyOf(fontName, unit)));
    const unknown = keys.filter((key) => !widths.has(key));
    if (unknown.length > 0) await learnWidths(page, unknown);
    return embeddedLines(items, (fontName, character) => widths.get(keyOf(fontName, character)));
  };
}
