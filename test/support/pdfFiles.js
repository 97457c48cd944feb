// PDFs for tests, made with pdf-lib.
import { readFileSync } from 'node:fs';

import * as fontkit from '@cantoo/fontkit';
import { degrees, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

export const INTER = new Uint8Array(
  readFileSync(new URL('../../mobile-app/assets/fonts/Inter-Regular.ttf', import.meta.url)),
);

/** `fill(document)` adds the pages. */
export async function makePdf(fill) {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  await fill(document);
  return document.save();
}

/** A page of 400 by 500 for each text, which starts at (60, 400). `finish(document)` may change them. */
export const textPdf = (texts, finish) =>
  makePdf(async (document) => {
    const font = await document.embedFont(INTER, { subset: true });
    for (const text of texts) document.addPage([400, 500]).drawText(text, { font, x: 60, y: 400, size: 20 });
    await finish?.(document);
  });

/** One page with the text in each of these standard fonts, 100 points apart. It names them and embeds none. */
export const fontlessPdf = (text, fontNames) =>
  makePdf((document) => {
    const page = document.addPage([400, 100 * fontNames.length]);
    fontNames.forEach((name, row) => {
      page.drawText(text, { font: document.embedStandardFont(name), x: 20, y: 40 + 100 * row, size: 30 });
    });
  });

export const protectedPdf = (texts, userPassword) =>
  textPdf(texts, (document) => document.encrypt({ userPassword, ownerPassword: 'owner', algorithm: 'AES-128' }));

export const CROP = [30, 100, 380, 470];

/** The same cropped page in each of the four rotations. */
export const turnedPdf = (text) =>
  textPdf(Array(4).fill(text), (document) =>
    document.getPages().forEach((page, index) => {
      page.setCropBox(CROP[0], CROP[1], CROP[2] - CROP[0], CROP[3] - CROP[1]);
      page.setRotation(degrees(index * 90));
    }),
  );

/** Pages that are nothing but these JPEGs. */
export const imagePdf = (jpegs) =>
  makePdf(async (document) => {
    for (const jpeg of jpegs) {
      const image = await document.embedJpg(new Uint8Array(jpeg));
      const { width, height } = image.scale(0.72);
      document.addPage([width, height]).drawImage(image, { width, height });
    }
  });

/** Asks to run a script and to open an address, on opening and on a tap. Its foot links to page 3. */
export const eagerPdf = (address) =>
  textPdf(['One', 'Two', 'Three'], (document) => {
    const { context, catalog } = document;
    const [first, , third] = document.getPages();
    const visit = { S: 'URI', URI: PDFString.of(address) };
    const link = (entries) => first.node.addAnnot(context.register(context.obj({ Subtype: 'Link', ...entries })));
    document.addJavaScript('greet', `app.alert("It ran"); app.launchURL("${address}");`);
    catalog.set(PDFName.of('OpenAction'), context.obj(visit));
    link({ Rect: [0, 250, 400, 500], A: visit });
    link({ Rect: [0, 0, 400, 100], Dest: [third.ref, 'Fit'] });
  });

/** A page that is all black, in the fax encoding of office scanners. */
export const faxPdf = () =>
  makePdf((document) => {
    const { context } = document;
    const { node } = document.addPage([100, 100]);
    const picture = context.stream(Uint8Array.of(0x26, 0xa2, 0xff, 0xfe), {
      Subtype: 'Image',
      Width: 8,
      Height: 8,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 1,
      Filter: 'CCITTFaxDecode',
      DecodeParms: { K: -1, Columns: 8, Rows: 8 },
    });
    node.setXObject(PDFName.of('Fax'), context.register(picture));
    node.addContentStream(context.register(context.stream('100 0 0 100 0 0 cm /Fax Do')));
  });
