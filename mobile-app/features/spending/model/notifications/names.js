import { AMOUNT_MARK } from './sentences.js';
import { isWord, says, startsWithWord } from './vocabulary.js';

// Punctuation, an amount or an emoji.
export const NAME_BREAK = /[,;:?(|•·¤、。【】]|(?<!カ)\)|\s-\s|[\u2190-\u2bff]|[\ud83c-\ud83e].|\ufe0f/;
const TIME_DATE_OR_CARD = /^((em )?\d+ ?([ap]m|h\d*|uhr|x)\b|\d+-?[a-z]{3}-?\d|\d\d-[a-z]{3}$|[x*]+\d|[\d./-]{4})/i;
const MOST_WORDS = 12;
const CARD_NAME = / (debit|visa|mastercard|acct)\b/i;

const looksProper = (word) => /^[\p{Lu}\p{Lo}\d&*#+]|\p{Ll}['.@]?\p{Lu}|\w[.@]\w/u.test(word);
export const withoutFullStop = (name) => name.trim().replace(/[.!\s]+$/, '');

export const withoutEnding = (name) => name.replace(/ (\S+)$/, (end, word) => (isWord('ending', word) ? '' : end));

/** The name at the start of some text: its capitalised words, and the small ones between them. */
export function leadingName(text) {
  const words = text
    .replace(/["“”„«»]/g, '')
    .replace(/^[\s:]+/, '')
    .split(NAME_BREAK)[0]
    .trim()
    .split(/\s+/, MOST_WORDS);
  // An article with a capital is part of the name: "The Fox and Hounds".
  if (isWord('article', words[0]) && !/^\p{Lu}\p{Ll}*$|^(THE|EL|L[AE])$/u.test(words[0])) words.shift();

  const goesOn = (index) => {
    const word = words[index] ?? '';
    if (looksProper(word)) return index === 0 || !isWord('ending', withoutFullStop(word));
    return index > 0 && isWord('joiner', word) && goesOn(index + 1) && isOtherParty(words.slice(index + 1).join(' '));
  };
  const end = words.findIndex((_, index) => !goesOn(index));
  return withoutFullStop(words.slice(0, end < 0 ? undefined : end).join(' '));
}

export const isOtherParty = (name) =>
  /\p{L}/u.test(name) && !startsWithWord('own', name) && !TIME_DATE_OR_CARD.test(name) && !CARD_NAME.test(name);

/** Card terminals give their names in capitals, which is enough where no preposition leads to one. */
export const isTerminalName = (text) =>
  /^\p{Lu}[\p{Lu} &'*.-]{4,}$/u.test(text) &&
  isPlainName(text) &&
  !['bank', 'failed', 'done'].some((kind) => says(kind, text));

/** Whether some words could be a name alone, with nothing of a bank's wording in them. */
export const isPlainName = (text) =>
  isOtherParty(text) &&
  !text.includes(AMOUNT_MARK) &&
  !['spent', 'paying', 'received', 'refunded', 'asideBefore'].some((kind) => says(kind, text));
