import { sortBy } from '../../../../utils/collections.js';
import { foldText } from '../../../../utils/foldText.js';
import { daysPrintedIn, writesMonthFirst } from '../printedDates.js';

const CLUES = [
  [/\d:\d\d/, 2],
  [/date|datum|fecha|\bdata\b|tarikh/, 2],
  [/20[1-3]\d/, 1],
  [/\bexp|valid|until|before|return|\bdue\b|gultig|\bbis\b|jusqu|hasta|promo|entry/, -6],
];

/** The day of the purchase: not a code that looks like a date, nor the last day for returns. */
export function findDate(rows, locale) {
  const found = rows.map(foldText).flatMap((row) => {
    const score = CLUES.reduce((sum, [clue, points]) => sum + (clue.test(row) ? points : 0), 0);
    return daysPrintedIn(row, writesMonthFirst(locale)).map(({ day, doubt }) => ({ day, score: score - doubt }));
  });
  const likely = found.filter(({ score }) => score >= -1);
  return sortBy(likely, ({ score }) => -score)[0]?.day ?? null;
}
