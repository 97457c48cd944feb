const SEPARATORS = '\\s\\u200b,;:|·•—–-';
const AT_START = new RegExp(`^(?:[${SEPARATORS}]|\\.(?!\\w))+`);
const AT_END = new RegExp(`[${SEPARATORS}]+$`);
const MARK_WITHOUT_NAME = /(?:^| )[#@] ?$/;

/** Joins what stood on either side of a phrase, keeping one of the marks that set it off. */
function closeGap(left, right) {
  if (/[([]\s*$/.test(left) && /^\s*[)\]]/.test(right)) {
    return closeGap(left.replace(/[([]\s*$/, ''), right.replace(/^\s*[)\]]/, ''));
  }
  const [head, tail] = [left.replace(AT_END, ''), right.replace(AT_START, '')];
  if (head === '') return tail;
  if (tail === '') return left;
  if (/[([]$/.test(head)) return head + tail;
  if (/^\s*[,;:.!?)\]](?!\w)/.test(right)) return head + right.trimStart();
  return tail === right.trimStart() ? `${left} ${right}` : `${head} ${right}`;
}

/** The text without its understood phrases. `spans` are in the text's order. */
export function titleWithout(text, spans) {
  const pieces = [...spans, { start: text.length }].map(({ start }, index) =>
    text.slice(spans[index - 1]?.end ?? 0, start),
  );
  const joined = pieces.reduce(closeGap);
  const endedInPhrase = pieces[pieces.length - 1].replace(AT_START, '') === '' && spans.length > 0;
  return (endedInPhrase ? joined.replace(AT_END, '') : joined)
    .replace(/\s+/g, ' ')
    .replace(MARK_WITHOUT_NAME, '')
    .trim()
    .replace(/^["“]([^"“”]+)["”]$/, '$1');
}
