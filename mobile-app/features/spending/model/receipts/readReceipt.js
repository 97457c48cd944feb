import { nationalCurrency } from '../../../../utils/money/index.js';
import { findDate } from './findDate.js';
import { findShop } from './findShop.js';
import { findTotal } from './findTotal.js';
import { printedRows } from './printedRows.js';

/**
 * Reads a till receipt from its recognised text. What it cannot find is null.
 * @param {{ text: string, box: [x: number, y: number, width: number, height: number] }[]} lines
 * @param {{ locale: string, currency?: string }} context The locale settles dates such as 03/04/27.
 * @returns {{ totalMinor: number | null, date: string | null, merchant: string | null }}
 */
export function readReceipt(lines, { locale, currency = nationalCurrency(locale) }) {
  const rows = printedRows(lines);
  return { totalMinor: findTotal(rows, currency), date: findDate(rows, locale), merchant: findShop(rows) };
}
