import { findNodes, plainTextOf, wordCount } from '../../../utils/richText/index.js';

const LONGEST_FIRST_LINE = 60;
const LONGEST_TITLE = 120;
const LONGEST_EXCERPT = 180;
const ENDS_IN_PUNCTUATION = /[.,:;!?…”。、！？]$/;

const shortened = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…`;

/** Lines as one, with a dot after those that would otherwise run into the next. */
export const runTogether = (lines) =>
  lines
    .map((line, index) => (index === lines.length - 1 || ENDS_IN_PUNCTUATION.test(line) ? line : `${line} ·`))
    .join(' ');

/** What a card shows without opening the text. The title is an opening heading, or a short first line. */
export function previewOf(body) {
  const lines = plainTextOf(body)
    .split('\n', LONGEST_EXCERPT)
    .map((line) => line.trim());
  const headings = new Set(findNodes(body, 'heading').map((heading) => plainTextOf(heading).trim()));
  const hasTitle = headings.has(lines[0]) || (lines.length > 1 && lines[0].length <= LONGEST_FIRST_LINE);
  const rest = lines.slice(Number(hasTitle));
  // A template's questions are the same every day, so the answers stand for the entry.
  const answers = rest.filter((line) => !headings.has(line));
  return {
    title: hasTitle ? shortened(lines[0], LONGEST_TITLE) : '',
    excerpt: shortened(runTogether(answers.length > 0 ? answers : rest), LONGEST_EXCERPT),
    wordCount: wordCount(body),
  };
}

/** An entry's text is always written together with its preview. */
export const bodyFields = (body) => ({ body, preview: previewOf(body) });

/** A short line that names an entry. It is empty when the entry has no words. */
export const firstLineOf = ({ preview }) => shortened(preview.title || preview.excerpt, LONGEST_FIRST_LINE);
