import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib';

import { createLineReader } from '../../../mobile-app/features/pdfs/engine/lineReader.js';
import { deletePages, movePages, rotatePages } from '../../../mobile-app/features/pdfs/model/pages.js';
import { textOf } from '../../../mobile-app/features/pdfs/model/pageText.js';
import { editPages } from '../../../mobile-app/features/pdfs/services/documents.js';
import { editMarks } from '../../../mobile-app/features/pdfs/services/marks.js';
import { exportCopy, exportOriginal } from '../../../mobile-app/features/pdfs/services/sharing.js';
import { saveTexts } from '../../../mobile-app/features/pdfs/services/texts.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { createPdfTools, openBytes } from '../../support/pdfEngine.js';
import { CROP, makePdf, protectedPdf, textPdf, turnedPdf } from '../../support/pdfFiles.js';

let tools;
beforeEach(async () => (tools = await createPdfTools()));

const copyOf = async ({ id }) => (await exportCopy(tools, id)).bytes;
const linesOf = (document) => Promise.all(range(document.numPages).map(createLineReader(document)));
const textsOf = async (document) => (await linesOf(document)).map(textOf);

it('shares just the pages that were chosen, in their present order', async () => {
  const pdf = await tools.add(await textPdf(['One', 'Two', 'Three']));
  await editPages(tools.vault, pdf.id, (last) => movePages(last, [2], 0));
  const { bytes } = await exportCopy(tools, pdf.id, { pages: [0, 2] });
  expect(await textsOf(await openBytes(bytes))).toEqual(['Three', 'One']);
});

/** Every object in a file, unpacked, whether or not a page uses it. */
async function everythingIn(bytes) {
  const { context } = await PDFDocument.load(bytes);
  const unpack = (object) =>
    object instanceof PDFRawStream ? `${object.dict}${Buffer.from(decodePDFRawStream(object).decode())}` : object;
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => unpack(object))
    .join('\n');
}

/** Two pages, with every way in which the first, or the file itself, can hold on to the second. */
const entangledPdf = () =>
  makePdf((document) => {
    const { context, catalog } = document;
    const add = (entries) => context.register(context.obj(entries));
    const set = (dictionary, entries) =>
      Object.entries(entries).forEach(([key, value]) => dictionary.set(PDFName.of(key), context.obj(value)));
    const stream = (content, entries) => context.register(context.flateStream(content, entries));
    const form = (content) => stream(content, { Subtype: 'Form', BBox: [0, 0, 9, 9] });

    const [kept, deleted] = [document.addPage(), document.addPage()];
    const XObject = { Head: form('/Logo Do'), Logo: form('% LOGO'), Scan: form('% SECRET drawing') };
    const Resources = add({ XObject });
    const Dest = [deleted.ref, 'Fit'];
    const widget = add({ Subtype: 'Widget', Rect: [0, 0, 9, 9], P: deleted.ref });
    set(kept.node, { Resources, Contents: stream('/Head Do'), Annots: [add({ Subtype: 'Link', Dest })] });
    set(deleted.node, { Resources, Contents: stream('/Logo Do /Scan Do % SECRET text'), Annots: [widget] });
    set(catalog, {
      AcroForm: { Fields: [add({ FT: 'Tx', V: PDFString.of('SECRET answer'), Kids: [widget] })] },
      Outlines: { First: add({ Title: PDFString.of('SECRET chapter'), Dest }) },
    });
  });

it('shares the pages in their present order and rotation, and the original untouched', async () => {
  const bytes = await textPdf(['One', 'Two', 'Three']);
  const pdf = await tools.add(bytes);
  await editPages(tools.vault, pdf.id, (last) => ({ ...movePages(last, [2], 0), ...rotatePages(last, [2]) }));
  await editPages(tools.vault, pdf.id, (last) => deletePages(last, [1]));
  const copy = await openBytes(await copyOf(pdf));
  expect(await textsOf(copy)).toEqual(['Three', 'One']);
  expect((await copy.getPage(1)).rotate).toBe(90);
  expect((await exportOriginal(tools, pdf.id)).bytes).toEqual(bytes);
});

it('leaves no trace of a deleted page, and keeps what the others share with it', async () => {
  const pdf = await tools.add(await entangledPdf());
  expect(new Set((await everythingIn(await copyOf(pdf))).match(/SECRET \w+/g)).size).toBe(4);
  await editPages(tools.vault, pdf.id, (last) => deletePages(last, [1]));
  const remains = await everythingIn(await copyOf(pdf));
  expect(remains).not.toContain('SECRET');
  expect(remains).toContain('LOGO');
});

it('writes standard annotations in the page’s own coordinates, in any script of the font', async () => {
  const pdf = await tools.add(await turnedPdf('Sample'));
  const text = 'Привет, κόσμε, Łódź';
  for (const add of [
    { kind: 'highlight', color: 'amber', text: 'Sample', boxes: [[60, 395, 70, 22, 0]] },
    { kind: 'ink', tool: 'pen', color: 'rose', width: 3, points: [100, 200, 150, 250] },
    { kind: 'text', color: 'blue', text, topLeft: [50, 120], angle: 90, size: 12 },
  ]) {
    tools.clock.advance(1);
    await editMarks(tools.vault, { pdfId: pdf.id, page: 1 }, { add }, tools.clock.now());
  }
  const page = await (await openBytes(await copyOf(pdf))).getPage(2);
  expect([[...page.view], page.rotate]).toEqual([CROP, 90]);
  expect(JSON.parse(JSON.stringify(await page.getAnnotations()))).toMatchObject([
    { subtype: 'Highlight', hasAppearance: true, rect: [58, 393, 132, 419] },
    { subtype: 'Ink', hasAppearance: true, rect: [95, 195, 155, 255] },
    { subtype: 'FreeText', hasAppearance: true, textContent: [text] },
  ]);
});

it('lays recognised words over a scan where they were found', async () => {
  const pdf = await tools.add(await textPdf(['']));
  const words = [
    { text: 'Permit', box: [200, 50, 90, 20, 90] },
    { text: 'approved', box: [200, 150, 120, 20, 90] },
  ];
  await saveTexts(tools.vault, pdf.id, [{ page: 0, state: 'recognised', lines: [words] }]);
  const [[line]] = await linesOf(await openBytes(await copyOf(pdf)));
  expect(line).toEqual(words.map(({ text, box }) => ({ text, box: box.map((value) => expect.closeTo(value, -1.3)) })));
});

it.each([
  ['a password', 'sesame'],
  ['only restrictions', ''],
])('shares a PDF that has %s as one that simply opens', async (_, password) => {
  const pdf = await tools.add(await protectedPdf(['Salary'], password), { askPassword: () => password });
  expect(await textsOf(await openBytes(await copyOf(pdf)))).toEqual(['Salary']);
});

it('leaves no plaintext when sharing fails', async () => {
  const pdf = await tools.add(await textPdf(['One']));
  tools.chunks.files.clear();
  await expect(exportCopy(tools, pdf.id)).rejects.toThrow('common.errors.fileMissing');
  expect(tools.plaintext.size).toBe(0);
});
