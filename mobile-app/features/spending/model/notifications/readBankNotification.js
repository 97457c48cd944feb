import { findParty } from './findParty.js';
import { movesNoMoney } from './movesNoMoney.js';
import { isPlainName } from './names.js';
import { NAME_MARK, readSentences, readTitle } from './sentences.js';
import { findWords, says } from './vocabulary.js';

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

  const { minor, currency, sign, isRound } = main.amount;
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
  const isNamed = Boolean(party);
  if (movesNoMoney({ sentences: wording, heading: unnamed(heading.words), isNamed, isRound })) return null;

  const kind = kindIn(wording, sign) ?? (comesFromParty(wording[0]) ? 'income' : 'spend');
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

/** With no verb to say so, money was spent, unless it reads "£7 from Sam". */
function comesFromParty(words) {
  const lead = words.slice(0, Math.max(0, words.indexOf(NAME_MARK))).trimEnd();
  const endsIn = (kind) => findWords(kind, lead).some(({ end }) => end === lead.length);
  // "En faveur de" ends in a word that alone means "from".
  return endsIn('from') && !endsIn('to') && !endsIn('at');
}
