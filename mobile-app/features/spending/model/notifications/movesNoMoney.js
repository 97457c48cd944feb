import { lazyPattern, says, wordsFor } from './vocabulary.js';

const CODE_FIGURE = /(?<![\w*•.,/#-])(\d{4,8}|\d{3}[ -]\d{3})(?![.,/-]?\d)/;
const SIX_DIGITS = /(?<![\w*•.,/#-])\d{6}(?![.,/-]?\d)/;
const TALK = ['negation', 'ahead', 'asking', 'recap', 'offer'];
// As in "£3.20 with Visa ending 1234".
const WORDS_IN_A_TERSE_NOTE = 6;

const namedNumber = lazyPattern(() => `${wordsFor('numbered')}[ .:#]*\\d+`, 'gi');

const saysAny = (kinds, text) => kinds.some((kind) => says(kind, text));

/**
 * Whether a notification only talks about an amount.
 * @param {string[]} notification.sentences The one with the amount comes first.
 * @param {boolean} notification.isNamed Whether its text names someone who was paid, or who paid.
 */
export function movesNoMoney({ sentences, heading, isNamed }) {
  const [main] = sentences;
  const whole = sentences.join('\n');
  const isPast = saysAny(['spent', 'received', 'refunded', 'done'], main);
  if (says('failed', whole) || saysAny(TALK, main) || holdsCode(sentences, isPast)) return true;

  // With nothing in the past tense, the rest of it has a say too.
  if (!isPast && (saysAny(TALK, heading) || says('asking', whole))) return true;

  // Advertisements and notices name no one, and they exclaim or go on at length.
  const isWordy = !isPast && main.split(' ').length > WORDS_IN_A_TERSE_NOTE;
  return !isNamed && (isWordy || main.includes('!') || says('offer', whole));
}

function holdsCode(sentences, isPast) {
  const bare = sentences.map((sentence) => sentence.replace(namedNumber(), ''));
  return (
    bare.some((sentence) => says('code', sentence) && CODE_FIGURE.test(sentence)) ||
    (!isPast && SIX_DIGITS.test(bare[0]))
  );
}
