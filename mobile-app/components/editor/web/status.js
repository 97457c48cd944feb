import { redoDepth, undoDepth } from '@tiptap/pm/history';

import { listStepsAt } from './listSteps.js';
import { openWikilinkAt } from './nodes/wikilink.js';

const PLACES = { codeBlock: 'code', listItem: 'list', taskItem: 'checklist', table: 'table' };

const ancestorsOf = ($position) =>
  Array.from({ length: $position.depth }, (_, index) => $position.node($position.depth - index));

function marksAt({ selection: { empty, $from }, storedMarks }) {
  return empty ? (storedMarks ?? $from.marks()) : ($from.nodeAfter?.marks ?? []);
}

export const isInCode = (state) =>
  Boolean(state.selection.$from.parent.type.spec.code) || marksAt(state).some(({ type }) => type.spec.code);

const formatOf = ({ type, attrs }) => (type.name === 'heading' && attrs.level === 3 ? 'subheading' : type.name);

/** What the toolbar shows. It reads only around the caret, so it costs the same in any length of text. */
export function statusOf({ state, isFocused }, hasCaret) {
  const { $from, empty, ranges } = state.selection;
  const ancestors = hasCaret ? ancestorsOf($from) : [];
  const marks = hasCaret ? marksAt(state) : [];
  const href = marks.find(({ type }) => type.name === 'link')?.attrs.href ?? null;
  const history = [undoDepth(state) > 0 && 'undo', redoDepth(state) > 0 && 'redo'].filter(Boolean);
  return {
    isFocused,
    href,
    selection: empty ? [] : ranges.map((range) => ({ from: range.$from.pos, to: range.$to.pos })),
    active: [...marks, ...ancestors].map(formatOf),
    possible: [...history, ...listStepsAt($from)],
    place: href ? 'link' : (ancestors.map(({ type }) => PLACES[type.name]).find(Boolean) ?? null),
    language: $from.parent.attrs.language ?? null,
    linkQuery: isInCode(state) ? null : (openWikilinkAt(state.selection)?.query ?? null),
  };
}
