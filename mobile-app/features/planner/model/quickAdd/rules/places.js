import { surroundingsOf } from '../sentence/surroundings.js';
import { CONNECTIVES, wordSet } from '../sentence/vocabulary.js';
import { TAKEN } from '../sentence/workingCopy.js';
import { leadingName, positionsOf } from './marks.js';

const WORD = /^ *([\p{L}\p{N}&][\p{L}\p{M}\p{N}_&'’+-]*(?:\.\p{L}+)*)(\.?)/u;
const CAPITALISED = /^(?:[\d-]*\p{Lu}|\p{Ll}\p{Lu}|\p{Lo})/u;
const A_TIME = /^(?:[\d:.-]+ ?(?:[ap]\.?m?|h\d*|ish)?|noon|midday|midnight)(?![\w-])|^[\d:]+(?:[ap]m?)?-\d/;

const JOINERS = wordSet('of the de del la le du di da van von & and');
const ABBREVIATIONS = wordSet('st dr mt ft mr mrs ms');
const KINDS_OF_PLACE = wordSet(`
  house place apartment flat office park gym pool cafe restaurant bar pub hotel station airport library school campus
  church clinic hospital mall market store shop studio beach center centre hall street avenue road
`);
const HAS_A_HANDLE = wordSet('follow unfollow dm mention ping cc message block');
const TAKES_AT = wordSet(`
  look looking looked glance peek stare laugh yell shout smile wave point aim good better best bad mad angry stab crack
`);

/** The words from `start` on, up to punctuation or an understood phrase. */
function wordsFrom({ text, copy }, start) {
  const found = [];
  let end = start;
  for (let match = WORD.exec(text.slice(end)); match; match = WORD.exec(text.slice(end))) {
    const [whole, word, stop] = match;
    const key = word.toLowerCase();
    if (copy.slice(end, end + whole.length).includes(TAKEN)) break;
    end += whole.length - (stop && !ABBREVIATIONS.has(key) ? 1 : 0);
    found.push({ key, end, isName: CAPITALISED.test(word) && (found.length === 0 || !isLinkWord(key)) });
  }
  return found;
}

const isLinkWord = (key) => ['with', 'for', 'to', 'about', 'before', 'after'].includes(key);
const isNumber = (word) => /^\d/.test(word?.key ?? '');

/** Where a name that starts there ends: "Museum of Modern Art", "12 Elm St", "Pier 39", "Dana's house". */
function endOfName(words) {
  const belongs = (word, index) => {
    const [next, afterNext] = words.slice(index + 1);
    if (word.isName) return true;
    if (index === 0) return isNumber(word) && next?.isName;
    if (JOINERS.has(word.key)) return next?.isName || (JOINERS.has(next?.key) && afterNext?.isName);
    return KINDS_OF_PLACE.has(word.key) || (isNumber(word) && (!next || next.isName || CONNECTIVES.has(next.key)));
  };
  const outside = words.findIndex((word, index) => !belongs(word, index));
  return words[(outside < 0 ? words.length : outside) - 1]?.end;
}

function claimPlace(sentence, start, from, { name, length }) {
  sentence.claim({ field: 'place', start, end: from + length });
  return name ?? sentence.text.slice(from, from + length).replace(/\s+/g, ' ');
}

const MARKED = '@(?=\\S)';

/** A saved or quoted name after "@" goes first, since any word may be part of it. */
export function takeKnownPlace(sentence, known) {
  for (const start of positionsOf(MARKED, sentence)) {
    const found = leadingName(sentence.text.slice(start + 1), known);
    if (found) return claimPlace(sentence, start, start + 1, found);
  }
  return undefined;
}

function takeMarkedPlace(sentence) {
  for (const start of positionsOf(MARKED, sentence)) {
    const words = wordsFrom(sentence, start + 1);
    const { previous, opens } = surroundingsOf(sentence, { start, end: start });
    if (words.length === 0 || HAS_A_HANDLE.has(previous) || A_TIME.test(sentence.copy.slice(start + 1))) continue;
    // Before the title, a second capital is more likely its first word.
    const isOneWord = !words[0].isName || (opens && !KINDS_OF_PLACE.has(words[1]?.key));
    const end = isOneWord ? words[0].end : endOfName(words);
    return claimPlace(sentence, start, start + 1, { length: end - start - 1 });
  }
  return undefined;
}

function takePlaceAfterAt(sentence, known) {
  for (const { 0: lead, 1: article = '', index: start } of sentence.copy.matchAll(/(?<![^ ,(])(?:at|@) +(the +)?/g)) {
    const afterArticle = start + lead.length;
    const keepsArticle = sentence.text.startsWith('The', afterArticle - article.length);
    const from = keepsArticle ? afterArticle - article.length : afterArticle;
    const saved = sentence.copy[from] !== TAKEN && leadingName(sentence.text.slice(from), known);
    const end = Math.max(endOfName(wordsFrom(sentence, from)) ?? from, from + (saved?.length ?? 0));
    const { previous, closes, opens, words } = surroundingsOf(sentence, { start, end });
    // "At Sam's request" and "at home prices" are no places.
    const describesNoun = !closes && !opens && (words.endsWith("'s") || Boolean(saved));
    if (end === from || words.includes(TAKEN) || TAKES_AT.has(previous) || describesNoun) continue;
    if (/["“]/.test(sentence.text[from])) continue;
    return claimPlace(sentence, start, from, saved?.length === end - from ? saved : { length: end - from });
  }
  return undefined;
}

/** Any other place comes last, when the days and times that could end its name are gone. */
export const takeNamedPlace = (sentence, known) => takeMarkedPlace(sentence) ?? takePlaceAfterAt(sentence, known);
