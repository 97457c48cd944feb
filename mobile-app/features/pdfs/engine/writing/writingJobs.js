// The jobs that write a PDF, with pdf-lib.
import * as fontkit from '@cantoo/fontkit';
import { degrees, ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

import { fromBase64, toBase64 } from '../../../../utils/bytes.js';
import { offsetsIn, PIECE_BYTES, readWhole } from '../pieces.js';
import { serveJobs } from '../serveJobs.js';
import { addAnnotation } from './annotations.js';
import { arrangePages } from './arrangePages.js';
import { addTextLayer } from './textLayer.js';

const SCAN_WIDTH_POINTS = 595;

// Without alternates and ligatures, each glyph stands for one character when text is copied.
const FONT_OPTIONS = { subset: true, features: { calt: false, liga: false } };

/** Reports each of a job's three steps (reading, arranging, writing) as a third of its progress. */
const step = (ports, index) => (fraction) => ports.reportProgress((index + fraction) / 3);

async function send(document, ports) {
  const bytes = await document.save({ useObjectStreams: true, objectsPerTick: Infinity });
  for (const offset of offsetsIn(bytes.length)) {
    await ports.write(toBase64(bytes.subarray(offset, offset + PIECE_BYTES)));
    await step(ports, 2)(offset / bytes.length);
  }
}

/** The PDF as the person sees it: its pages, their annotations, and the text of its scans. */
async function writeCopy({ file, title, pageCount, sheets }, ports) {
  const document = await PDFDocument.load(await readWhole(file, ports, step(ports, 0)), {
    // A file that only restricts editing is encrypted under an empty password.
    password: file.password ?? '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  // If the two libraries disagree about a faulty file's pages, the wrong ones could be deleted.
  if (document.getPages().length !== pageCount) throw new Error('The pages do not match');
  document.setTitle(title);
  document.registerFontkit(fontkit);
  let font;
  const loadFont = async () =>
    (font ??= await document.embedFont(fromBase64(await ports.readAsset('textFont')), FONT_OPTIONS));

  const pages = arrangePages(
    document,
    sheets.map(({ page }) => page),
  );
  for (const [position, sheet] of sheets.entries()) {
    const { marks, lines } = await ports.readPage(sheet.page);
    pages[position].setRotation(degrees(sheet.rotation));
    if (lines.length > 0) addTextLayer(pages[position], lines, await loadFont());
    for (const mark of marks) await addAnnotation(pages[position], sheet, mark, loadFont);
    await step(ports, 1)(position / sheets.length);
  }
  await send(document, ports);
}

/** One page for each JPEG, which goes in as it is. */
async function writeScan({ pictures }, ports) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const picture of pictures) {
    const image = await document.embedJpg(await readWhole(picture, ports));
    const { width, height } = image.scale(SCAN_WIDTH_POINTS / Math.min(image.width, image.height));
    document.addPage([width, height]).drawImage(image, { width, height });
  }
  await send(document, ports);
}

const JOBS = { writeCopy, writeScan };

export const serveWritingJobs = (ports) => serveJobs(ports, (name, details) => JOBS[name](details, ports));
