// Just enough of PDF for samples. pdf-lib would do, but whatever two lazy bundles share is loaded at launch.
import { textToBytes } from '../../../mobile-app/utils/bytes.js';
import { sumBy } from '../../../mobile-app/utils/collections.js';

export const [WIDTH, HEIGHT] = [612, 792];

const FONTS = { Plain: 'Helvetica', Bold: 'Helvetica-Bold', Serif: 'Times-Roman' };
const HELVETICA = {
  222: 'ijl',
  278: ' ftI.,:;',
  333: 'r-()',
  500: 'cksvxyzJ',
  667: 'ABEKPSVXY',
  722: 'wCDHNRU',
  833: 'mM',
};

const widthOfLetter = (letter) => Number(Object.keys(HELVETICA).find((key) => HELVETICA[key].includes(letter)) ?? 556);

/** Near enough, in the plain font. */
export const widthOf = (text, size) => (sumBy([...text], widthOfLetter) * size) / 1000;

const rgb = (hex) => [1, 3, 5].map((at) => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');

/** A US Letter page to draw on from its top left, in ASCII. It remembers its `lines` of text. */
export function createPage() {
  const operations = [];
  const lines = [];
  const path = (points) => points.map(([x, y], index) => `${x} ${HEIGHT - y} ${index ? 'l' : 'm'}`).join(' ');
  const stroke = (color, width, ...points) => operations.push(`${rgb(color)} RG 1 J 1 j ${width} w ${path(points)} S`);
  return {
    operations,
    lines,
    stroke,
    shape: (color, ...points) => operations.push(`${rgb(color)} rg ${path(points)} f`),
    box: (color, x, y, width, height) =>
      operations.push(`${rgb(color)} rg ${x} ${HEIGHT - y} ${width} ${-height} re f`),
    disc: (color, x, y, radius) => stroke(color, radius * 2, [x, y], [x + 0.1, y]),
    text(text, x, y, { size = 13, font = 'Plain', color = '#27303f' } = {}) {
      lines.push({ text, x, y, size });
      const escaped = text.replace(/[()\\]/g, '\\$&');
      operations.push(`BT ${rgb(color)} rg /${font} ${size} Tf ${x} ${HEIGHT - y} Td (${escaped}) Tj ET`);
    },
  };
}

/** The file's bytes. A page with a `heading` is listed in its table of contents. */
export function writePdf(pages) {
  const [pageRef, chapterRef] = [(index) => `${4 + index * 2} 0 R`, (index) => `${4 + pages.length * 2 + index} 0 R`];
  const chapters = pages.map(({ heading }, index) => ({ heading, index })).filter(({ heading }) => heading);
  const link = (key, index) => (chapters[index] ? `/${key} ${chapterRef(index)}` : '');
  const fonts = Object.entries(FONTS).map(([key, name]) => `/${key}<</Type/Font/Subtype/Type1/BaseFont/${name}>>`);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R/Outlines 3 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => pageRef(index)).join(' ')}]` +
      `/MediaBox[0 0 ${WIDTH} ${HEIGHT}]/Resources<</Font<<${fonts.join('')}>>>>>>`,
    `<</Type/Outlines${link('First', 0)}${link('Last', chapters.length - 1)}>>`,
    ...pages.flatMap(({ operations }, index) => [
      `<</Type/Page/Parent 2 0 R/Contents ${5 + index * 2} 0 R>>`,
      `<</Length ${operations.join('\n').length}>>stream\n${operations.join('\n')}\nendstream`,
    ]),
    ...chapters.map(
      ({ heading, index }, at) =>
        `<</Title(${heading})/Parent 3 0 R/Dest[${pageRef(index)}/Fit]${link('Prev', at - 1)}${link('Next', at + 1)}>>`,
    ),
  ];

  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return textToBytes(
    `${file}${table}trailer<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`,
  );
}
