import { findParentNodeClosestToPos } from '@tiptap/core';
import { Selection } from '@tiptap/pm/state';

/** Moves the caret to the start of the row that lies `rows` below its own. */
const goToRow =
  (rows) =>
  ({ tr }) => {
    const { $from } = tr.selection;
    const { depth } = findParentNodeClosestToPos($from, ({ type }) => type.name === 'table');
    tr.setSelection(Selection.near(tr.doc.resolve($from.posAtIndex($from.index(depth) + rows, depth))));
    return true;
  };

/** The caret moves into whatever is added. */
export const TABLE_STEPS = {
  addRow: (chain) => chain.addRowAfter().command(goToRow(1)),
  addRowAbove: (chain) => chain.addRowBefore().command(goToRow(-1)),
  addColumn: (chain) => chain.addColumnAfter().goToNextCell(),
  addColumnBefore: (chain) => chain.addColumnBefore().goToPreviousCell(),
  removeRow: (chain) => chain.deleteRow(),
  removeColumn: (chain) => chain.deleteColumn(),
  nextCell: (chain, can) => (can.goToNextCell() ? chain : chain.addRowAfter()).goToNextCell(),
  headerRow: (chain) => chain.toggleHeaderRow(),
  removeTable: (chain) => chain.deleteTable(),
};
