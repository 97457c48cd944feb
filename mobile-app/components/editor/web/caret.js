import { Selection, TextSelection } from '@tiptap/pm/state';

const SIDE_ROOM = 16;

/** How far the `top` and `bottom` of a caret at this position are from the top of the text. */
export function caretAt(view, position) {
  const origin = view.dom.getBoundingClientRect().top;
  const { top, bottom } = view.coordsAtPos(position);
  return { top: Math.round(top - origin), bottom: Math.round(bottom - origin) };
}

/** Brings a position into view in a wide table or line of code. Scrolling up and down is the app's job. */
export function revealSideways(view, position = view.state.selection.head) {
  const { node } = view.domAtPos(position);
  const element = node.closest ? node : node.parentElement;
  const frame = element.closest('.tableWrapper, pre');
  if (frame) {
    const inner = element.closest('td, th')?.getBoundingClientRect() ?? view.coordsAtPos(position);
    const outer = frame.getBoundingClientRect();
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
