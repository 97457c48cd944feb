import { NAME_BREAK, withoutFullStop } from './names.js';
import { isProse, PAST, strangeWords, TALK } from './stockWords.js';
import { saysAny } from './vocabulary.js';

const JAPANESE_PROSE = /^[をがのでに分]|[はがをのにで]$|を|ください|から|です|ま[すし]|る$/;

const isDetail = (word) => /\d\d/.test(word) || saysAny(['paying', 'wages', 'numbered', 'bank', ...PAST], word);

const isNameWord = (word) =>
  /^[\p{Lu}\p{Lo}]/u.test(word) &&
  strangeWords(word).length > 0 &&
  !isDetail(word) &&
  !saysAny(['failed', 'code', 'asideBefore', ...TALK], word) &&
  !JAPANESE_PROSE.test(word);

/** "CheckCard 3321 LARDER $7 01/04": what is left of a terse line without its numbers and stock words. */
export const namesLeftOver = (sentence) =>
  sentence.split(NAME_BREAK).flatMap((part) => {
    const words = withoutFullStop(part).split(' ');
    const start = words.findIndex((word, index) => isNameWord(word) && (index === 0 || isDetail(words[index - 1])));
    if (start < 0) return [];

    const end = words.findIndex((word, index) => index > start && !isNameWord(word));
    // A word that opens a phrase has a capital whatever it is.
    const opensPhrase = start === 0 && (isProse(sentence) || /^\p{Ll}/u.test(words[end] ?? ''));
    return opensPhrase ? [] : words.slice(start, end < 0 ? undefined : end).join(' ');
  });
