import { Selection } from '@tiptap/pm/state';
import { selectedRect, TableMap } from '@tiptap/pm/tables';

/** Puts the caret in a cell of the table that starts here, or in the nearest one that is left. */
const goToCell =
  (tableStart, row, column) =>
  ({ tr }) => {
    const { map, width, height } = TableMap.get(tr.doc.nodeAt(tableStart - 1));
    const cell = map[Math.min(row, height - 1) * width + Math.min(column, width - 1)];
    tr.setSelection(Selection.near(tr.doc.resolve(tableStart + cell + 1)));
    return true;
  };

/** Gives a step the table's `map`, and the `top`, `bottom`, `left` and `right` of its selected cells. */
const atCells = (step) => (chain, editor) => step(chain, selectedRect(editor.state));

const hasHeader = (table) => table.firstChild.lastChild.type.name === 'tableHeader';

// TipTap's own takes the first cell of a lone row for a header column, and leaves it.
const toggleHeader =
  (tableStart) =>
  ({ tr, state: { schema } }) => {
    const table = tr.doc.nodeAt(tableStart - 1);
    const type = schema.nodes[hasHeader(table) ? 'tableCell' : 'tableHeader'];
    table.firstChild.forEach((_, offset) => tr.setNodeMarkup(tableStart + 1 + offset, type));
    return true;
  };

function addRowAbove(chain, { table, tableStart, top }) {
  const toggle = toggleHeader(tableStart);
  const isAboveHeader = top === 0 && hasHeader(table);
  const added = isAboveHeader ? chain.command(toggle).addRowBefore().command(toggle) : chain.addRowBefore();
  return added.command(goToCell(tableStart, top, 0));
}

/** The caret moves into whatever is added, and stays in the table. A table goes with its last row or column. */
export const TABLE_STEPS = {
  addRow: atCells((chain, { tableStart, bottom }) => chain.addRowAfter().command(goToCell(tableStart, bottom, 0))),
  addRowAbove: atCells(addRowAbove),
  addColumn: (chain) => chain.addColumnAfter().goToNextCell(),
  addColumnBefore: (chain) => chain.addColumnBefore().goToPreviousCell(),
  removeRow: atCells((chain, { tableStart, map, top, bottom, left }) =>
    bottom - top === map.height ? chain.deleteTable() : chain.deleteRow().command(goToCell(tableStart, top, left)),
  ),
  removeColumn: atCells((chain, { tableStart, map, top, left, right }) =>
    right - left === map.width ? chain.deleteTable() : chain.deleteColumn().command(goToCell(tableStart, top, left)),
  ),
  nextCell: (chain, editor) => (editor.can().goToNextCell() ? chain : chain.addRowAfter()).goToNextCell(),
  headerRow: atCells((chain, { tableStart }) => chain.command(toggleHeader(tableStart))),
  removeTable: (chain) => chain.deleteTable(),
};
