import { plainFigures } from '../../../../utils/money/index.js';
import { findAmounts } from './findAmounts.js';
import { AMOUNT_MARK, findParty, isPlainName } from './findParty.js';
import { findWords, isWord, lazyPattern, says, wordsFor } from './vocabulary.js';

const LONGEST_TEXT = 1000;
// A full stop ends no sentence after an initial, an abbreviation or a German date ("am 04.03.").
const SENTENCE_END = /\n|。|(?<=[.!?])(?<!\b(?:[A-Z]|R[sS]|Fr|St|Mr?s?|Dr|Sra?|[Nn]o|Avl|[Bb]al|[av]o?m [\d.]+)\.) /;
const CODE_FIGURE = /(?<![\w*•.,/#-])(\d{4,8}|\d{3}[ -]\d{3})(?![.,/-]?\d)/;

const cardNumber = lazyPattern(
  () => `(?:${wordsFor('own')}|ending(?: in)?|final|terminada en|末尾) ?\\d{4}(?!\\d)`,
  'gi',
);

/**
 * Reads a payment from a bank's notification. Codes, declines, offers, reminders, requests and
 * bare balances give null.
 * @param {{ locale: string }} context Settles which dollar "$" is.
 * @returns {{ kind: 'spend' | 'income' | 'refund', amountMinor: number, currency: string, merchant: string | null } | null}
 */
export function readBankNotification({ title, text }, { locale }) {
  const [heading] = sentencesOf(title?.replace(/[\n!?。]/g, ' '), locale);
  const all = [...sentencesOf(text, locale), ...(heading ? [heading] : [])];
  const main = all.find(({ amount }) => amount);
  if (!main) return null;

  const sentences = [main, ...all.filter((other) => other !== main && !says('advice', other.words))].map(
    ({ words }) => words,
  );
  const party = findParty(sentences, (kindOf(sentences.join('\n'), main.amount.sign) ?? 'spend') !== 'spend');
  // A shop may well be called Zip Code Pizza or Due South.
  const unnamed = (words) => (party ? words.replaceAll(party, '…') : words);
  const whole = unnamed(sentences.join('\n'));
  const headline = unnamed(`${main.words}\n${heading?.words ?? ''}`);
  if (says('failed', whole) || holdsCode(whole) || isOnlyTalk(unnamed(main.words), headline)) return null;

  // Advertisements name no one to pay, and they exclaim.
  if (!party && (main.words.includes('!') || says('offer', whole))) return null;

  const kind = kindOf(whole, main.amount.sign) ?? (party && kindFromGrammar(main.words, party));
  if (!kind) return null;
  const { minor, currency } = main.amount;
  // Wallets put the shop's name in the title.
  const merchant = party ?? (heading && isPlainName(heading.words) ? heading.words : null);
  return { kind, amountMinor: kind === 'spend' ? -minor : minor, currency, merchant };
}

/** Each sentence's words, with a mark in place of each amount, and its first amount that could be a payment. */
function sentencesOf(text, locale) {
  const sentences = plainFigures((text ?? '').slice(0, LONGEST_TEXT))
    .replace(/[^\S\n]+/g, ' ')
    .split(SENTENCE_END);
  return sentences
    .map((sentence) => sentence.trim())
    .filter(Boolean)
    .map((sentence) => {
      const amounts = findAmounts(sentence, locale);
      return {
        words: amounts.reduceRight(
          (rest, { start, end }) => rest.slice(0, start) + AMOUNT_MARK + rest.slice(end),
          sentence,
        ),
        amount: amounts.find(({ isAside }) => !isAside),
      };
    });
}

function kindOf(words, sign) {
  if (says('refunded', words)) return 'refund';
  if (sign) return sign === '+' ? 'income' : 'spend';
  // "Your account was debited and Meera's credited": the first verb is about this person.
  const [out, into] = ['spent', 'received'].map((kind) => findWords(kind, words)[0]?.start ?? Infinity);
  if (into < out) return 'income';
  return out < Infinity || says('paying', words) ? 'spend' : null;
}

/** With no verb to go by, "£7 to Corner Larder" was paid and "£7 from Sam" was received. */
function kindFromGrammar(words, party) {
  const between = words.slice(words.indexOf(AMOUNT_MARK) + 1, words.indexOf(party)).trim();
  if (isWord('at', between) || isWord('to', between)) return 'spend';
  return isWord('from', between) ? 'income' : null;
}

const holdsCode = (words) =>
  words
    .replace(cardNumber(), '')
    .split('\n')
    .some(
      (sentence) =>
        says('code', sentence) && CODE_FIGURE.test(sentence) && !/\b(auth|approval|ref)\w*\.? code/i.test(sentence),
    );

/** Whether it speaks of money that has not moved: a reminder, a request, an offer or a summary. */
function isOnlyTalk(sentence, headline) {
  const hasMoved = ['spent', 'received', 'refunded'].some((kind) => says(kind, sentence));
  const talk = ['negation', 'ahead', 'asking', 'recap', 'offer'];
  return talk.some((kind) => says(kind, hasMoved ? sentence : headline));
}
