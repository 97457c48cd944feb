import { findParty } from './findParty.js';
import { movesNoMoney } from './movesNoMoney.js';
import { isPlainName } from './names.js';
import { AMOUNT_MARK, NAME_MARK, readSentences, readTitle } from './sentences.js';
import { findWords, isWord, says, startsWithWord } from './vocabulary.js';

/**
 * Reads a payment from a bank's notification. Codes, declines, offers, reminders, requests and
 * bare balances give null.
 * @param {{ locale: string, currency?: string }} home Settles which dollar "$" is.
 * @returns {{ kind: 'spend' | 'income' | 'refund', amountMinor: number, currency: string, merchant: string | null } | null}
 */
export function readBankNotification({ title, text }, home) {
  const heading = readTitle(title, home);
  const all = [...readSentences(text, home), heading];
  const priced = all.filter(({ amount }) => amount);
  const main = priced.find(({ words }) => kindOf(words) || says('at', words) || says('to', words)) ?? priced[0];
  if (!main) return null;

  const { minor, currency, sign } = main.amount;
  const others = all.filter((other) => other !== main && !says('advice', other.words));
  const sentences = [main, ...others].map(({ words }) => words);
  // Wallets put the shop's name in the title, where "de" or "at" leads to no other name.
  const shop = isPlainName(heading.words) && !says('bank', heading.words) ? heading.words : null;
  const party = findParty(
    sentences.filter((words) => words !== shop),
    (kindIn(sentences, sign) ?? 'spend') !== 'spend',
  );
  const unnamed = (words) => (party ? words.replaceAll(party, NAME_MARK) : words);
  const wording = sentences.map(unnamed);
  if (movesNoMoney({ sentences: wording, heading: unnamed(heading.words), isNamed: Boolean(party) })) return null;

  const kind = kindIn(wording, sign) ?? (shop && main.words === AMOUNT_MARK ? 'spend' : kindWithoutVerb(wording));
  if (!kind) return null;
  return { kind, amountMinor: kind === 'spend' ? -minor : minor, currency, merchant: party ?? shop };
}

function kindOf(words) {
  if (says('refunded', words)) return 'refund';
  // "Your account was debited and Meera's credited": the first verb is about this person.
  const [out, into] = ['spent', 'received'].map((kind) => findWords(kind, words)[0]?.start ?? Infinity);
  if (into < out || says('wages', words)) return 'income';
  return out < Infinity || says('paying', words) ? 'spend' : null;
}

function kindIn(sentences, sign) {
  // After "You spent…" only the title, which comes last, can turn it round: not a word on refunds or payday.
  const heard = says('spent', sentences[0]) ? [sentences[0], sentences.at(-1)] : sentences;
  const worded = kindOf(heard.join('\n'));
  if (!sign || worded === 'refund') return worded;
  return sign === '+' ? 'income' : 'spend';
}

/** "£7 to Corner Larder" and "Merchant: Corner Larder" were paid, and "£7 from Sam" was received. */
function kindWithoutVerb([main, ...others]) {
  const [amountAt, partyAt] = [main.indexOf(AMOUNT_MARK), main.indexOf(NAME_MARK)];
  if (partyAt < 0) {
    const naming = others.find((words) => words.includes(NAME_MARK)) ?? '';
    return ['label', 'at', 'to'].some((kind) => startsWithWord(kind, naming)) ? 'spend' : null;
  }
  const between = main.slice(Math.min(amountAt, partyAt), Math.max(amountAt, partyAt));
  const link = between.match(/[\p{L}@]+/gu)?.at(-1);
  // "En faveur de" ends in a word that alone means "from".
  const leadsTo = findWords('to', between).some(({ end }) => end === between.trimEnd().length);
  if (!link || leadsTo || isWord('at', link) || isWord('to', link)) return 'spend';
  return isWord('from', link) ? 'income' : null;
}
