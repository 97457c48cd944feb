import { foldText } from '../../../../utils/foldText.js';

const HEADER_ROWS = 9;

const anyWord = (list) => new RegExp(`\\b(${list.trim().split(/\s+/).join('|')})\\b`);

const LEGAL_FORM =
  /\b(sdn\W{0,2}bhd|sdn|bhd|berhad|s\/b|sb$|plt|pt[ey]\.? ltd|ltd|limited|llc|llp|plc|inc(?=\.?$)|gmbh|sarl|sas$|srl|s\.[al]\.?$|ltda|lda)(?![a-z])/i;
// Words for a kind of business, which are never a whole name.
const TRADE = anyWord(`
  enterprises? trading company co corp(oration)? group holdings? industr(y|ies) ventures? resources international
  retail(ing)? distribut(ors?|ion) marketing management systems? solutions engineering technology concepts? agency
  restaurante?s? restoran kedai perniagaan syarikat cafe coffee baker(y|ies) confectionery cuisine kitchen catering
  foods? seafood beverages? hardware machinery electrical motors? timber (super|hyper|mini)?market mart (book)?stores?
  shop pharmacy stationery printing suppl(y|ies) services? products cent(re|er) house station malaysia
  backerei gasthaus apotheke boulangerie brasserie pharmacie panaderia farmacia supermercado padaria pizzeria
  laundry salon clinic florist grill bistro deli boutique optical furniture nursery`);
const NOT_A_NAME = [
  anyWord(`
    invoice receipt bill rechnung quittung kassenbon beleg ticket factur[ae] fatura recibo cupom documento resit
    thanks? welcome willkommen bienvenue bienvenidos? selamat terima please copy duplicate reprint(ed)? posted cashier
    tel fax phone gst vat reg table order date survey feedback`),
  /www\.|\S@\S+\.|! |[$€£] ?\d|^(cash( sales?)?|(sub)?total|paid|original|guest check|dine.in|take.?(away|out))$|領収|レシ/,
  // An address.
  /^(no|lot|unit|level)\b\W*\w?\W?\d|\b(jalan|jln|lorong|taman)\b|^\d+\w?,? .*\b(st|street|rd|road|ave|avenue|blvd|lane|rue)\b/,
  /(strasse|straße|str\.) ?\d|^(rua|calle|avenida|av\.|c\/)|\b\d{5}\b/,
  // A price, a time or a date.
  /\d[.,:]\d\d\b|\d[/-]\d+[/-]\d/,
];
const LEAD_IN =
  /^.*\b((own(ed)?|operated|managed) by|welcome to|(shopping|dining) (at|with)|for (choosing|visiting)|willkommen (bei|im)|bienvenue (chez|au?)|bienvenidos? a|cnpj\W*[\d./-]+)\b\W*/i;
const NUMBERING =
  /\s*(\([^)]*\d{4}.*|\b((co|company)\.? ?(no|reg)\b|[a-z]{0,2}\d{6}).*|((store|restaurant|branch) )?# ?\d+.*)$/i;
const CUSTOMER = /^((bill(ed)?|sold|ship|deliver) to\b|(customer|attn|to) ?:)/i;
const COMPANY_NUMBER = /\d{5} ?[-.]? ?[a-z]\b/i;

/** A row without a greeting before the name, or a number after it. Nothing follows a legal form. */
function bareName(row) {
  const name = row
    .replace(LEAD_IN, '')
    .replace(/\b(simplified )?tax invoice\b/i, '')
    .replace(NUMBERING, '')
    .replace(/^[^\p{L}\d(&]+|[^\p{L}\d).&]+$/gu, '');
  const form = LEGAL_FORM.exec(name);
  return form ? name.slice(0, form.index + form[0].length) : name;
}

function isName(name) {
  const words = foldText(name);
  const letters = words.match(/\p{L}/gu)?.length ?? 0;
  const isWordy = letters >= 3 && letters >= words.length * 0.4;
  return LEGAL_FORM.test(name) || (isWordy && !NOT_A_NAME.some((not) => not.test(words)));
}

/** Whether a row is only the end of a name: "(North) Ltd", "& Sons", "Trading". */
function isTail(name, above) {
  const own = foldText(name)
    .replace(LEGAL_FORM, '')
    .replace(/\(.*?\)/g, '')
    .replace(new RegExp(TRADE, 'g'), '');
  return !/\p{L}/u.test(own) || /^(&|and\b)|^[^(]*\)/i.test(name) || /(&|\b(and|the|of))$/i.test(above);
}

/** One word between a name and its company number has wrapped. */
const isLastWord = (name, below = '') => !name.includes(' ') && COMPANY_NUMBER.test(below);

/** The business at the head of the receipt: its registered name if that is printed, else the first name. */
export function findShop(rows) {
  const customerRow = rows.findIndex((row) => CUSTOMER.test(row));
  const names = rows
    .slice(0, Math.min(HEADER_ROWS, customerRow > 0 ? customerRow : Infinity))
    .map(bareName)
    .map((name) => (isName(name) ? name : ''));
  const isNumberedTrade = (name, row) =>
    TRADE.test(foldText(name)) && COMPANY_NUMBER.test(rows.slice(row, row + 3).join());
  const registered = names.findIndex((name) => LEGAL_FORM.test(name));
  const first = Math.max(names.findIndex(isNumberedTrade), names.findIndex(Boolean));
  const last = registered >= 0 ? registered : endOfName(names, first, rows);
  if (last < 0) return null;

  // A sign may set each word on a row of its own, and "Restaurant" alone starts a name.
  const isStacked = (row) => !names.slice(row, last + 1).some((name) => name.includes(' '));
  let name = names[last];
  for (let row = last - 1; names[row]; row -= 1) {
    const isEnd = isTail(name, names[row]) || isLastWord(name, rows[last + 1]);
    if (!isEnd && !isTail(names[row], '') && !isStacked(row)) break;
    name = `${names[row]} ${name}`;
  }
  return name;
}

function endOfName(names, first, rows) {
  const [name, next] = [names[first], names[first + 1]];
  if (!next) return first;
  const isLogo = foldText(next).includes(foldText(name)) && TRADE.test(foldText(next)) && !TRADE.test(foldText(name));

  const runsOn = isTail(next, name) || isTail(name, '') || isLastWord(next, rows[first + 2]);
  return isLogo || runsOn ? first + 1 : first;
}
