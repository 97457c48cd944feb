import { Selection, TextSelection } from '@tiptap/pm/state';

const SIDE_ROOM = 16;

/** How far the `top` and `bottom` of a caret at this position are from the top of the text. */
export function caretAt(view, position) {
  const origin = view.dom.getBoundingClientRect().top;
  const { top, bottom } = view.coordsAtPos(position);
  return { top: Math.round(top - origin), bottom: Math.round(bottom - origin) };
}

/** Brings the caret's cell into view in a wide table. Scrolling up and down is the app's job. */
export function revealSideways(view) {
  const { node } = view.domAtPos(view.state.selection.head);
  const cell = (node.closest ? node : node.parentElement).closest('td, th');
  if (cell) {
    const frame = cell.closest('.tableWrapper');
    const [inner, outer] = [cell, frame].map((element) => element.getBoundingClientRect());
    frame.scrollLeft += Math.min(
      Math.max(0, inner.right + SIDE_ROOM - outer.right),
      inner.left - SIDE_ROOM - outer.left,
    );
  }
  return true;
}

/** Where writing goes on between two places: the first unanswered line under a heading, as in a template, or else the end. */
export function firstBlankOrEnd(doc, from = 0, to = doc.content.size) {
  let blank = null;
  let followsHeading = false;
  doc.nodesBetween(from, to, (node, position) => {
    if (!node.isTextblock) return blank === null;
    if (followsHeading && node.content.size === 0) blank ??= position + 1;
    followsHeading = node.type.name === 'heading';
    return false;
  });
  if (blank !== null) return TextSelection.create(doc, blank);
  return Selection.findFrom(doc.resolve(to), -1, true) ?? Selection.atEnd(doc);
}
