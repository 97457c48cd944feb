// Phone models hold about 4,000 tokens. This leaves room for the instruction and a longer answer.
const TOKENS_PER_PIECE = 1400;

// From the best place to split to the last resort: lines, sentences, words, characters.
const UNITS = [/[^\n]*\n+|[^\n]+/g, /[^.!?。！？]+[.!?。！？]*\s*|[.!?。！？]+\s*/g, /\S+\s*|\s+/g, /[^]/gu];

/** On the safe side: three letters of English to a token, and one of any other script. */
const tokensIn = (text) => text.length / 3 + (text.replace(/[\0-\x7f]/g, '').length * 2) / 3;

export const fitsModel = (text) => tokensIn(text) <= TOKENS_PER_PIECE;

const fragments = (text, depth) =>
  fitsModel(text) ? [text] : text.match(UNITS[depth]).flatMap((unit) => fragments(unit, depth + 1));

/** Pieces that each fit the model, and that join up to the whole text again. */
export function splitToFit(text) {
  const pieces = [];
  let tokens = Infinity;
  for (const fragment of fragments(text, 0)) {
    const size = tokensIn(fragment);
    if (tokens + size >= TOKENS_PER_PIECE) {
      pieces.push('');
      tokens = 0;
    }
    pieces[pieces.length - 1] += fragment;
    tokens += size;
  }
  return pieces;
}
