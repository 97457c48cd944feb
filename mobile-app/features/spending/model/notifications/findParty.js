import { AMOUNT_MARK } from './sentences.js';
import { findWords, isWord, says, startsWithWord } from './vocabulary.js';

// Punctuation, an amount or an emoji.
const NAME_BREAK = /[,;:?()|•·¤、。【】]|\s-\s|[\u2190-\u2bff\ud83c-\ud83e]/;
const TIME_DATE_OR_CARD = /^(\d+ ?([ap]m|h\d*|uhr|x)\b|\d+-?[a-z]{3}-?\d|[x*]+\d|[\d./-]{4})/i;

// Banks write "Co., Ltd." as "カ)".
const JAPANESE_CLAUSE_END =
  /[、(「【】|]|(?<!カ)\)|として|¤[をがの]?|(?<=カード|デビット|ペイ|残高|決済)で|(?<=口座)から/;
const JAPANESE_NAME =
  /^[\sに]*(.+?)」?(?:さん|様)?(?:(?:にて|から|より|で|に|へ)(?:の|お?支払|ご?利用|送|返金|入金|振|受け|決済|カード|\s*$)|のご?(?:利用)?[料代]金)/;
// The same particles follow a card, an account or a time.
const JAPANESE_MEANS =
  /^(.*(カード|デビット|口座|残高|振替|決済|払い|ペイ|Pay|預金|アプリ)|iD|QUICPay|海外|国内|ネット|オンライン|[\d\s/:年月日時分]*)$/;
const JAPANESE_GRAMMAR = /^[をがのでに分]|[はがをのにで]$|です|ま[すし]/;

const looksProper = (word) => /^[\p{Lu}\p{Lo}\d&*#+]|\p{Ll}['.@]?\p{Lu}|\w[.@]\w/u.test(word);
const withoutFullStop = (name) => name.trim().replace(/[.!\s]+$/, '');

const withoutEnding = (name) => name.replace(/ (\S+)$/, (end, word) => (isWord('ending', word) ? '' : end));

/** The name at the start of some text: its capitalised words, and the small ones between them. */
function leadingName(text) {
  const words = text
    .replace(/["“”„«»]/g, '')
    .replace(/^[\s:]+/, '')
    .split(NAME_BREAK)[0]
    .trim()
    .split(/\s+/);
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

const isOtherParty = (name) => /\p{L}/u.test(name) && !startsWithWord('own', name) && !TIME_DATE_OR_CARD.test(name);

const namesAfter = (kind, sentences) =>
  sentences.flatMap((sentence) => findWords(kind, sentence).map(({ end }) => leadingName(sentence.slice(end))));

/** "Merchant: Quarry Street Dental" */
const labelledNames = (sentences) =>
  sentences.flatMap((sentence) =>
    findWords('label', sentence).map(({ end }) => {
      const value = /^ ?[:】\]] ?(.*)/.exec(sentence.slice(end))?.[1] ?? '';
      return withoutFullStop(value.replace(/\s\S+ ?:.*|【.*/, '').split(NAME_BREAK)[0]);
    }),
  );

/** "Priya sent you £20" */
const subjects = (sentences) =>
  sentences.flatMap((sentence) =>
    ['did', 'spent', 'received', 'refunded']
      .flatMap((kind) => findWords(kind, sentence))
      .map(({ start }) => sentence.slice(0, start).split(NAME_BREAK).at(-1))
      .filter((before) => before.endsWith(' '))
      .map((before) => before.replace(/^[^\p{L}\d]+/u, '').trim())
      .filter((before) => before === leadingName(before) && isPlainName(before)),
  );

/** Japanese marks the other party with a particle after the name. */
const namesBeforeParticles = (sentences) =>
  sentences
    .flatMap((sentence) => sentence.split(JAPANESE_CLAUSE_END))
    .map((clause) => JAPANESE_NAME.exec(clause)?.[1].trim() ?? '')
    .filter((name) => !JAPANESE_MEANS.test(name));

/** "Card payment: £4.20, Wren & Whistle" */
const namesBesideAmount = ([sentence]) =>
  sentence
    // A sentence's first word has a capital whatever it is.
    .replace(/^[\p{Lu}][\p{Ll}']* (?=¤)/u, '')
    .split(NAME_BREAK)
    .map((part) => withoutEnding(withoutFullStop(part)))
    .filter(
      (part) => part.length > 2 && part === leadingName(part) && !JAPANESE_GRAMMAR.test(part) && isPlainName(part),
    );

/** Card terminals give their names in capitals, which is enough where no preposition leads to one. */
const isTerminalName = (text) =>
  /^\p{Lu}[\p{Lu} &'*.-]{4,}$/u.test(text) &&
  isPlainName(text) &&
  !['bank', 'failed', 'done'].some((kind) => says(kind, text));

/** Whether some words could be a name alone, with nothing of a bank's wording in them. */
export const isPlainName = (text) =>
  isOtherParty(text) &&
  !text.includes(AMOUNT_MARK) &&
  !['spent', 'paying', 'received', 'refunded', 'asideBefore'].some((kind) => says(kind, text));

/** Who was paid, or who paid, or null. The surest wording is tried first. */
export function findParty(sentences, isIncoming) {
  const prepositions = isIncoming ? ['from', 'at', 'by'] : ['at', 'to', 'by', 'from'];
  const actors = subjects(sentences);
  const names = [
    ...labelledNames(sentences),
    // The "de" of "Sanne de Wit" is no preposition.
    ...namesAfter(prepositions[0], sentences).map(
      (name) => actors.find((actor) => name && actor.endsWith(name)) ?? name,
    ),
    ...(isIncoming ? actors : []),
    ...namesAfter(prepositions[1], sentences),
    ...actors,
    ...prepositions.slice(2).flatMap((kind) => namesAfter(kind, sentences)),
    ...namesBeforeParticles(sentences),
    ...namesBesideAmount(sentences),
    ...[...sentences, ...namesAfter('paying', sentences.slice(0, 1))].filter(isTerminalName),
  ];
  return names.find(isOtherParty) ?? null;
}
