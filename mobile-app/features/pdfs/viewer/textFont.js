import { useCallback } from 'react';

import { fromBase64 } from '../../../utils/bytes.js';
import { useAnswer } from './useAnswer.js';

export const TEXT_FONT = 'PdfAnnotation, sans-serif';

const MEASURING_SIZE = 100;
let loading;
let ruler;

async function loadFont({ readAsset }) {
  document.fonts.add(await new FontFace('PdfAnnotation', fromBase64(await readAsset('textFont'))).load());
  ruler = null;
  return true;
}

// A shared copy sets its text without kerning, and lines must break alike in both.
function measure(text) {
  ruler ??= Object.assign(document.createElement('canvas').getContext('2d'), {
    font: `${MEASURING_SIZE}px ${TEXT_FONT}`,
    fontKerning: 'none',
  });
  return ruler.measureText(text).width / MEASURING_SIZE;
}

/** Measures text boxes, in ems. Their font loads when the first is needed, and its user renders again. */
export function useTextMeasure(ports, isNeeded) {
  const load = useCallback(() => (loading ??= loadFont(ports).catch(() => (loading = null))), [ports]);
  useAnswer(isNeeded ? load : null);
  return measure;
}
