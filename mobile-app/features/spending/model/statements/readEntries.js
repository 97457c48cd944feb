import { foldText } from '../../../../utils/foldText.js';
import { currenciesSigned, parseBankAmount } from '../../../../utils/money/index.js';
import { tidyName } from '../../../../utils/names.js';
import { calmName, withoutBankCodes } from '../merchants.js';
import { dayIn, figureAndSide, INCOMING, OUTGOING } from './cells.js';

const UNSETTLED = /^(pending|declined|reverted|failed|cancell?ed|(umsatz )?vorgemerkt)$/i;
const CARD_PROCESSOR = /^(sq|tst|sp|pp|paypal|sumup|zettle_?) ?\* ?/i;
// A branch's number, and the town and reference that follow it.
const AFTER_NAME = /(?<=\p{L}.*)(\s+#|\s+\S*\d{3}|\s{3}|\*\w*\d).*/u;

const nameIn = (cell = '') =>
  calmName(tidyName(withoutBankCodes(cell).replace(CARD_PROCESSOR, '').replace(AFTER_NAME, '')));

/**
 * What a statement's rows say. Those that are unreadable, unsettled or in another currency are left out.
 * @param {import('./guessLayout.js').Layout} layout
 * @returns {{ date: string, merchant: string, amountMinor: number }[]}
 */
export function readEntries(rows, layout, money) {
  const isInCurrency = (row) =>
    !row[layout.currency] || currenciesSigned(row[layout.currency]).includes(money.currency);
  return rows
    .filter((row) => isInCurrency(row) && !row.some((cell) => UNSETTLED.test(cell)))
    .map((row) => {
      const amountMinor = amountIn(row, layout, money);
      const merchant = nameIn((amountMinor > 0 && row[layout.payer]) || row[layout.name]);
      return { date: dayIn(row[layout.date], layout.monthFirst), merchant, amountMinor };
    })
    .filter(({ date, amountMinor }) => date && amountMinor);
}

function amountIn(row, layout, money) {
  const minorIn = (column) => parseBankAmount(figureAndSide(row[column]).figure, money) ?? 0;
  const minor = minorIn(layout.amount);
  if (layout.incoming !== null) return Math.abs(minorIn(layout.incoming)) - Math.abs(minor);

  const side = figureAndSide(row[layout.amount]).side ?? foldText(row[layout.side] ?? '');
  if (OUTGOING.test(side)) return -Math.abs(minor);
  if (INCOMING.test(side)) return Math.abs(minor);
  return layout.isFlipped ? -minor : minor;
}
