import Papa from 'papaparse';

import { bytesToText } from '../../../../utils/bytes.js';
import { groupBy, range, sortBy } from '../../../../utils/collections.js';
import { dayIn, isFigure } from './cells.js';

const DELIMITERS = [',', ';', '\t'];
const LONGEST_CELL = 200;
const ROWS_TO_JUDGE_BY = 60;

// Where Windows-1252 differs from Latin-1, from 0x80 on.
const WINDOWS_SIGNS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

/** Banks write UTF-8, Excel's UTF-16, or Windows-1252. Hermes decodes only the first. */
function textOf(bytes) {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    const characterAt = (index) => String.fromCharCode(bytes[2 * index] | (bytes[2 * index + 1] << 8));
    return range(bytes.length >> 1)
      .slice(1)
      .map(characterAt)
      .join('');
  }
  const text = bytesToText(bytes);
  if (!text.includes('\ufffd')) return text;
  return Array.from(bytes, (byte) => WINDOWS_SIGNS[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

const split = (text, delimiter, preview) =>
  Papa.parse(text, { delimiter, preview, skipEmptyLines: 'greedy' }).data.map((row) =>
    row.map((cell) => cell.trim().slice(0, LONGEST_CELL)),
  );

const isEntry = (row) => row.some(isFigure) && row.some((cell) => dayIn(cell));

/**
 * A CSV statement's `rows` and the `headings` over them, which are blank if it has none. The account's
 * details above the table, and the totals below it, are left out.
 */
export function readTable(bytes) {
  // Papa expects one kind of line end throughout.
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  const entriesWith = (delimiter) => split(text, delimiter, ROWS_TO_JUDGE_BY).filter(isEntry);
  const [delimiter] = sortBy(DELIMITERS, (each) => -entriesWith(each).flat().length);
  const lines = split(text, delimiter);
  const entries = lines.filter(isEntry);
  const [usual = []] = sortBy([...groupBy(entries, ({ length }) => length).values()], ({ length }) => -length);
  const width = usual[0]?.length ?? 0;
  // Some banks end a line with a spare delimiter, and others leave off an empty last cell.
  const rows = entries.filter(({ length }) => length >= width - 1);
  const above = lines[lines.indexOf(rows[0]) - 1] ?? [];
  return { rows, headings: range(width).map((column) => (above.length >= width - 1 && above[column]) || '') };
}
