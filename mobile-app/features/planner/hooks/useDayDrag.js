import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';

import { motion } from '../../../constants/motion.js';
import { useDevice, useLatest } from '../../../hooks/index.js';
import { pause } from '../../../utils/pause.js';
import { draggedSpan, roomFor, STEP_MIN } from '../model/daySpans.js';

const FRAME_MS = 16;

// A task from the tray hangs this far above the finger, so that its title shows.
const HELD_BY_MIN = 10;

/**
 * Dragging in the day column. `dragged` is `{ item, span, isResizing }`, with no span while a task
 * from the tray is outside the column. Give `grip` to `useGrip`.
 */
export function useDayDrag(column, onDrop) {
  const { haptics } = useDevice();
  const [dragged, setDragged] = useState(null);
  const drop = useLatest(onDrop);
  const grip = useMemo(() => createGrip({ column, haptics, show: setDragged, drop }), [column, haptics, drop]);
  useEffect(() => grip.stop, [grip]);
  return { dragged, grip };
}

function createGrip({ column, haptics, show, drop }) {
  let touch;
  let drag;
  let timer;

  function spanAt(y) {
    const { item, origin, fromMinute } = drag;
    if (!origin) {
      const whole = { start: 0, end: roomFor(item) };
      return column.isAbove(y) ? undefined : draggedSpan(whole, column.minuteAt(y) - HELD_BY_MIN, drag);
    }
    const distance = column.minuteAt(y) - fromMinute;
    return Math.abs(distance) < STEP_MIN / 2 ? origin : draggedSpan(origin, distance, drag);
  }

  function move(y) {
    if (!drag) return;
    drag.y = y;
    const span = spanAt(y);
    if (isEqual(span, drag.span)) return;
    drag = { ...drag, span };
    haptics.tick();
    show(drag);
  }

  // Only towards the edge that the finger is heading for: a task from the tray enters by the top one.
  function followFinger() {
    const pull = column.pullAt(drag.y);
    drag.hasLeftEdge ||= pull === 0;
    if (pull !== 0 && (drag.hasLeftEdge || pull * (drag.y - touch.y) > 0) && drag.span) column.nudge(pull);
    move(drag.y);
  }

  const stop = () => clearInterval(timer);

  return {
    stop,
    move,
    touch(subject, y) {
      if (drag) return;
      touch = { subject, y };
      column.measure();
    },
    lift() {
      if (drag) return;
      drag = { ...touch.subject, origin: touch.subject.span, y: touch.y, fromMinute: column.minuteAt(touch.y) };
      timer = setInterval(followFinger, FRAME_MS);
      haptics.light();
      show(drag);
    },
    async release(y, completed) {
      if (!drag) return;
      if (completed) move(y);
      const { item, span, origin } = drag;
      drag = undefined;
      stop();
      if (completed && span && !isEqual(span, origin)) await drop(item, span);
      // The lifted block stays until the stored one has taken its place.
      await pause(motion.pressMs);
      if (!drag) show(null);
    },
  };
}
