import { findParentNodeClosestToPos } from '@tiptap/core';
import { TextSelection } from '@tiptap/pm/state';

/** The list item around a position, with its `list` and its `index` there. */
function itemAt($position) {
  const item = findParentNodeClosestToPos($position, ({ type }) => ['listItem', 'taskItem'].includes(type.name));
  return item && { ...item, list: $position.node(item.depth - 1), index: $position.index(item.depth - 1) };
}

/** The steps that would do something at this position. */
export function listStepsAt($position) {
  const item = itemAt($position);
  if (!item) return [];
  return [
    'outdent',
    ...(item.index > 0 ? ['indent', 'moveUp'] : []),
    ...(item.index < item.list.childCount - 1 ? ['moveDown'] : []),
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

const itemType = ({ selection }) => itemAt(selection.$from).node.type;

export const LIST_STEPS = {
  indent: (chain) => chain.command(({ commands, state }) => commands.sinkListItem(itemType(state))),
  outdent: (chain) => chain.command(({ commands, state }) => commands.liftListItem(itemType(state))),
  moveUp: (chain) => chain.command(swapWithNeighbour(-1)),
  moveDown: (chain) => chain.command(swapWithNeighbour(1)),
};
