import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../../constants/motion.js';
import { swipeDirection, withinBounds, zoomedAt } from '../model/zoom.js';

const AT_REST = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 10;
const EDGE_GIVE = 0.15;
const GLIDE = { duration: motion.openMs };

/**
 * Pinch or double-tap to zoom, swipe sideways to turn, pull down to close.
 * `page` is the fractional index on show, and `view` the zoom of the photo at `index`.
 */
export function useStageGestures({ index, count, aspect, frame, onTurn, onTap, onClose }) {
  const page = useSharedValue(index);
  const view = useSharedValue(AT_REST);
  const dragKind = useSharedValue(null);

  useEffect(() => {
    page.set(withTiming(index, GLIDE));
    view.set(AT_REST);
  }, [index, count, page, view]);

  const pinch = Gesture.Pinch()
    .onStart(() => dragKind.set('move'))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoomed = zoomedAt(view.get(), view.get().scale * scaleChange, { x: focalX, y: focalY }, frame);
      view.set(withinBounds(zoomed, aspect, frame));
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => dragKind.set(view.get().scale > 1 || numberOfPointers > 1 ? 'move' : null))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (!dragKind.get()) {
        if (Math.hypot(translationX, translationY) < TAP_SLOP) return;
        dragKind.set(Math.abs(translationY) > Math.abs(translationX) ? 'pull' : 'turn');
      }
      const { scale, x, y } = view.get();
      if (dragKind.get() === 'move') view.set(withinBounds({ scale, x: x + changeX, y: y + changeY }, aspect, frame));
      else if (dragKind.get() === 'pull')
        view.set({ scale: 1 - Math.abs(translationY) / frame.height / 2, x: translationX, y: translationY });
      else page.set(Math.min(Math.max(index - translationX / frame.width, -EDGE_GIVE), count - 1 + EDGE_GIVE));
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (dragKind.get() === 'pull') {
        if (swipeDirection(translationY, velocityY, frame.height) > 0) scheduleOnRN(onClose);
        else view.set(withTiming(AT_REST, GLIDE));
      }
      const step = dragKind.get() === 'turn' ? swipeDirection(translationX, velocityX, frame.width) : 0;
      const next = Math.min(Math.max(index - step, 0), count - 1);
      page.set(withTiming(next, GLIDE));
      if (next !== index) scheduleOnRN(onTurn, next);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP * 3)
    .onStart((point) => {
      const closer = withinBounds(zoomedAt(AT_REST, DOUBLE_TAP_SCALE, point, frame), aspect, frame);
      view.set(withTiming(view.get().scale > 1 ? AT_REST : closer, GLIDE));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(() => scheduleOnRN(onTap));

  return { page, view, gesture: Gesture.Race(Gesture.Simultaneous(pinch, drag), Gesture.Exclusive(doubleTap, tap)) };
}
