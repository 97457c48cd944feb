import { foldText } from '../../../../utils/foldText.js';

const HEADER_ROWS = 9;

const LEGAL_FORM =
  /\b(sdn\.? ?bhd|sdn|bhd|berhad|s\/b|sb$|plt|pte\.? ltd|ltd|limited|llc|llp|plc|inc(?=\.?$)|gmbh|sarl|sas$|s\.[al]\.?$|ltda|lda)(?![a-z])/i;
const TRADE =
  /\b(enterprises?|trading|restaurante?|restoran|cafe|coffee|bakery|hardware|market(ing)?|mart|stores?|shop|pharmacy|stationery|supplies|services?|centre|company|co)\b/;
const NOT_A_NAME =
  /\b(invoice|receipt|bill|rechnung|quittung|kassenbon|beleg|ticket|factur[ae]|fatura|recibo|cupom|thank|welcome|willkommen|bienvenue|bienvenidos?|copy|duplicate|reprint|cashier|tel|fax|phone|gst|vat|reg|table|order|date|survey|feedback|(sub)?total)\b|www\.|\S@\S+\.|^cash( sales?)?$/;
const ADDRESS =
  /^(no|lot|unit|level)\b\W*\w?\W?\d|\b(jalan|jln|lorong|taman)\b|^\d+\w?,? .*\b(st|street|rd|road|ave|avenue|blvd|lane|rue)\b|(strasse|straße|str\.) ?\d|^(rua|calle|avenida|av\.|c\/)|\b\d{5}\b/;
const FIGURES = /\d[.,:]\d\d\b|\d[/-]\d+[/-]\d/;
const LEAD_IN =
  /^.*\b((own(ed)?|operated|managed) by|welcome to|shopping (at|with)|willkommen (bei|im)|bienvenue (chez|au?)|bienvenidos? a)\b\W*/i;

/** A row without a greeting before the name, or a company or branch number after it. */
const bareName = (row) =>
  row
    .replace(LEAD_IN, '')
    .replace(/\s*(\([^)]*\d{4}.*|\b(co\.? ?(no|reg)\b|[a-z]{0,2}\d{6}).*|(store )?# ?\d+.*)$/i, '')
    .replace(/^[^\p{L}\d(&]+|[^\p{L}\d).&]+$/gu, '');

function isName(name) {
  const words = foldText(name);
  const letters = words.match(/\p{L}/gu)?.length ?? 0;
  return (
    letters >= 3 && letters >= words.length * 0.4 && ![NOT_A_NAME, ADDRESS, FIGURES].some((not) => not.test(words))
  );
}

/** Whether a row is only the end of a name: "(North) Ltd", "& Sons", "Trading". */
function isTail(name, above) {
  const own = foldText(name)
    .replace(LEGAL_FORM, '')
    .replace(/\(.*?\)/g, '')
    .replace(new RegExp(TRADE, 'g'), '');
  return !/\p{L}/u.test(own) || /^&|^[^(]*\)/.test(name) || /(&|\band)$/i.test(above);
}

/** The business at the head of the receipt: its registered name if that is printed, else the first name. */
export function findShop(rows) {
  const names = rows
    .slice(0, HEADER_ROWS)
    .map(bareName)
    .map((name) => (isName(name) ? name : ''));
  const first = names.findIndex(Boolean);
  if (first < 0) return null;

  const registered = names.findIndex((name) => LEGAL_FORM.test(name));
  const runsOn = names[first + 1] && isTail(names[first + 1], names[first]);
  const last = registered >= 0 ? registered : first + (runsOn ? 1 : 0);
  const form = LEGAL_FORM.exec(names[last]);
  let name = form ? names[last].slice(0, form.index + form[0].length) : names[last];
  for (let row = last - 1; names[row] && isTail(name, names[row]); row -= 1) name = `${names[row]} ${name}`;
  return name;
}
