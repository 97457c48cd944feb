import { findParentNodeClosestToPos } from '@tiptap/core';
import { TextSelection } from '@tiptap/pm/state';

import { sortBy, sumBy } from '../../../utils/collections.js';

const holdsTick = (node) => Boolean(node.attrs.checked) || (!node.isTextblock && node.children.some(holdsTick));

/** The list item around a position, with its `list`, where that list's items start, and its `index` among them. */
function itemAt($position) {
  const item = findParentNodeClosestToPos($position, ({ type }) => ['listItem', 'taskItem'].includes(type.name));
  if (!item) return null;
  const depth = item.depth - 1;
  return { ...item, list: $position.node(depth), listStart: $position.start(depth), index: $position.index(depth) };
}

/** The steps that would do something at this position. */
export function listStepsAt($position) {
  const item = itemAt($position);
  if (!item) return [];
  return [
    'outdent',
    ...(item.index > 0 ? ['indent', 'moveUp'] : []),
    ...(item.index < item.list.childCount - 1 ? ['moveDown'] : []),
    ...(item.node.type.name === 'taskItem' && holdsTick(item.list) ? ['tickedLast', 'untickAll'] : []),
  ];
}

const swapWithNeighbour =
  (direction) =>
  ({ tr }) => {
    const { from, $from } = tr.selection;
    const { node, pos, list, index } = itemAt($from);
    const shift = direction * (list.maybeChild(index + direction)?.nodeSize ?? 0);
    if (shift === 0) return false;
    tr.delete(pos, pos + node.nodeSize).insert(pos + shift, node);
    tr.setSelection(TextSelection.near(tr.doc.resolve(from + shift)));
    return true;
  };

function putTickedLast({ tr }) {
  const { from, $from } = tr.selection;
  const { node, pos, list, listStart } = itemAt($from);
  const items = sortBy(list.children, ({ attrs }) => attrs.checked);
  const newPos = listStart + sumBy(items.slice(0, items.indexOf(node)), ({ nodeSize }) => nodeSize);
  tr.replaceWith(listStart, listStart + list.content.size, items);
  tr.setSelection(TextSelection.near(tr.doc.resolve(newPos + from - pos)));
  return true;
}

function untickAll({ tr }) {
  const { list, listStart } = itemAt(tr.selection.$from);
  list.descendants(({ attrs }, offset) => {
    if (attrs.checked) tr.setNodeAttribute(listStart + offset, 'checked', false);
  });
  return true;
}

const itemType = ({ selection }) => itemAt(selection.$from).node.type;

export const LIST_STEPS = {
  indent: (chain) => chain.command(({ commands, state }) => commands.sinkListItem(itemType(state))),
  outdent: (chain) => chain.command(({ commands, state }) => commands.liftListItem(itemType(state))),
  moveUp: (chain) => chain.command(swapWithNeighbour(-1)),
  moveDown: (chain) => chain.command(swapWithNeighbour(1)),
  tickedLast: (chain) => chain.command(putTickedLast),
  untickAll: (chain) => chain.command(untickAll),
};
