import { mapNodes } from '../../../utils/richText/index.js';

export const PLACEHOLDERS = ['date', 'weekday', 'time', 'place', 'weather', 'events', 'done'];

const SEPARATOR = /^[\s·•,;|/–—-]+$/;

const isPlaceholder = (node) => node.type === 'placeholder';
const isSeparator = (node) => SEPARATOR.test(node?.text ?? '');
const paragraphOf = (text) => ({ type: 'paragraph', content: [{ type: 'text', text }] });

function listOf(name, lines) {
  const [list, item] =
    name === 'done'
      ? [{ type: 'taskList' }, { type: 'taskItem', attrs: { checked: true } }]
      : [{ type: 'bulletList' }, { type: 'listItem' }];
  return { ...list, content: lines.map((line) => ({ ...item, content: [paragraphOf(line)] })) };
}

/** A placeholder with no value takes the comma or dot beside it away too. */
function fillLine(node, values) {
  if (!node.content?.some(isPlaceholder)) return node;
  const content = [];
  for (const part of node.content) {
    if (isPlaceholder(part)) {
      const text = [values[part.attrs.name]].flat().join(', ');
      if (text) content.push({ type: 'text', text, ...(part.marks && { marks: part.marks }) });
      else if (isSeparator(content.at(-1))) content.pop();
    } else if (content.length > 0 || part === node.content[0] || !isSeparator(part)) content.push(part);
  }
  return { ...node, content };
}

function fillBlock(block, values) {
  const parts = block.content?.filter((part) => part.text?.trim() !== '') ?? [];
  const name = block.type === 'paragraph' && parts.length === 1 && isPlaceholder(parts[0]) && parts[0].attrs.name;
  if (Array.isArray(values[name]) && values[name].length > 0) return listOf(name, values[name]);
  const fill = (node) => fillLine(node, values);
  const filled = fill(mapNodes(block, fill));
  return filled.content?.length === 0 ? [] : filled;
}

/**
 * A template's text with each placeholder replaced. A list of values that has a line to itself
 * becomes a list, and a line that held only what is unknown is left out.
 * @param {Object<string, string | string[] | undefined>} values By placeholder.
 */
export function fillPlaceholders(doc, values) {
  const content = doc.content.flatMap((block) => fillBlock(block, values));
  return { ...doc, content: content.length > 0 ? content : [{ type: 'paragraph' }] };
}
