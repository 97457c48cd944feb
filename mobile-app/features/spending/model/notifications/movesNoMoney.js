import { AMOUNT_MARK, clausesOf, NAME_MARK } from './sentences.js';
import { lazyPattern, says, wordsFor } from './vocabulary.js';

const CODE_FIGURE = /(?<![\w*•.,/#-])(\d{4,8}|\d{3}[ -]\d{3})(?![.,/-]?\d)/;
const SIX_DIGITS = /(?<![\w*•.,/#-])\d{3} ?\d{3}(?![.,/-]?\d)/;

const AFTERTHOUGHT = /(¤.*….*?), .*/;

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
export function movesNoMoney({ sentences, heading, isNamed }) {
  const [main] = sentences;
  const whole = sentences.join('\n');
  const isPast = saysAny(PAST, main);
  if (says('failed', whole) || says('recap', heading) || holdsCode(sentences, isPast)) return true;
  if (reportsPayment(main)) return false;
  if (saysAny(TALK, main)) return true;
  if (isPast && isNamed) return false;

  // With nothing in the past tense, or no one named, the rest of it has a say too.
  if (!isPast && (saysAny(TALK, isNamed ? heading : whole) || says('asking', whole))) return true;
  const strange = strangeWords(main.replace(AFTERTHOUGHT, '$1'));
  if (isNamed) return strange.length > 1;

  // A wallet's title is the shop, and a word with a capital may be a name that was not found.
  const isAdvert = main.includes('!') || sentences.some((each) => each !== heading && says('offer', each));
  const doubts = isPast ? strange.filter((word) => word === word.toLowerCase()) : strange;
  return isAdvert || doubts.length > (says('spent', main) ? 1 : 0);
}

/** Whether one clause says that an amount was paid and to whom, which makes the others chatter. */
function reportsPayment(sentence) {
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
