// Beside its Markdown, a newer entry has `richText`: JSON, in a string, of runs of styled text.
import { clamp } from '../../../utils/collections.js';
import { mapNodes } from '../../../utils/richText/index.js';
import { richTextSchema } from './dayOneSchema.js';

const WRAPPERS = { inlineCode: '`', italic: '*', bold: '**', strikethrough: '~~' };
const BULLETS = { bulleted: '- ', numbered: '1. ', checkbox: '- [ ] ' };

export function runsOf(richText) {
  if (!richText) return [];
  try {
    return richTextSchema.parse(typeof richText === 'string' ? JSON.parse(richText) : richText).contents;
  } catch {
    return [];
  }
}

function styled(text, attributes) {
  const signs = Object.keys(WRAPPERS).flatMap((style) => (attributes[style] ? WRAPPERS[style] : []));
  return text.replace(/\S(.*\S)?/s, (words) => {
    const safe = attributes.inlineCode ? words : words.replace(/[!-/:-@[-`{-~]/g, '\\$&');
    const wrapped = signs.reduce((inner, sign) => sign + inner + sign, safe);
    return attributes.linkURL ? `[${wrapped}](<${attributes.linkURL}>)` : wrapped;
  });
}

function lineOf(pieces) {
  const {
    header,
    indentLevel = 1,
    listStyle,
    checked,
    quote,
    codeBlock,
  } = Object.assign({}, ...pieces.map(({ attributes }) => attributes.line));
  if (codeBlock) return `\`\`\`\n${pieces.map(({ text }) => text).join('')}\n\`\`\``;
  const text = pieces.map((piece) => styled(piece.text, piece.attributes)).join('');
  if (header > 0) return `${'#'.repeat(clamp(header, 1, 6))} ${text}`;
  if (BULLETS[listStyle])
    return '    '.repeat(clamp(indentLevel - 1, 0, 8)) + (checked ? '- [x] ' : BULLETS[listStyle]) + text;
  return quote ? `> ${text}` : text;
}

/** For an entry that came without its Markdown. */
export function markdownOfRuns(runs) {
  const lines = [];
  const pieces = [];
  const endLine = () => lines.push(lineOf(pieces.splice(0)));
  for (const { text, attributes, embeddedObjects } of runs) {
    for (const part of text.match(/[^\n]+\n?|\n/g) ?? []) {
      pieces.push({ text: part.replace('\n', ''), attributes });
      if (part.endsWith('\n')) endLine();
    }
    if (embeddedObjects.length > 0) endLine();
    lines.push(...embeddedObjects.map(({ type, contents = '' }) => (type === 'horizontalRuleLine' ? '---' : contents)));
  }
  endLine();
  return lines.join('\n\n');
}

function highlight(doc, words, timesSeenBefore) {
  let toPass = timesSeenBefore;
  return mapNodes(doc, (node) => {
    const parts = node.text?.split(words) ?? [''];
    const at = toPass;
    toPass -= parts.length - 1;
    if (at < 0 || toPass >= 0 || node.marks?.some(({ type }) => type === 'highlight' || type === 'code')) return node;
    return [
      { ...node, text: parts.slice(0, at + 1).join(words) },
      { ...node, text: words, marks: [...(node.marks ?? []), { type: 'highlight' }] },
      { ...node, text: parts.slice(at + 1).join(words) },
    ].filter(({ text }) => text);
  });
}

/** Day One leaves highlights out of its Markdown, so they are found again by their words. */
export function withHighlights(doc, runs) {
  let marked = doc;
  let earlier = '';
  for (const { text, attributes } of runs) {
    for (const line of text.split('\n')) {
      const words = line.trim();
      if (words && attributes.highlightedColor && !attributes.line?.codeBlock)
        marked = highlight(marked, words, earlier.split(words).length - 1);
      earlier += `${line}\n`;
    }
  }
  return marked;
}
