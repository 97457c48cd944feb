import { groupBy, sortBy, sumBy } from '../../../../utils/collections.js';
import { foldText } from '../../../../utils/foldText.js';
import { exponentOf } from '../../../../utils/money/index.js';

const TAX = '(gst|sst|hst|vat|tax(es)?|mwst|ust|tva|iva|btw)';

// What a row is, by the first of these that its words match.
const ROLES = [
  ['other', /suggest|guide|saving|saved|\bpoints?\b|\bqty\b|quantity|(card|remaining|new|previous|account) balance/],
  [
    'other',
    /\bytd\b|to date|total (in|en) [a-z]{3}\W*$|p[eao]r (pers|pess|guest|head)|eligible|tax(able)? (sales|amount)|tributos/,
  ],
  ['change', /\bchange\b|\bbaki\b|ruckgeld|zuruck|\brendu|cambio|troco|\bresto\b|釣/],
  ['subtotal', /sub.?tot|zwischensumme|sous.?total|\bexcl?(\b|u)|before|\bnetto\b|\bht\b|gross|小 ?計/],
  ['final', /total.*(rounded|after|with tip)|rounded total/],
  ['addition', /\bround|\brnd\b|\badj|\btip\b|gratuity|trinkgeld|pourboire|propina|gorjeta/],
  [
    'other',
    new RegExp(`total (of |sales )?${TAX}\\b(?! inc)|^${TAX} (tota+l|payable|am)|total includes|included in|disc`),
  ],
  ['final', /(grand|nett?|final) (total|am)|payable|\bdue\b|to pay|zu zahlen|a pa[gy]ar|a payer|\bttc\b|te betalen/],
  ['card', /visa|master|\bamex\b|debit|credit|card\b|contactless|karte|\bcarte\b|\bcb\b|tarjeta|cartao|multibanco/],
  [
    'cash',
    /\bcash\b|tender|\bpaid\b|payment|received|accepted|tunai|^bar\b|gegeben|especes|efectivo|entregado|dinheiro|contanti|預/,
  ],
  ['total', /t[o0]ta+[l1i]|\bttl\b|^nett?\b|^amount\b|^balance\b|jumlah|summe|gesamt|betrag|montant|importe|合 ?計/],
];
const TAX_TABLE = new RegExp(`${TAX} ?(summ|analysis|breakdown|code)`);
// Only before a decimal comma: elsewhere "2 150.00" is a count and a price.
const SPACED_THOUSANDS = /(?<=(?<![\d,.])\d{1,3}) (?=\d{3},\d\d\b)/g;
const WEIGHTS = { final: 5, total: 4, subtotal: 1.5, paid: 4, tendered: 2, adjusted: 5, addsUp: 1 };

/**
 * What was paid. No one row can be trusted, so each amount is weighed by its label, by whether the
 * tender less the change comes to it, and by whether tax, a rounding or a tip leads to it.
 */
export function findTotal(rows, currency) {
  const entries = labelledAmounts(rows, exponentOf(currency));
  const votes = [...labelVotes(entries), ...tenderVotes(entries), ...additionVotes(entries), ...subtotalVotes(entries)];
  const tallies = [
    ...groupBy(
      votes.filter(({ minor }) => minor > 0),
      ({ minor }) => minor,
    ),
  ];
  const [winner] = sortBy(
    tallies,
    ([, cast]) => -sumBy(cast, ({ weight }) => weight),
    ([minor]) => -minor,
  );
  return winner?.[0] ?? null;
}

function labelledAmounts(rows, exponent) {
  const decimals = exponent > 0 ? ` ?[.,] ?\\d{${exponent}}` : '';
  const price = new RegExp(`(?<!\\d[.,:/]?)(?:\\d{1,3}(?:[.,']\\d{3})+|\\d{1,8})${decimals}(?![.,:/]?\\d| ?%)`, 'g');
  const entries = rows
    .map((row) => foldText(row).replace(SPACED_THOUSANDS, ''))
    // An amount alone on its row belongs to the label above.
    .map((row, index, all) =>
      index > 0 && !/\p{L}{4}/u.test(row) && isBareLabel(all[index - 1]) ? `${all[index - 1]} ${row}` : row,
    )
    .flatMap((row) => {
      const prices = (row.match(price) ?? []).map((figure) => Number(figure.replace(/\D/g, '')));
      const labels = row.split(price).map((words) => words.replace(/[^\p{L}\d]+/gu, ' ').replace(/^[\d ]+/, ''));
      const roles = labels.map((label) => ROLES.find(([, pattern]) => pattern.test(label))?.[0]);
      if (TAX_TABLE.test(row)) return [{ role: 'taxTable' }];
      // A label before several amounts heads a row of a table, and a percentage starts a suggested tip.
      const isTableRow = (index) =>
        index + 1 < prices.length && !roles[index + 1] && prices[index + 1] !== prices[index];
      if (/^\W*\d+ ?%/.test(row)) return [];
      return prices.map((minor, index) => ({ minor, role: isTableRow(index) ? undefined : roles[index] }));
    });

  // The tax table at the foot has totals of its own.
  const firstTotal = entries.findIndex(isSum);
  const table = entries.findIndex(({ role }, index) => role === 'taxTable' && index > firstTotal);
  return entries.filter((entry, index) => table < 0 || index < table || entry.role !== 'total');
}

const isBareLabel = (row) => /^(\p{L}+ )?(total|due|payable|summe)\W*$/u.test(row);

const isSum = ({ role }) => role === 'final' || role === 'total' || role === 'subtotal';

function labelVotes(entries) {
  // Sums build up down the page, so a later one has the edge.
  const sums = entries.filter(isSum).map(({ minor, role }, index) => ({ minor, weight: WEIGHTS[role] + index / 10 }));
  return [...groupBy(sums, ({ minor }) => minor).values()].map((same) => sortBy(same, ({ weight }) => -weight)[0]);
}

function tenderVotes(entries) {
  const change = entries.find(({ role }) => role === 'change')?.minor;
  const tenders = entries.filter(({ role, minor }) => (role === 'cash' || role === 'card') && minor > 0);
  const amounts = [...new Set(tenders.map(({ minor }) => minor))];
  if (amounts.length === 0) return [];

  // A bill can be split between tenders, or one tender can be printed in two ways.
  const readings = [sumBy(amounts, (minor) => minor), ...amounts].map((minor) => minor - (change ?? 0));
  const printed = readings.find((minor) => entries.some((entry) => entry.minor === minor && !tenders.includes(entry)));
  return [printed ? { minor: printed, weight: WEIGHTS.paid } : { minor: readings.at(-1), weight: WEIGHTS.tendered }];
}

/** The total that a subtotal comes to with the rows between them. */
function subtotalVotes(entries) {
  const start = entries.findIndex(({ role }) => role === 'subtotal');
  const addsUp = (entry, index) =>
    isSum(entry) && index > start + 1 && entry.minor === sumBy(entries.slice(start, index), ({ minor }) => minor);
  const total = start >= 0 && entries.find(addsUp);
  return total ? [{ minor: total.minor, weight: WEIGHTS.addsUp }] : [];
}

function additionVotes(entries) {
  return entries.flatMap(({ role, minor: added }, index) => {
    if (role !== 'addition' || added === 0) return [];
    const follows = ({ minor }) =>
      entries.slice(0, index).some((before) => before.role && Math.abs(minor - before.minor) === added);
    const result = entries.slice(index + 1).find((after) => after.role && after.role !== 'other');
    return result && result.role !== 'change' && follows(result)
      ? [{ minor: result.minor, weight: WEIGHTS.adjusted }]
      : [];
  });
}
