/**
 * A document is ProseMirror JSON. Its blocks are paragraph, heading {level}, bulletList, orderedList
 * {start}, listItem, taskList, taskItem {checked}, blockquote, horizontalRule, codeBlock {language},
 * table, tableRow, tableHeader, tableCell and ink {strokes}. Inside a line are text, hardBreak,
 * wikilink {id, title} and placeholder {name}. Marks are bold, italic, strike, highlight, code and link {href}.
 *
 * @typedef {object} DocNode
 * @property {string} type
 * @property {object} [attrs]
 * @property {DocNode[]} [content]
 * @property {string} [text]
 * @property {{ type: string, attrs?: object }[]} [marks]
 */

const WORDLESS_CONTENT = new Set(['ink', 'table', 'wikilink', 'placeholder']);

export const EMPTY_DOC = { type: 'doc', content: [{ type: 'paragraph' }] };

/** True when there is nothing to keep: no words, link, table or drawing. */
export function isBlankDoc(node) {
  if (node.type === 'text') return node.text.trim() === '';
  return !WORDLESS_CONTENT.has(node.type) && (node.content ?? []).every(isBlankDoc);
}

/** A node with its content, or with none: the editor leaves an empty list out. */
export const withContent = (node, content) => (content.length > 0 ? { ...node, content } : node);

/** A paragraph for each line. */
export const docFromText = (text) => ({
  type: 'doc',
  content: text
    .split(/\r?\n/)
    .map((line) => withContent({ type: 'paragraph' }, line ? [{ type: 'text', text: line }] : [])),
});

/** Every node of a type, in reading order. */
export function findNodes(node, type, found = []) {
  if (node.type === type) found.push(node);
  for (const child of node.content ?? []) findNodes(child, type, found);
  return found;
}

/** A copy with each node, innermost first, replaced by what `change` gives: a node, or a list of any length. */
export function mapNodes({ content, ...node }, change) {
  return withContent(node, content?.flatMap((child) => change(mapNodes(child, change))) ?? []);
}
