import { plainFigures } from '../../../../utils/money/index.js';
import { findAmounts } from './findAmounts.js';
import { findWords, says } from './vocabulary.js';

/** Stands in a sentence where an amount was, so that no name runs into one. */
export const AMOUNT_MARK = '¤';
/** Stands where the other party's name was, since a shop may well be called Zip Code Pizza or Due South. */
export const NAME_MARK = '…';
const ASIDE_MARK = '※';

const LONGEST_TEXT = 1000;
// A full stop ends no sentence after an initial, an abbreviation or a German date ("am 04.03.").
const SENTENCE_END =
  /\n|。|(?<=[ぁ-ヿ]!)|(?<=[.!?])(?<!\b(?:[A-Z]|R[sS]|[BG]s|Fr|St|Mr?s?|[CD]r|Sra?|[Nn]o|Avl|[Bb]al|[av]o?m [\d.]+)\.) (?![a-z]+ )/;
const CLAUSE_START = /(?=[,;:] | - | \(|[、!]| [\u2600-\u27bf\ud83c-\ud83e]| (?:and|after) )/;
// Japanese counts in tens of thousands: "1万2,000円".
const MYRIADS = /(\d+)万([\d,]*)(?=円)/g;
const PENCE = /(?<![\w.,:])(\d\d?)p(?!\w|\.m)/g;
// "Moneda nacional"
const IN_PESOS = /(?<=\d) ?M\.N\./g;
// "From Everyday account" names no payer.
const ACCOUNT_NAME = /(?<=\bfrom )[A-Z][a-z]+(?= account\b)/g;
const MOMENT = /\d\d?:\d\d(:\d\d)?( ?[ap]m\b)?( (IST|GMT|UTC|[ECMP][SD]T)\b)?|(\d+年)?\d+月\d+日/gi;

export const clausesOf = (sentence) => sentence.split(CLAUSE_START);

/** Each sentence's `words`, with a mark in place of each amount, and its first `amount` that could be a payment. */
export const readSentences = (text, home) =>
  plainText(text)
    .split(SENTENCE_END)
    .map((sentence) => readSentence(sentence, home));

/** A title is one sentence, whatever its punctuation. */
export const readTitle = (title, home) => readSentence(plainText(title).replace(/\s+/g, ' '), home);

const plainText = (text) =>
  plainFigures((text ?? '').slice(0, LONGEST_TEXT))
    .replace(/[^\S\n]+/g, ' ')
    .replace(IN_PESOS, '')
    .replace(ACCOUNT_NAME, 'your')
    .replace(/ @(?=[A-Z]{2})/g, ' @ ')
    .replace(MYRIADS, (_, myriads, rest) => myriads * 10_000 + Number(rest.replaceAll(',', '')))
    .replace(PENCE, (_, pence) => `£0.${pence.padStart(2, '0')}`);

function readSentence(sentence, home) {
  const amounts = findAmounts(sentence, home);
  const amount = amounts.find(({ isAside }) => !isAside);
  const marked = amounts.reduceRight(
    (rest, { start, end, isAside }) => rest.slice(0, start) + (isAside ? ASIDE_MARK : AMOUNT_MARK) + rest.slice(end),
    sentence,
  );
  const words = withoutAsides(withoutAdvice(marked));
  return { words: words.replaceAll(ASIDE_MARK, AMOUNT_MARK).replace(MOMENT, '|').trim(), amount };
}

/** Text messages run on into "Not you? Call…" without a full stop. */
function withoutAdvice(words) {
  const followsDetails = ({ start }) => /¤.*(\d\W*| お)$/.test(words.slice(0, start));
  return words.slice(0, findWords('advice', words).find(followsDetails)?.start);
}

/** A clause about the balance, as in "which leaves £220 until payday", says nothing of the payment. */
function withoutAsides(words) {
  const isAside = (clause) => /^[^¤]*※[^¤)]*\)?\.?$/.test(clause) && !says('failed', clause) && !says('offer', clause);
  return clausesOf(words)
    .filter((clause) => !isAside(clause))
    .join('');
}
