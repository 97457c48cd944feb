// Real recognition for the browser. Every part is served from node_modules, none from tesseract's CDN.
import language from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import { createWorker, OEM, PSM } from 'tesseract.js';

const LAYOUTS = {
  rows: {},
  page: { tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' },
};

let starting;

const startWorker = () =>
  createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: require.unstable_resolveWorker('./tesseractWorker.js'),
    workerBlobURL: false,
    // Tesseract wants a folder, and adds a file name that the bundler has changed. A fragment is never sent.
    langPath: `${language}#`,
    cacheMethod: 'none',
  });

const boxOf = ({ x0, y0, x1, y1 }) => ({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 });

const lineOf = ({ text, bbox, words }) => ({
  text: text.trim(),
  box: boxOf(bbox),
  words: words.map((word) => ({ text: word.text, box: boxOf(word.bbox), confidence: word.confidence / 100 })),
});

export async function recognise(picture, layout) {
  starting ??= startWorker();
  const { data } = await (await starting).recognize(picture, LAYOUTS[layout], { blocks: true });
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  return { lines: paragraphs.flatMap((paragraph) => paragraph.lines).map(lineOf) };
}
