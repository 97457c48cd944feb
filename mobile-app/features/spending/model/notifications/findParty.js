import { findWords, isWord, says, startsWithWord } from './vocabulary.js';

/** Stands in a sentence where an amount was, so that no name runs into one. */
export const AMOUNT_MARK = '¤';

const NAME_BREAK = /[,;:?()|•·¤、。]|\s-\s|[\u2190-\u2bff\ud83c-\ud83e]/;
const JAPANESE_MEANS =
  /^(.*(カード|デビット|口座|残高|振替|決済|払い|ペイ|Pay|預金|アプリ)|iD|QUICPay|[\d\s/:年月日時分]*)$/;

const looksProper = (word) => /^[\p{Lu}\p{Lo}\d&*#+]|\p{Ll}['.@]?\p{Lu}|\w[.@]\w/u.test(word);
const withoutFullStop = (name) => name.trim().replace(/[.!\s]+$/, '');

/** The name at the start of some text: its capitalised words, and the small ones between them. */
function leadingName(text) {
  const words = text
    .replace(/["“”„«»]/g, '')
    .replace(/^[\s:]+/, '')
    .split(NAME_BREAK)[0]
    .trim()
    .split(/\s+/);
  if (isWord('article', words[0]) && !/^\p{Lu}\p{Ll}*$|^(THE|EL|L[AE])$/u.test(words[0])) words.shift();

  const goesOn = (index) => {
    const word = words[index] ?? '';
    if (looksProper(word)) return index === 0 || !isWord('ending', withoutFullStop(word));
    return index > 0 && isWord('joiner', word) && goesOn(index + 1) && isOtherParty(words.slice(index + 1).join(' '));
  };
  const end = words.findIndex((_, index) => !goesOn(index));
  return withoutFullStop(words.slice(0, end < 0 ? undefined : end).join(' '));
}

const isOtherParty = (name) =>
  /\p{L}/u.test(name) &&
  !startsWithWord('own', name) &&
  !/^(\d+ ?([ap]m|h\d*|uhr)\b|\d+-?[a-z]{3}-?\d|[x*]+\d|[\d./-]{4})/i.test(name);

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
  sentences.flatMap((sentence) => {
    const [verb] = findWords('did', sentence);
    const before = verb
      ? sentence
          .slice(0, verb.start)
          .split(NAME_BREAK)
          .at(-1)
          .replace(/^[^\p{L}\d]+/u, '')
          .trim()
      : '';
    return before === leadingName(before) ? before : [];
  });

/** Japanese marks the other party with a particle after the name. */
const namesBeforeParticles = (sentences) =>
  sentences
    .flatMap((sentence) =>
      sentence.split(/[、()「【】]|\d:\d\d|¤[をがの]?|(?<=カード|デビット|ペイ|残高|決済)で|(?<=口座)から/),
    )
    .map(
      (clause) =>
        /^[\sに]*(.+?)」?(?:さん|様)?(?:にて|から|より|で|に|へ)(?:の|お?支払|ご?利用|送|返金|入金|振|受け|決済|\s*$)/.exec(
          clause,
        )?.[1] ?? '',
    )
    .map((name) => name.trim())
    .filter((name) => !JAPANESE_MEANS.test(name));

/** "Card payment: ¤, Wren & Whistle" */
const namesBesideAmount = (sentences) =>
  sentences
    .filter((sentence) => sentence.includes(AMOUNT_MARK))
    .flatMap((sentence) => sentence.split(NAME_BREAK))
    .map(leadingName)
    .filter((name) => !/[ぁ-ん]/.test(name) && name.length > 2 && isPlainName(name));

/** Whether some words could be a name alone, with nothing of a bank's wording in them. */
export const isPlainName = (text) =>
  isOtherParty(text) &&
  !text.includes(AMOUNT_MARK) &&
  !['spent', 'paying', 'received', 'refunded', 'asideBefore'].some((kind) => says(kind, text));

/** Who was paid, or who paid, or null. The surest wording is tried first. */
export function findParty(sentences, isIncoming) {
  const prepositions = isIncoming ? ['from', 'at', 'by'] : ['at', 'to', 'by', 'from'];
  const names = [
    ...labelledNames(sentences),
    ...namesAfter(prepositions[0], sentences),
    ...(isIncoming ? subjects(sentences) : []),
    ...namesAfter(prepositions[1], sentences),
    ...subjects(sentences),
    ...prepositions.slice(2).flatMap((kind) => namesAfter(kind, sentences)),
    ...namesBeforeParticles(sentences),
    ...namesBesideAmount(sentences),
  ];
  return names.find(isOtherParty) ?? null;
}
