import { readFileSync } from 'node:fs';

const ROW_HEIGHT = 30;
const LETTER_WIDTH = 12;
const PAPER_WIDTH = 600;

/** Lays text out as recognition gives it: cells spread across the paper, which slopes by `tilt`. */
export const recognisedLines = (text, tilt = 0) =>
  text.split('\n').flatMap((row, rowIndex) =>
    row.split('  ').map((cell, index, cells) => {
      const width = cell.length * LETTER_WIDTH;
      const left = index === 0 ? 0 : (PAPER_WIDTH * (index + 1)) / cells.length - width;
      return { text: cell, box: [left, rowIndex * ROW_HEIGHT + tilt * (left + width / 2), width, 22] };
    }),
  );

export const sampleReceipts = readFileSync(new URL('../fixtures/spending/receipts.txt', import.meta.url), 'utf8')
  .split(/^=== /m)
  .slice(1)
  .map((block) => {
    const [heading, ...rows] = block.trim().split('\n');
    const [locale, total, date, merchant] = heading.split(' / ');
    return {
      locale,
      text: rows.join('\n'),
      expected: { totalMinor: Number(total.replace('.', '')), date, merchant },
    };
  });
