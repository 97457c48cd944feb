import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { shownSize, toPage } from '../model/geometry.js';
import { movedShape, touches } from '../model/marks.js';
import { followPointer } from './gestures.js';
import { STROKES, withEdit } from './strokes.js';

const FINGER_PIXELS = 10;
const NUDGES_ACROSS_PAGE = 60;

/**
 * A page's annotations under the finger. An edit shows at once, and until the app has stored it.
 * `selection` is `{ id, nudge }`, where each new `nudge.count` moves that mark a step `nudge.towards`.
 */
export function useMarking({ saved, lines, setting, ports, tool, pen, selection }) {
  const { sheet } = setting;
  const [wet, setWet] = useState(null);
  const [unsaved, setUnsaved] = useState([]);
  // A save answers with the page's marks, which may be ahead of the next `saved`.
  const [answer, setAnswer] = useState(null);
  const stored = answer && answer.after === saved ? answer.marks : saved;
  const marks = [...unsaved, wet].filter(Boolean).reduce(withEdit, stored ?? []);
  const selected = marks.find(({ id }) => id === selection.id);

  async function save(edit) {
    if (Object.keys(edit).length === 0) return;
    setUnsaved((edits) => [...edits, edit]);
    await ports.onEdit(sheet.page, edit);
    setAnswer({ after: saved, marks: await ports.readMarks(sheet.page) });
    setUnsaved((edits) => edits.filter((each) => each !== edit));
  }

  useNudges(selection.nudge, (towards) => {
    if (!selected) return;
    const step = towards.map((direction) => (direction * shownSize(sheet).width) / NUDGES_ACROSS_PAGE);
    save({ change: { ...selected, shape: movedShape(selected.shape, step, setting) } });
  });

  /** Where an event falls on the page, and how far a finger reaches there. */
  function locate(element, { clientX, clientY }) {
    const { left, top, width } = element.getBoundingClientRect();
    const scale = shownSize(sheet).width / width;
    return { point: toPage(sheet, [(clientX - left) * scale, (clientY - top) * scale]), reach: FINGER_PIXELS * scale };
  }

  function onPointerDown(event) {
    const begin = STROKES[event.target.dataset.movable ? 'move' : tool];
    if (!begin || !event.isPrimary || event.button !== 0) return;
    const element = event.currentTarget;
    const { point, reach } = locate(element, event);
    const editFor = begin({ marks, selected, lines, pen, reach, setting });
    const points = [point];
    setWet(editFor(points));
    followPointer(event, {
      onMove(move) {
        points.push(locate(element, move).point);
        setWet(editFor(points));
      },
      onEnd(isCompleted) {
        setWet(null);
        if (isCompleted) save(editFor(points));
      },
    });
  }

  function onClick(event) {
    if (tool in STROKES || event.target.dataset.movable) return;
    const { point, reach } = locate(event.currentTarget, event);
    const within = (distance) => marks.findLast(({ shape }) => touches(shape, [point, point], distance, setting));
    const mark = within(0) ?? within(reach);
    if (mark || selection.id) ports.onSelect(mark?.id ?? null);
    else if (tool === 'text') ports.onWrite(sheet, point);
  }

  return { marks, selected, handlers: { onPointerDown, onClick } };
}

function useNudges({ count, towards }, onNudge) {
  const seen = useRef(count);
  const nudge = useEffectEvent(() => onNudge(towards));
  useEffect(() => {
    if (count !== seen.current) nudge();
    seen.current = count;
  }, [count]);
}
