import { plainFigures } from '../../../../utils/money/index.js';
import { findAmounts } from './findAmounts.js';
import { AMOUNT_MARK, findParty, isPlainName } from './findParty.js';
import { movesNoMoney } from './movesNoMoney.js';
import { findWords, isWord, says } from './vocabulary.js';

const LONGEST_TEXT = 1000;
// A full stop ends no sentence after an initial, an abbreviation or a German date ("am 04.03.").
const SENTENCE_END =
  /\n|。|(?<=[.!?])(?<!\b(?:[A-Z]|R[sS]|Fr|St|Mr?s?|Dr|Sra?|[Nn]o|Avl|[Bb]al|[av]o?m [\d.]+)\.) (?![a-z]+ )/;
const MOMENT = /\d\d?:\d\d(:\d\d)?( ?[ap]m\b)?|(\d+年)?\d+月\d+日/gi;

/**
 * Reads a payment from a bank's notification. Codes, declines, offers, reminders, requests and
 * bare balances give null.
 * @param {{ locale: string }} context Settles which dollar "$" is.
 * @returns {{ kind: 'spend' | 'income' | 'refund', amountMinor: number, currency: string, merchant: string | null } | null}
 */
export function readBankNotification({ title, text }, { locale }) {
  const heading = readSentence(plainText(title).replace(/\s+/g, ' '), locale);
  const all = [
    ...plainText(text)
      .split(SENTENCE_END)
      .map((sentence) => readSentence(sentence, locale)),
    heading,
  ];
  const priced = all.filter(({ amount }) => amount);
  const main = priced.find(({ words }) => kindOf(words) || says('at', words)) ?? priced[0];
  if (!main) return null;

  const { minor, currency, sign } = main.amount;
  const sentences = [main, ...all.filter((other) => other !== main && !says('advice', other.words))].map(
    ({ words }) => words,
  );
  const party = findParty(sentences, (kindIn(sentences, sign) ?? 'spend') !== 'spend');
  // A shop may well be called Zip Code Pizza or Due South.
  const unnamed = (words) => (party ? words.replaceAll(party, '…') : words);
  if (movesNoMoney({ sentences: sentences.map(unnamed), heading: unnamed(heading.words), isNamed: Boolean(party) }))
    return null;

  const kind = kindIn(sentences.map(unnamed), sign) ?? kindWithoutVerb(main.words, party);
  if (!kind) return null;
  // Wallets put the shop's name in the title.
  const merchant = party ?? (isPlainName(heading.words) && !says('bank', heading.words) ? heading.words : null);
  return { kind, amountMinor: kind === 'spend' ? -minor : minor, currency, merchant };
}

const plainText = (text) => plainFigures((text ?? '').slice(0, LONGEST_TEXT)).replace(/[^\S\n]+/g, ' ');

/** A sentence's words, with a mark in place of each amount, and its first amount that could be a payment. */
function readSentence(sentence, locale) {
  const amounts = findAmounts(sentence, locale);
  const marked = amounts.reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + AMOUNT_MARK + rest.slice(end),
    sentence,
  );
  return { words: marked.replace(MOMENT, '|').trim(), amount: amounts.find(({ isAside }) => !isAside) };
}

function kindOf(words) {
  if (says('refunded', words)) return 'refund';
  // "Your account was debited and Meera's credited": the first verb is about this person.
  const [out, into] = ['spent', 'received'].map((kind) => findWords(kind, words)[0]?.start ?? Infinity);
  if (into < out || says('wages', words)) return 'income';
  return out < Infinity || says('paying', words) ? 'spend' : null;
}

function kindIn(sentences, sign) {
  const worded = kindOf(sentences.join('\n'));
  if (!sign || worded === 'refund') return worded;
  return sign === '+' ? 'income' : 'spend';
}

/** "£7 to Corner Larder" and "Corner Larder: £7" were paid, and "£7 from Sam" was received. */
function kindWithoutVerb(words, party) {
  const [amountAt, partyAt] = [words.indexOf(AMOUNT_MARK), words.indexOf(party)];
  if (!party || partyAt < 0) return null;
  const between = partyAt > amountAt ? words.slice(amountAt, partyAt) : words.slice(partyAt + party.length, amountAt);
  const link = between.match(/[\p{L}@]+/gu)?.at(-1);
  if (!link || isWord('at', link) || isWord('to', link)) return 'spend';
  return isWord('from', link) ? 'income' : null;
}
