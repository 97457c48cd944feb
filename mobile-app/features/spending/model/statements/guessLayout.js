import { sortBy } from '../../../../utils/collections.js';
import { foldText } from '../../../../utils/foldText.js';
import { writesMonthFirst } from '../printedDates.js';
import { dayIn, INCOMING, isFigure, OUTGOING } from './cells.js';

const ROWS_TO_JUDGE_BY = 200;
const MOST = 0.8;
const BLANK = /^[-–—]*$/;
const SIGNED = /[-−a-z]$|^\D*[-−(]/i;

const HEADINGS = {
  amount: /amount|betrag|umsatz|montant|importe|monto|valor|bedrag|importo|^value|金額/,
  outgoing: /debit|withdraw|(paid|money) out|^out|soll|belastung|ausgang|cargo|retiro|saida|出金|引出|支払/,
  incoming: /credit|deposit|(paid|money) in|^in\b|haben|gutschrift|eingang|abono|ingreso|entrada|入金|預/,
  balance: /\bbal|saldo|solde|stand|残高/,
  notMoney: /ref|number|nummer|\bno\b|che(ck|que)|card|account|konto|\bid\b|rate|fee/,
  foreign: /original|foreign|local|fremd|ursprung/,
  party: /merchant|payee|counter ?party|partner|^name$|naam|empfae?nger|begue?nstigte|auftraggeber|利用[店先]/,
  payer: /payer|zahlungspflichtige/,
  description: /descri|narrat|particulars|libelle|concepto|historico|memo|zweck|text|摘要|内容/,
  currency: /^(currency|wahrung|waehrung|devise|moneda|moeda|divisa)$/,
};

/**
 * Which column holds what, each as its index or null.
 * @typedef {object} Layout
 * @property {number | null} date
 * @property {number | null} name
 * @property {number | null} payer The name for money that came in, where it has a column of its own.
 * @property {number | null} amount With `incoming`, it holds only the money that went out.
 * @property {number | null} incoming
 * @property {number | null} side Says "debit" or "credit" of an amount with no sign.
 * @property {number | null} currency
 * @property {boolean} monthFirst
 * @property {boolean} isFlipped Card statements show what was spent without a minus.
 */

/** @returns {Layout} */
export function guessLayout({ headings, rows }, locale) {
  const columns = headings.map((heading, index) => ({
    index,
    heading: foldText(heading),
    cells: rows
      .slice(0, ROWS_TO_JUDGE_BY)
      .map((row) => row[index] ?? '')
      .filter((cell) => !BLANK.test(cell)),
  }));
  const date = columns.find((column) => mostly(column, dayIn));
  const others = columns.filter((column) => !mostly(column, dayIn));
  const side = others.find(({ cells }) => cells.length > 0 && cells.every(isSide));
  const { amount, incoming } = findMoney(others);
  const name = findName(others.filter((column) => column !== side && mostly(column, (cell) => !isFigure(cell))));
  const found = {
    date,
    name,
    amount,
    incoming,
    side,
    payer: headed(others, 'payer'),
    currency: headed(columns, 'currency'),
  };

  return {
    ...Object.fromEntries(Object.entries(found).map(([part, column]) => [part, column?.index ?? null])),
    monthFirst: isMonthFirst(rows.map((row) => row[date?.index] ?? '')) ?? writesMonthFirst(locale),
    isFlipped: !incoming && !side && !headed(columns, 'balance') && isMainlyUnsigned(amount),
  };
}

const mostly = ({ cells }, test) =>
  cells.length > 0 && cells.filter((cell) => test(cell)).length >= MOST * cells.length;

const headed = (columns, kind) => columns.find(({ heading }) => HEADINGS[kind].test(heading));

const isSide = (cell) => OUTGOING.test(foldText(cell)) || INCOMING.test(foldText(cell));

function isMainlyUnsigned(column) {
  const cells = column?.cells ?? [];
  return cells.filter((cell) => !SIGNED.test(cell)).length > cells.length / 2;
}

/** An empty column could: a month can pass with no money in. */
const couldBeMoney = ({ cells }) => cells.filter((cell) => isFigure(cell)).length >= cells.length / 2;

function findMoney(columns) {
  const figures = columns.filter((column) => !HEADINGS.foreign.test(column.heading) && couldBeMoney(column));
  const [outgoing, incoming] = [headed(figures, 'outgoing'), headed(figures, 'incoming')];
  if (outgoing && incoming && outgoing !== incoming) return { amount: outgoing, incoming };

  const filled = figures.filter(({ cells }) => cells.length > 0);
  const unnamed = filled.filter(({ heading }) => !HEADINGS.notMoney.test(heading) && !HEADINGS.balance.test(heading));
  const withDecimals = unnamed.find(({ cells }) => cells.some((cell) => /[.,]/.test(cell)));
  return { amount: headed(filled, 'amount') ?? withDecimals ?? unnamed[0] };
}

function findName(columns) {
  const [mostVaried] = sortBy(columns, ({ cells }) => -new Set(cells).size);
  return headed(columns, 'party') ?? headed(columns, 'description') ?? mostVaried;
}

/** One date such as 25/03/27 settles the order of them all. Without one it gives nothing. */
function isMonthFirst(dates) {
  const pairs = dates.map((cell) => /^(\d\d?)\D(\d\d?)\D/.exec(cell) ?? []);
  if (pairs.some(([, first]) => first > 12)) return false;
  return pairs.some(([, , second]) => second > 12) || undefined;
}
