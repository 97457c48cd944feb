import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDevice } from '../../hooks/index.js';
import { clamp } from '../../utils/collections.js';

const SLOP = 6;
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const SPOKEN_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a picture a slider over the steps 0 to `last`. `indexAt(x)` gives the step under a finger. */
export function Scrubber({ label, text, index, last, indexAt, onPick, children }) {
  const { haptics } = useDevice();

  function pick(wanted) {
    const next = clamp(Math.round(wanted), 0, last);
    if (next === index) return;
    haptics.tick();
    onPick(next);
  }
  const follow = ({ x }) => pick(indexAt(x));
  const step = (name) => pick(index + (STEPS[name] ?? 0));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onUpdate(follow),
    Gesture.Tap().runOnJS(true).onEnd(follow),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        role="slider"
        accessible
        tabIndex={0}
        collapsable={false}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index}
        aria-valuetext={text}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
