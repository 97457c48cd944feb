function wrapParagraph(paragraph, fits) {
  const pieces = (paragraph.match(/\s*\S+/g) ?? []).flatMap((word) => (fits(word.trim()) ? [word] : [...word]));
  const lines = [''];
  for (const piece of pieces) {
    const line = lines.pop();
    if (line === '' || fits(line + piece)) lines.push(line + piece);
    else lines.push(line, piece.trimStart());
  }
  return lines;
}

/** Breaks text at its own line ends, then between words, and inside a word that is too long by itself. */
export const wrapText = (text, width, measure) =>
  text
    .replaceAll('\t', ' ')
    .split(/\r?\n/)
    .flatMap((paragraph) => wrapParagraph(paragraph, (line) => measure(line) <= width));
