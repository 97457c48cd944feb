import { sortBy } from '../../../../../utils/collections.js';
import { compile } from '../terms/phrases.js';
import { surroundingsOf } from './surroundings.js';
import { overwrite, TAKEN, workingCopy } from './workingCopy.js';

/**
 * A term to look for, and the traps: the cases in which its words belong to the title after all.
 * @typedef {object} Rule
 * @property {import('../terms/phrases.js').Term} term Its value has a `lead` where a preposition opens it.
 * @property {((around: import('./surroundings.js').Surroundings, value: any) => boolean)[]} unless
 * @property {boolean} [isWeak] It gives way to the other rules of its field.
 */

// A phrase is whole words, and no piece of "Monday's", "3.12.1", "half-day", "5%" or 3/4".
const WORD_START = String.raw`(?<![\w#+])(?=[\w@~×½¼¾.])(?<!\w[-/.:']|\d,)`;
const WORD_END = String.raw`(?![\w%°"]|['/.-]\w|[:,]\d)`;

const patterns = new WeakMap();

function patternFor(term) {
  if (!patterns.has(term)) patterns.set(term, compile(`${WORD_START}(?:${term.source})${WORD_END}`, 'g'));
  return patterns.get(term);
}

const isInside = (inner, outer) =>
  outer.start <= inner.start && outer.end >= inner.end && outer.end - outer.start > inner.end - inner.start;

/** Where a field has several phrases, as in "tomorrow buy wine for Friday", the likeliest sorts last. */
const LIKELIHOOD = [
  ({ value }) => value.lead !== 'for',
  ({ rule }) => !rule.isWeak,
  ({ around }) => around.closes,
  ({ around }) => around.opens,
  ({ start }) => start,
];

/** What was typed, from which each field in turn takes its words. `context` goes to the terms. */
export function createSentence(text, dismissed, context) {
  const sentence = { text, copy: workingCopy(text, dismissed), spans: [], isShouted: !/[a-z]/.test(text), claim, take };

  function claim(span) {
    sentence.spans.push(span);
    sentence.copy = overwrite(sentence.copy, span, TAKEN);
  }

  function candidatesFor(rule) {
    const pattern = patternFor(rule.term);
    const found = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(sentence.copy); match; match = pattern.exec(sentence.copy)) {
      const range = { start: match.index, end: pattern.lastIndex };
      const value = rule.term.read(match[0], context);
      const around = value && surroundingsOf(sentence, range);
      if (value && !rule.unless.some((isTrap) => isTrap(around, value))) found.push({ ...range, rule, value, around });
      // It may still hold without its first word: "swing by Friday".
      else if (!value || value.lead) pattern.lastIndex = range.start + 1;
    }
    return found;
  }

  /** "Saturday or Sunday", "at 8am and 8pm". An item has one of each, and taking either would mislead. */
  const arePaired = (first, second) =>
    /^ +(?:and|or|&) +$/.test(
      sentence.copy.slice(Math.min(first.end, second.end), Math.max(first.start, second.start)),
    );

  /** Claims the likeliest phrase that these rules find, and gives its meaning. */
  function take(field, rules) {
    const found = rules.flatMap(candidatesFor);
    const whole = found.filter((candidate) => !found.some((other) => isInside(candidate, other)));
    const single = whole.filter((candidate) => !whole.some((other) => arePaired(candidate, other)));
    const best = sortBy(single, ...LIKELIHOOD).pop();
    if (best) claim({ field, start: best.start, end: best.end });
    return best?.value;
  }

  return sentence;
}
