const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD = new RegExp(`[${UNSPACED}]|[^\\s${UNSPACED}]+`, 'g');
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const holdsWords = ({ content }) => content?.some(({ type }) => type === 'text' || type === 'wikilink');

function inlineText(node) {
  if (node.type === 'hardBreak') return '\n';
  return node.text ?? node.attrs?.title ?? '';
}

function collectLines(node, lines) {
  if (holdsWords(node)) lines.push((node.content ?? []).map(inlineText).join(''));
  else for (const child of node.content ?? []) collectLines(child, lines);
  return lines;
}

/** The words alone, a line for each block that has any. */
export const plainTextOf = (doc) =>
  collectLines(doc, [])
    .filter((line) => line.trim() !== '')
    .join('\n');

/** Each Chinese or Japanese character counts as a word, as word processors count them. */
export const wordsOf = (doc) => (plainTextOf(doc).match(WORD) ?? []).filter((word) => LETTER_OR_DIGIT.test(word));

export const wordCount = (doc) => wordsOf(doc).length;
