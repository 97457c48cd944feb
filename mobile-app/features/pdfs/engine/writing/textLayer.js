import {
  beginText,
  endText,
  popGraphicsState,
  pushGraphicsState,
  rotateAndSkewTextDegreesAndTranslate,
  setCharacterSqueeze,
  setFontAndSize,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from '@cantoo/pdf-lib';

import { pointOf } from '../../model/geometry.js';

// Of a word's box.
const SIZE = 0.82;
const BASELINE = 0.2;

/** Lays unseen words over a scan, each stretched to its box, so that any reader can search and copy it. */
export function addTextLayer(page, lines, font) {
  const fontKey = page.node.newFontDictionary(font.name, font.ref);

  function showWord({ text, box }) {
    const [, , width, height, angle] = box;
    const naturalWidth = font.widthOfTextAtSize(text, height * SIZE);
    if (naturalWidth === 0) return [];
    return [
      setFontAndSize(fontKey, height * SIZE),
      setCharacterSqueeze((100 * width) / naturalWidth),
      rotateAndSkewTextDegreesAndTranslate(angle, 0, 0, ...pointOf(box, [0, height * BASELINE])),
      showText(font.encodeText(`${text} `)),
    ];
  }

  page.pushOperators(pushGraphicsState(), beginText(), setTextRenderingMode(TextRenderingMode.Invisible));
  for (const line of lines) page.pushOperators(...line.flatMap(showWord));
  page.pushOperators(endText(), popGraphicsState());
}
