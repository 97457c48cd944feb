import { useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useLatest } from '../../../hooks/index.js';

const HOLD_MS = 300;
const SLOP = 4;
const { MOUSE } = PointerType;

/**
 * The gesture that picks something up for `useDayDrag`. A finger has to rest first, or it could
 * not scroll; a mouse drags at once. `subjectAt(y)` says what a touch that far down has hold of.
 */
export function useGrip(grip, subjectAt) {
  const { lift, move, release } = grip;
  const touch = useLatest((y, absoluteY) => grip.touch(subjectAt(y), absoluteY));

  return useMemo(() => {
    const pan = () =>
      Gesture.Pan()
        .onBegin(({ y, absoluteY }) => scheduleOnRN(touch, y, absoluteY))
        .onStart(() => scheduleOnRN(lift))
        .onUpdate(({ absoluteY }) => scheduleOnRN(move, absoluteY))
        .onEnd(({ absoluteY }, completed) => scheduleOnRN(release, absoluteY, completed));

    const byMouse = pan()
      .minDistance(SLOP)
      .onTouchesDown(({ pointerType }, manager) => {
        'worklet';
        if (pointerType !== MOUSE) manager.fail();
      });
    return Gesture.Race(pan().activateAfterLongPress(HOLD_MS), byMouse);
  }, [touch, lift, move, release]);
}
