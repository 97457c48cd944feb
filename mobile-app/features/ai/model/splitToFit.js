// Phone models hold about 4,000 tokens. This leaves room for the instruction and a longer answer.
const TOKENS_PER_PIECE = 1400;
const SHORTEST_PIECE = 60;
const SHARE_OF_ANSWER = 0.8;

// From the best place to split to the last resort: lines, sentences, words, characters.
const UNITS = [/[^\n]*\n+|[^\n]+/g, /[^.!?。！？]+[.!?。！？]*\s*|[.!?。！？]+\s*/g, /\S+\s*|\s+/g, /[^]/gu];

/** On the safe side: three letters of English to a token, and one of any other script. */
const tokensIn = (text) => text.length / 3 + (text.replace(/[\0-\x7f]/g, '').length * 2) / 3;

export const fitsModel = (text) => tokensIn(text) <= TOKENS_PER_PIECE;

function splitWithin(text, mostTokens) {
  const fragments = (part, depth) =>
    tokensIn(part) <= mostTokens || depth === UNITS.length
      ? [part]
      : part.match(UNITS[depth]).flatMap((unit) => fragments(unit, depth + 1));
  const pieces = [];
  let tokens = Infinity;
  for (const fragment of fragments(text, 0)) {
    const size = tokensIn(fragment);
    if (tokens + size >= mostTokens) {
      pieces.push('');
      tokens = 0;
    }
    pieces[pieces.length - 1] += fragment;
    tokens += size;
  }
  return pieces;
}

/** Pieces that each fit the model, and that join up to the whole text again. */
export const splitToFit = (text) => splitWithin(text, TOKENS_PER_PIECE);

/** The same for a text that comes back about as long, from a model that may write far less than it reads. */
export const splitToRework = (text, mostAnswerTokens = Infinity) =>
  splitWithin(text, Math.min(TOKENS_PER_PIECE, mostAnswerTokens * SHARE_OF_ANSWER));

/** The same, in pieces of at most half the text. A sentence or so is left whole. */
export const splitSmaller = (text) => splitWithin(text, Math.max(SHORTEST_PIECE, tokensIn(text) / 2));
