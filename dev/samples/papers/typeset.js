import { wrapText } from '../../../mobile-app/features/pdfs/model/wrapText.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { randomSentence } from '../prose.js';
import { createPage, HEIGHT, WIDTH, widthOf } from './plainPdf.js';

const MARGIN = 60;
const MEASURE = WIDTH - 2 * MARGIN;
const BODY = 16;
const LEADING = 25;
const ROW = 36;
const COLUMNS = [12, 250, 400];

function coverPage({ cover, color }, random) {
  const page = createPage();
  cover.draw(page, random);
  cover.lines.forEach((line, index) => page.text(line, MARGIN, 126 + index * 66, { size: 62, font: 'Serif', color }));
  page.text(cover.note, MARGIN, 242, { size: 20, color });
  return page;
}

// Each sets a block at a depth, and returns its height.

function setParagraph(page, text, top) {
  const lines = wrapText(text, MEASURE, (line) => widthOf(line, BODY));
  lines.forEach((line, index) => page.text(line, MARGIN, top + BODY + index * LEADING, { size: BODY }));
  return lines.length * LEADING;
}

function setTable(page, rows, top, color) {
  rows.forEach((row, index) => {
    if (index % 2 === 0) page.box(index === 0 ? color : '#f3f4f1', MARGIN, top + index * ROW, MEASURE, ROW);
    const style = { size: 15, ...(index === 0 && { font: 'Bold', color: '#ffffff' }) };
    row.split('|').forEach((cell, column) => page.text(cell, MARGIN + COLUMNS[column], top + index * ROW + 23, style));
  });
  return rows.length * ROW;
}

function chapterPage([heading, ...blocks], number, color) {
  const page = { ...createPage(), heading };
  page.box(color, MARGIN, 64, 48, 5);
  page.text(heading, MARGIN, 120, { size: 38, font: 'Serif', color });
  let top = 150;
  for (const block of blocks) top += 26 + (Array.isArray(block) ? setTable : setParagraph)(page, block, top, color);
  page.text(String(number), WIDTH - MARGIN, HEIGHT - 44, { size: 11, color });
  return page;
}

export const typeset = (paper, random) => [
  coverPage(paper, random),
  ...paper.chapters.map((chapter, index) => chapterPage(chapter, index + 2, paper.color)),
];

/** Pages of 300 seeded words each. */
export const prosePages = (count, random) =>
  range(count).map(() => {
    const page = createPage();
    for (const line of range(30)) page.text(randomSentence(random, 10), MARGIN, 80 + line * 22);
    return page;
  });
