import { foldText } from '../../utils/foldText.js';

// Scripts whose words are not set apart by spaces: Thai, Lao, Myanmar, Khmer, kana, Han and Hangul.
const UNSPACED =
  '\\u0e01-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u3005\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff' +
  '\\uac00-\\ud7af\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{3134f}';
const SPACED_LETTER = `(?![${UNSPACED}])[\\p{L}\\p{N}]`;

// An emoji is a word by itself.
const WORDS = new RegExp(
  `[${UNSPACED}]+|\\p{So}|(?:${SPACED_LETTER})(?:[a-z0-9\\u00ad]|\\p{M}|${SPACED_LETTER})*`,
  'gu',
);
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');

/** A run of such a script holds many words, so a search looks anywhere inside it. */
export const isUnspaced = (word) => STARTS_UNSPACED.test(word);

export const foldedWordsOf = (text) => [...new Set(foldText(text).match(WORDS))];

/** Every word in its order, for finding a phrase. */
export const foldedLineOf = (text) => (foldText(text).match(WORDS) ?? []).join(' ');

/** Each word as it was written, as a regular expression's match with its `index`. */
export const writtenWordsOf = (text) => text.matchAll(WORDS);

/**
 * What a record's search digest holds: each of its words once, folded, between spaces.
 * The vault encrypts digests, so the index is never stored in the clear.
 * @param {...(string | null | undefined)} texts
 */
export const searchWords = (...texts) => ` ${foldedWordsOf(texts.join(' ')).join(' ')} `;
