import { SET_PHRASES } from './vocabulary.js';

/** Stands for a character of a word that is never read. */
const OPAQUE = '_';

/** Stands for a character that has been understood, or dismissed. */
export const TAKEN = '¦';

const FULL_WIDTH_OFFSET = 0xfee0;

// Each keeps the text's length, so that a place in the copy is the same place in what was typed.
const SPELLINGS = [
  [/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET)],
  [/[A-Z]+/g, (capitals) => capitals.toLowerCase()],
  [/[\s\u200b\u200e\u200f\u2060]/g, ' '],
  [/[\u2010-\u2013\u2212]/g, '-'],
  [/\u301c/g, '~'],
  [/[‘’ʼ]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/[\u00c0-\u00d6\u00d8-\u024f\u0300-\u036f]/g, OPAQUE],
];

const NEVER_READ = [
  // Quoted text, also before its closing mark is typed. After a figure, the mark means inches.
  /(?<![\w"])"[^"]*"?|(?<!\w)'(?!til)\w.*?'(?!\w)|`[^`]*`/g,
  // Addresses and file names.
  /\b(?:https?:\/\/|www\.)\S+|\b[\w.+-]+@[a-z][\w-]*(?:\.\w+)+/g,
  // Money and phone numbers.
  /[$€£¥₹] ?\d[\d.,]*\b|\b\d[\d.,]* ?[€£]|(?:\(\d{3}\) ?|\b\d{3}[-. ])\d{3}[-. ]\d{4}\b/g,
  new RegExp(`(?<![\\w#@])(?:${SET_PHRASES.join('|')})\\b`, 'g'),
];

export const overwrite = (text, { start, end }, character) =>
  text.slice(0, start) + character.repeat(end - start) + text.slice(end);

/** The text as the rules see it: in plain lower case, with what must not be read made opaque. */
export function workingCopy(text, dismissed) {
  const plain = SPELLINGS.reduce((copy, [pattern, spelling]) => copy.replace(pattern, spelling), text);
  const guarded = NEVER_READ.reduce(
    (copy, pattern) => copy.replace(pattern, ({ length }) => OPAQUE.repeat(length)),
    plain,
  );
  return dismissed.reduce((copy, range) => overwrite(copy, range, TAKEN), guarded);
}
