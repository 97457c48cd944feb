// The model never sees a document, only the words of one paragraph at a time. Tables, lists, code and
// ink stay where they are, and a link or a piece of code inside a paragraph goes out as "{{1}}".
import { sumBy } from '../../../utils/collections.js';
import { docFromMarkdown, markdownOf, plainTextOf } from '../../../utils/richText/index.js';

const ATOMS = new Set(['hardBreak', 'wikilink', 'placeholder', 'ink', 'horizontalRule']);
const HELD_MARKS = ['link', 'code'];
const HAS_WORDS = /\p{L}{2}/u;

/** How many of the editor's positions a node takes up. */
function sizeOf(node) {
  if (node.type === 'text') return node.text.length;
  return ATOMS.has(node.type) ? 1 : 2 + sumBy(node.content ?? [], sizeOf);
}

/** The part of a line between two offsets. */
function slice(nodes, from, to = Infinity) {
  let end = 0;
  return nodes.flatMap((node) => {
    const start = end;
    end += sizeOf(node);
    if (Math.min(end, to) <= Math.max(start, from)) return [];
    return node.type === 'text' ? { ...node, text: node.text.slice(Math.max(from - start, 0), to - start) } : node;
  });
}

const lineOf = (content) => ({ type: 'doc', content: [{ type: 'paragraph', content }] });
const isUntouchable = ({ type, marks }) => type !== 'text' || marks?.some((mark) => HELD_MARKS.includes(mark.type));
const isMarked = (node) => isUntouchable(node) || node.marks?.length > 0;
const markersIn = (nodes) => plainTextOf(lineOf(nodes)).match(/[*{}`]|~~|==/g)?.length ?? 0;

function encode(nodes, isHeldBack) {
  const held = nodes.filter(isHeldBack);
  const stand = (node) => (isHeldBack(node) ? { type: 'placeholder', attrs: { name: held.indexOf(node) + 1 } } : node);
  return { nodes, held, text: markdownOf(lineOf(nodes.map(stand))) };
}

/** An answer as the content of a line, or null if it lost, repeated or garbled what was held back. */
function decode({ nodes, held }, answer) {
  const names = ['start', ...held.map((_, index) => String(index + 1))];
  // The leading token keeps an answer such as "1. Mai" a paragraph.
  const [line] = docFromMarkdown(`{{start}}${answer.trim().replace(/\s*\n\s*/g, ' ')}`, {
    placeholders: names,
  }).content;
  const used = line.content.filter(({ type }) => type === 'placeholder').map(({ attrs }) => attrs.name);
  if (used.length !== names.length || new Set(used).size !== names.length) return null;

  const content = line.content.slice(1).map(({ marks = [], ...node }) => {
    if (node.type === 'placeholder') return held[node.attrs.name - 1];
    const kept = marks.filter(({ type }) => !HELD_MARKS.includes(type));
    return kept.length > 0 ? { ...node, marks: kept } : node;
  });
  return markersIn(content) > markersIn(nodes) ? null : content;
}

function passageIn(block, from, to) {
  const spelt = slice(block.content, from, to)
    .map(({ text }) => text ?? '\ufffc')
    .join('');
  const start = from + spelt.length - spelt.trimStart().length;
  const end = from + spelt.trimEnd().length;
  const nodes = slice(block.content, start, end);
  // Emphasis travels as Markdown, unless Markdown cannot spell it, as in the middle of some words.
  const styled = encode(nodes, isUntouchable);
  const passage = decode(styled, styled.text) ? styled : encode(nodes, isMarked);
  return HAS_WORDS.test(passage.text) ? [{ ...passage, block, start, end }] : [];
}

function collect(node, position, ranges, skippedTypes) {
  if (!node.content || skippedTypes.includes(node.type)) return [];
  if (node.type === 'paragraph' || node.type === 'heading') {
    const range = ranges.find(({ from, to }) => to > position && from < position + sizeOf(node) - 2);
    return range ? passageIn(node, Math.max(range.from - position, 0), range.to - position) : [];
  }
  let next = position;
  return node.content.flatMap((child) => {
    const start = next;
    next += sizeOf(child);
    return collect(child, start + 1, ranges, skippedTypes);
  });
}

/**
 * The `texts` that writing help may change, and a way to put its answers back.
 * @param {{ from: number, to: number }[]} selection The editor's ranges; none means the whole note.
 * @param {string[]} [skippedTypes] Blocks to leave out of a whole note, besides code.
 */
export function passagesOf(doc, selection, skippedTypes = []) {
  const passages =
    selection.length > 0
      ? collect(doc, 0, selection, ['codeBlock'])
      : collect(doc, 0, [{ from: 0, to: Infinity }], ['codeBlock', ...skippedTypes]);

  return {
    texts: passages.map(({ text }) => text),

    /** @returns {{ doc: object, refused: number }} A passage whose answer is `refused` stays as it was. */
    withAnswers(answers) {
      const lines = new Map();
      let refused = 0;
      for (const [index, { block, start, end, ...passage }] of passages.entries()) {
        if (answers[index] === passage.text) continue;
        const middle = decode(passage, answers[index]);
        if (middle) lines.set(block, [...slice(block.content, 0, start), ...middle, ...slice(block.content, end)]);
        else refused += 1;
      }
      const rebuild = (node) =>
        node.content ? { ...node, content: lines.get(node) ?? node.content.map(rebuild) } : node;
      return { doc: rebuild(doc), refused };
    },
  };
}
