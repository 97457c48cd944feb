import { docFromMarkdown, docFromText, isBlankDoc, plainTextOf } from '../../../utils/richText/index.js';
import { markdownOfRuns, runsOf, withHighlights } from './dayOneRichText.js';

const MEDIA_LINK = /!?\[((?:\\.|[^[\]\\\n])*)\]\(dayone-moment:\/+(?:(\w+)\/)?([^)\s]*)\)/g;
const CODE = /(^```[^\n`]*\n[^]*?^```$|`[^`\n]*[^`\n\\]`)/m;
const BETWEEN_CODE_LINES = /\n```\n+```\n/g;
const BARE_ADDRESS = /(\]\()?(?:https?:\/\/|www\\?\.)\S+/g;
const BOLD = /(\*{2,3})( *)([^*\s].*?)( *)\1/g;
const PROSE_INDENT = /\n[ \t]+(?![ \t]|[-*+] |\d+[.)] )/g;

const UNSEEN = /[\u200b\ufeff\ufffc]|(?!\s)\p{Cc}/gu;
const END_OF_LIST_OR_QUOTE = /^(?:[ \t]*(?:[-*+]|\d+[.)]) |>).*\n(?![\s>]|(?:[-*+]|\d+[.)]) )/gm;

const unescaped = (text) => text.replace(/\\([!-/:-@[-`{-~])/g, '$1');

/** The photos, recordings, videos and PDFs that an entry's text points to, in order. */
export const mediaLinksOf = (text = '') =>
  [...text.matchAll(MEDIA_LINK)].map(([, caption, kind = 'photo', identifier]) => ({
    kind,
    identifier,
    caption: unescaped(caption),
  }));

const tidyProse = (markdown) =>
  markdown
    .replace(/!\[\]\((https?:[^)\s]+)\)/g, '$1')
    .replace(BARE_ADDRESS, (address, isInLink) => (isInLink ? address : unescaped(address)))
    // Markdown ignores a marker with a space on its inner side.
    .replace(BOLD, '$2$1$3$1$4')
    // A paragraph that starts with a tab is prose, not code.
    .replace(PROSE_INDENT, '\n')
    // In Day One the next line is no longer part of the list or quote.
    .replace(END_OF_LIST_OR_QUOTE, '$&\n');

/** Day One escapes punctuation inside code too. Its rich text tells those backslashes from the writer's own. */
function tidyCode(code, written) {
  const isWritten = (line) => written.includes(line.replace(/^`|`$/g, ''));
  return code.replace(/.+/g, (line) => (!isWritten(line) && isWritten(unescaped(line)) ? unescaped(line) : line));
}

/** What Day One heard in the recordings follows the text, unless the writer already put it there. */
function withTranscripts(doc, transcripts) {
  const quotes = transcripts
    .filter((transcript) => !plainTextOf(doc).includes(transcript))
    .map((transcript) => ({ type: 'blockquote', content: docFromText(transcript).content }));
  return quotes.length > 0 ? { ...doc, content: isBlankDoc(doc) ? quotes : [...doc.content, ...quotes] } : doc;
}

/** An entry's text as a document. */
export function bodyOf({ text, richText, transcripts = [] }) {
  const runs = runsOf(richText);
  const written = runs.map((run) => run.text).join('');
  const markdown = (text ?? markdownOfRuns(runs))
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(UNSEEN, '')
    .replace(MEDIA_LINK, '')
    // Each line of a code block comes fenced by itself.
    .replace(BETWEEN_CODE_LINES, '\n')
    .split(CODE)
    .map((part, index) => (index % 2 ? tidyCode(part, written) : tidyProse(part)))
    .join('');
  return withTranscripts(withHighlights(docFromMarkdown(markdown.trim()), runs), transcripts);
}
