import { AMOUNT_MARK, clausesOf, NAME_MARK } from './sentences.js';
import { lazyPattern, says, wordsFor } from './vocabulary.js';

const CODE_FIGURE = /(?<![\w*•.,/#-])(\d{4,8}|\d{3}[ -]\d{3})(?![.,/-]?\d)/;
const SIX_DIGITS = /(?<![\w*•.,/#-])\d{3} ?\d{3}(?![.,/-]?\d)/;
const AFTERTHOUGHT = /(¤.*….*?), .*/;
// A card, an account or a plan can be called anything: "from Free Up", "your American Express".
const PRODUCT_NAME = /(?<=\b(?:your|from|on) )\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*/gu;
const BARE_PURCHASE = /^¤ (\S+) …(?= - )/;

const PAST = ['spent', 'received', 'refunded', 'done'];
const TALK = ['negation', 'ahead', 'arranged', 'asking', 'recap', 'offer'];
const ROUTINE = [
  ...PAST,
  ...['paying', 'wages', 'asideBefore', 'asideAfter', 'numbered', 'label', 'own', 'bank'],
  ...['plain', 'filler', 'at', 'to', 'from', 'by', 'did', 'joiner', 'article', 'ending'],
];

const namedNumber = lazyPattern(() => `${wordsFor('numbered')}[ .:#]*\\d+`, 'gi');
const routineWords = lazyPattern(() => wordsFor(...ROUTINE), 'gi');

const saysAny = (kinds, text) => kinds.some((kind) => says(kind, text));

/**
 * Whether a notification only talks about an amount.
 * @param {string[]} notification.sentences The one with the amount comes first.
 * @param {boolean} notification.isNamed Whether its text names someone who was paid, or who paid.
 */
export function movesNoMoney({ sentences: [first, ...others], heading, isNamed }) {
  const main = isNamed ? first.replace(PRODUCT_NAME, '') : first;
  const sentences = [main, ...others];
  const whole = sentences.join('\n');
  const isPast = saysAny(PAST, main);
  if (says('failed', whole) || holdsCode(sentences, isPast)) return true;
  if (reportsPayment(main)) return false;
  if (saysAny(TALK, main) || says('recap', heading)) return true;
  if (isPast && isNamed) return false;

  // With nothing in the past tense, or no one named, the rest of it has a say too.
  // A purchase at a shop is never announced ahead, though, so "it will show on your statement" is harmless there.
  const objections = says('at', main) ? ['asking'] : ['asking', 'ahead'];
  if (!isPast && (saysAny(TALK, isNamed ? heading : whole) || saysAny(objections, whole))) return true;
  return isNamed ? isOddlyWorded(main, whole) : isNotice(sentences, heading, isPast);
}

function isOddlyWorded(main, whole) {
  const strange = strangeWords(main.replace(AFTERTHOUGHT, '$1'));
  // "Move $5,000 to Savings Plus"
  const isCommand = main.startsWith(`${strange[0]} ${AMOUNT_MARK}`) && !saysAny(['paying', ...PAST], whole);
  // "A withdrawal of $9 by Corner Larder" is a payment in whatever words it comes.
  return strange.length > (says('paying', main) ? 2 : 1) || isCommand;
}

/** What names no one is an advert or a notice, unless it is all in stock words. */
function isNotice(sentences, heading, isPast) {
  const [main] = sentences;
  // A wallet's title is the shop, and a word with a capital may be a name that was not found.
  if (main.includes('!') || sentences.some((each) => each !== heading && says('offer', each))) return true;
  const mayHoldName = isPast || main.startsWith(AMOUNT_MARK);
  const doubts = strangeWords(main).filter((word) => !mayHoldName || word === word.toLowerCase());
  // "… was taken from your account" needs no name that we can find.
  if (says('spent', main)) return doubts.length > (says('own', main) ? 2 : 1);
  return doubts.length > 0;
}

/** Whether one clause says that an amount was paid and to whom, which makes the others chatter. */
function reportsPayment(sentence) {
  if (says('at', BARE_PURCHASE.exec(sentence)?.[1] ?? '')) return true;
  const clauses = clausesOf(sentence);
  const index = clauses.findIndex((each) => each.includes(AMOUNT_MARK) && each.includes(NAME_MARK));
  const isOtherTime = saysAny(['ahead', 'recap'], clauses.slice(0, index).join());
  return index >= 0 && saysAny(PAST, clauses[index]) && !saysAny(TALK, clauses[index]) && !isOtherTime;
}

/**
 * Payments are reported in a few stock words, while offers and notices can say anything. So words
 * that no table knows count against a sentence.
 */
const strangeWords = (sentence) => sentence.replace(routineWords(), ' ').match(/\p{L}\p{Ll}{2,}/gu) ?? [];

function holdsCode(sentences, isPast) {
  const bare = sentences.map((sentence) => sentence.replace(namedNumber(), ''));
  return (
    bare.some((sentence) => says('code', sentence) && CODE_FIGURE.test(sentence)) ||
    (!isPast && SIX_DIGITS.test(bare[0]))
  );
}
