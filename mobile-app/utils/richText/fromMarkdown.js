import { Marked } from 'marked';

import { safeAddress } from './addresses.js';
import { withContent } from './documents.js';

const SMALLEST_HEADING = 3;
const MARKS = { strong: 'bold', em: 'italic', del: 'strike', highlight: 'highlight' };
const LINK_DEFINITION = /^ {0,3}(\[[^\]\n]+\]): *<?(?:https?|mailto|tel):/;
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: '\u00a0' };

const inlineSyntax = (name, opening, pattern) => ({
  name,
  level: 'inline',
  start: (source) => source.indexOf(opening),
  tokenizer(source) {
    const [raw, text] = pattern.exec(source) ?? [];
    return raw && { type: name, raw, text, tokens: this.lexer.inlineTokens(text) };
  },
});

const SYNTAX = {
  breaks: true,
  extensions: [
    inlineSyntax('highlight', '==', /^==(?![\s=])(.*?[^\s\\=])==/),
    inlineSyntax('wikilink', '[[', /^\[\[([^[\]\n]+)\]\]/),
    inlineSyntax('placeholder', '{{', /^\{\{(\w+)\}\}/),
  ],
};

/** A line such as "[Theo]: hello" stays text, unless it is the address of a `[link][Theo]`. */
const usedDefinitionsIn = (markdown) => ({
  tokenizer: {
    def(source) {
      const [, label] = LINK_DEFINITION.exec(source) ?? [];
      // False hands the line to Marked's own reader.
      return label && markdown.includes(`]${label}`) ? false : undefined;
    },
  },
});

const decoded = (text) => text.replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (_, name) => ENTITIES[name]);
const textNodes = (text, marks) => (text ? [{ type: 'text', ...(marks.length > 0 && { marks }), text }] : []);
const withMark = (marks, mark) => [...marks.filter(({ type }) => type !== mark.type), mark];

function inlineNodes(token, marks, options) {
  const inner = (innerMarks) => token.tokens.flatMap((each) => inlineNodes(each, innerMarks, options));
  if (MARKS[token.type]) return inner(withMark(marks, { type: MARKS[token.type] }));
  switch (token.type) {
    case 'link':
    case 'image': {
      const href = /^[a-z]+:/i.test(token.href) && safeAddress(token.href);
      if (!href) return inner(marks);
      const linked = withMark(marks, { type: 'link', attrs: { href } });
      return token.text ? inner(linked) : textNodes(href, linked);
    }
    case 'wikilink': {
      const title = token.text.trim();
      if (!options.linkedId || !title) return textNodes(token.raw, marks);
      return [{ type: 'wikilink', attrs: { id: options.linkedId(title), title } }];
    }
    case 'placeholder':
      return options.placeholders?.includes(token.text)
        ? [{ type: 'placeholder', attrs: { name: token.text } }]
        : textNodes(token.raw, marks);
    case 'codespan':
      return textNodes(token.text, [{ type: 'code' }]);
    case 'br':
      return [{ type: 'hardBreak' }];
    case 'html':
      return /^<br\s*\/?>$/i.test(token.raw) ? [{ type: 'hardBreak' }] : textNodes(token.raw, marks);
    case 'checkbox':
      return [];
    default:
      return textNodes(decoded(token.text), marks);
  }
}

function lineOf(node, tokens, options) {
  const content = [];
  for (const next of tokens.flatMap((token) => inlineNodes(token, [], options))) {
    const last = content.at(-1);
    if (last?.text && next.text && JSON.stringify(last.marks) === JSON.stringify(next.marks)) last.text += next.text;
    else content.push(next);
  }
  return withContent(node, content);
}

function itemContent(item, options) {
  const blocks = blocksOf(item.tokens, options);
  return blocks[0].type === 'paragraph' ? blocks : [{ type: 'paragraph' }, ...blocks];
}

// Markdown mixes ticked and plain items in one list; the editor has a kind of list for each.
function listsOf({ items, ordered, start }, options) {
  const lists = [];
  for (const [index, item] of items.entries()) {
    const plainList = ordered ? { type: 'orderedList', attrs: { start: start + index } } : { type: 'bulletList' };
    const list = item.task ? { type: 'taskList' } : plainList;
    if (lists.at(-1)?.type !== list.type) lists.push({ ...list, content: [] });
    const node = item.task ? { type: 'taskItem', attrs: { checked: Boolean(item.checked) } } : { type: 'listItem' };
    lists.at(-1).content.push({ ...node, content: itemContent(item, options) });
  }
  return lists;
}

function tableOf({ header, rows }, options) {
  const rowOf = (cells, type) => ({
    type: 'tableRow',
    content: cells.map(({ tokens }) => ({ type, content: [lineOf({ type: 'paragraph' }, tokens, options)] })),
  });
  return { type: 'table', content: [rowOf(header, 'tableHeader'), ...rows.map((row) => rowOf(row, 'tableCell'))] };
}

function blockOf(token, options) {
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return lineOf({ type: 'paragraph' }, token.tokens, options);
    case 'heading':
      return lineOf(
        { type: 'heading', attrs: { level: Math.min(token.depth, SMALLEST_HEADING) } },
        token.tokens,
        options,
      );
    case 'html':
      return lineOf({ type: 'paragraph' }, [{ type: 'text', text: token.text.trim().replace(/\s+/g, ' ') }], options);
    case 'code':
      return withContent(
        { type: 'codeBlock', attrs: { language: token.lang?.split(' ')[0] || null } },
        textNodes(token.text, []),
      );
    case 'blockquote':
      return { type: 'blockquote', content: blocksOf(token.tokens, options) };
    case 'list':
      return listsOf(token, options);
    case 'table':
      return tableOf(token, options);
    case 'hr':
      return { type: 'horizontalRule' };
    default:
      return [];
  }
}

function blocksOf(tokens, options) {
  const blocks = tokens.flatMap((token) => blockOf(token, options));
  return blocks.length > 0 ? blocks : [{ type: 'paragraph' }];
}

/**
 * Reads GitHub's Markdown, with `==highlights==`. A picture becomes a link to it, and HTML stays text.
 * @param {object} [options]
 * @param {(title: string) => string | null} [options.linkedId] Turns `[[title]]` into a link to that note.
 * @param {string[]} [options.placeholders] The names that `{{name}}` may stand for.
 */
export const docFromMarkdown = (markdown, options = {}) => ({
  type: 'doc',
  content: blocksOf(new Marked(SYNTAX, usedDefinitionsIn(markdown)).lexer(markdown), options),
});
