// What a finger's path does with each tool. Each returns a function of the points so far, which
// gives an edit: `{ add: shape }`, `{ change: mark }` or `{ remove: ids }`.
import { toShown } from '../model/geometry.js';
import { inkShape, movedShape, touches } from '../model/marks.js';
import { passageBetween } from '../model/pageText.js';

const drawing =
  (tool) =>
  ({ pen, setting }) =>
  (points) => ({ add: inkShape({ ...pen, tool }, points, setting.sheet) });

/** On text it snaps to whole words. Anywhere else it draws freely. */
const highlighting = (page) => (points) => {
  const passage = passageBetween(page.lines ?? [], points[0], points.at(-1), page.reach);
  if (passage) return { add: { kind: 'highlight', color: page.pen.highlighter.color, ...passage } };
  return points.length > 1 ? drawing('highlighter')(page)(points) : {};
};

function erasing({ marks, reach, setting }) {
  const erased = new Set();
  return (points) => {
    const step = [points.at(-2) ?? points[0], points.at(-1)];
    for (const { id, shape } of marks) if (touches(shape, step, reach, setting)) erased.add(id);
    return erased.size > 0 ? { remove: [...erased] } : {};
  };
}

const moving =
  ({ selected, setting }) =>
  (points) => {
    if (points.length === 1) return {};
    const [from, to] = [points[0], points.at(-1)].map((point) => toShown(setting.sheet, point));
    return { change: { ...selected, shape: movedShape(selected.shape, [to[0] - from[0], to[1] - from[1]], setting) } };
  };

export const STROKES = { pen: drawing('pen'), highlighter: highlighting, eraser: erasing, move: moving };

/** The marks as they will be once an edit is saved. */
export const withEdit = (marks, { add, change, remove = [] }, index) => [
  ...marks.filter(({ id }) => !remove.includes(id)).map((mark) => (mark.id === change?.id ? change : mark)),
  ...(add ? [{ id: `unsaved ${index}`, shape: add }] : []),
];
