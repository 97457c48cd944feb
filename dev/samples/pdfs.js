import { textId } from '../../mobile-app/features/pdfs/model/index.js';
import { saveCover, savePlace } from '../../mobile-app/features/pdfs/services/documents.js';
import { range } from '../../mobile-app/utils/collections.js';
import { PAPERS } from './papers/mayasPapers.js';
import { HEIGHT, WIDTH, widthOf, writePdf } from './papers/plainPdf.js';
import { prosePages, typeset } from './papers/typeset.js';
import { randomSentence } from './prose.js';
import { saveAll } from './saveAll.js';

const DAY_MS = 86_400_000;
const RAIN_GARDEN = 2;

/** A PDF as it stands once its text has been read. The library draws its cover when it is first seen. */
async function preparePdf(vault, title, pages, createdAt) {
  const media = await vault.media.store(writePdf(pages), { kind: 'pdf', mimeType: 'application/pdf' });
  const id = vault.newId();
  const texts = pages.map(({ lines }, page) => {
    const text = lines.map((line) => line.text).join('\n');
    return { id: textId(id, page), pdfId: id, page, state: 'embedded', text };
  });
  const sourcePages = pages.map(() => ({ view: [0, 0, WIDTH, HEIGHT], rotation: 0 }));
  const pageOrder = range(pages.length);
  return {
    media,
    texts,
    pdf: { id, title, fileMediaId: media.id, size: media.size, sourcePages, pageOrder, createdAt },
  };
}

async function saveLibrary(vault, documents) {
  for (const [type, part] of Object.entries({ media: 'media', pdfText: 'texts', pdf: 'pdf' })) {
    await saveAll(
      vault,
      type,
      documents.flatMap((document) => document[part]),
    );
  }
}

function highlight({ lines }, phrases) {
  const boxes = phrases.map((phrase) => {
    const { text, x, y, size } = lines.find((line) => line.text.includes(phrase));
    return [x + widthOf(text.split(phrase)[0], size), HEIGHT - y - size / 4, widthOf(phrase, size), size * 1.14, 0];
  });
  return { kind: 'highlight', color: 'amber', text: phrases.join(' '), boxes };
}

function loopRound([x, y]) {
  const points = range(30).flatMap((step) => [x + (30 + step / 4) * Math.cos(step / 4), y + 16 * Math.sin(step / 4)]);
  return { kind: 'ink', tool: 'pen', color: 'rose', width: 3, points };
}

const marksOn = (page) => [
  highlight(page, ['Keep it at least ten feet']),
  loopRound([468, 450]),
  { kind: 'text', color: 'violet', text: 'Order the camas by August!', topLeft: [60, 205], angle: 0, size: 20 },
];

export async function week({ vault, now, random }) {
  const books = PAPERS.map((paper) => typeset(paper, random));
  const documents = await Promise.all(
    PAPERS.map(({ title }, index) => preparePdf(vault, title, books[index], now.getTime() - (index + 1) * DAY_MS)),
  );
  await saveLibrary(vault, documents);

  const pdfId = documents[0].pdf.id;
  const markOf = (shape) => ({ pdfId, page: RAIN_GARDEN, shape, createdAt: now.getTime() });
  await saveAll(vault, 'pdfMark', marksOn(books[0][RAIN_GARDEN]).map(markOf));
  await savePlace(vault, pdfId, { page: RAIN_GARDEN, offset: 0 }, now);
  // Out of date, like one whose first page has moved, so that backup and sync have a cover to carry.
  await saveCover(vault, { pdfId, subject: 'none', width: WIDTH, height: HEIGHT }, new Uint8Array(1));
}

/** Documents of 25 pages each. */
export async function seeded({ vault, now, random, sizes }) {
  const documents = [];
  for (const index of range(sizes.pdfs)) {
    const title = randomSentence(random, 4).slice(0, -1);
    documents.push(
      await preparePdf(
        vault,
        title,
        prosePages(25, random),
        now.getTime() - Math.round((index * sizes.days * DAY_MS) / sizes.pdfs),
      ),
    );
  }
  await saveLibrary(vault, documents);
}
