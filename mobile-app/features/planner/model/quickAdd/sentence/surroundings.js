import { CONNECTIVES, DETERMINERS, ENJOYING, LABELS, MENTIONS, UNITS } from './vocabulary.js';

const ONLY_PUNCTUATION = /^[ ,(—-]*$/;

/** What stands around the words from `start` to `end`, for a rule to judge them by. */
export function surroundingsOf({ text, copy, spans, isShouted }, { start, end }) {
  const [before, after] = [copy.slice(0, start), copy.slice(end)];
  const previous = /\b([\w']+) +$/.exec(before)?.[1] ?? '';
  const [untilNext = '', next = ''] = /^ +(?=([\w']+))/.exec(after) ?? [];
  const typed = text.slice(start, end);
  const closes = next === '' || CONNECTIVES.has(next) || /^\d/.test(next);
  const touches = (from, to) => from <= to && ONLY_PUNCTUATION.test(copy.slice(from, to));

  return {
    before,
    after,
    previous,
    next,
    typed,
    words: copy.slice(start, end),
    /** The field of the understood phrase just before it, and just after. */
    follows: spans.find((span) => touches(span.end, start))?.field,
    precedes: spans.find((span) => touches(end, span.start))?.field,
    /** No word of the title comes before it. */
    opens: !/\w/.test(before),
    /** No noun comes after it. */
    closes,
    hasCapitals: !isShouted && /[A-Z]/.test(start === 0 ? typed.slice(1) : typed),
    isAcronym: !isShouted && /[A-Z]{3}$/.test(typed),
    runsIntoName: !closes && !isShouted && /[A-Z]/.test(text.charAt(end + untilNext.length)),
    isWorkTitle: !isShouted && ENJOYING.has(previous) && /^[A-Z\d]\S* (?:[A-Z][a-z]+\b(?<!day)|the 13th)/.test(typed),
    isMentioned: MENTIONS.has(previous) || DETERMINERS.has(previous),
    isMeasure: UNITS.has(next),
    isLabelled: LABELS.has(previous),
  };
}
