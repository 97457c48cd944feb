import { compile } from '../terms/phrases.js';
import { surroundingsOf } from './surroundings.js';
import { overwrite, TAKEN, workingCopy } from './workingCopy.js';

/** How far a rule trusts that its words say when. Where a field has several phrases, the most trusted wins. */
export const [NO, DOUBTFUL, LIKELY, SURE] = [0, 1, 2, 3];

export const sureIf = (condition) => (condition ? SURE : NO);

/**
 * @typedef {object} Rule
 * @property {import('../terms/phrases.js').Term} term
 * @property {(around: object, value: any) => number} [trust] Sure by default. See `surroundingsOf`.
 */

// A phrase is whole words, and no piece of "Monday's", "3.12.1", "half-day", "5%" or 3/4".
const WORD_START = String.raw`(?<![\w#+])(?=[\w@~(½¼¾.])(?<!\w[-/.:']|\d,)`;
const WORD_END = String.raw`(?![\w%°"]|['/.-]\w|[:,]\d)`;

const patterns = new WeakMap();

function patternFor(term) {
  if (!patterns.has(term)) patterns.set(term, compile(`${WORD_START}(?:${term.source})${WORD_END}`, 'g'));
  return patterns.get(term);
}

const isInside = (inner, outer) =>
  outer.start <= inner.start && outer.end >= inner.end && outer.end - outer.start > inner.end - inner.start;

/** What was typed, from which each field in turn takes its words. `context` goes to the terms. */
export function createSentence(text, dismissed, context) {
  const sentence = { text, copy: workingCopy(text, dismissed), spans: [], isShouted: !/[a-z]/.test(text), claim, take };

  function claim(span) {
    sentence.spans.push(span);
    sentence.copy = overwrite(sentence.copy, span, TAKEN);
  }

  function candidatesFor({ term, trust: judge }) {
    const pattern = patternFor(term);
    const found = [];
    for (let match = pattern.exec(sentence.copy); match; match = pattern.exec(sentence.copy)) {
      const range = { start: match.index, end: pattern.lastIndex };
      const value = term.read(match[0], context);
      const trust = value === null ? NO : (judge?.(surroundingsOf(sentence, range), value) ?? SURE);
      if (trust === NO) pattern.lastIndex = range.start + 1;
      else found.push({ ...range, value, trust });
    }
    return found;
  }

  /** Claims the best phrase that these rules find, the last among equals, and gives its meaning. */
  function take(field, rules) {
    const found = rules.flatMap(candidatesFor);
    const [best] = found
      .filter((candidate) => !found.some((other) => isInside(candidate, other)))
      .sort((first, second) => second.trust - first.trust || second.start - first.start);
    if (best) claim({ field, start: best.start, end: best.end });
    return best?.value;
  }

  return sentence;
}
