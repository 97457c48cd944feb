import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/motion.js';
import { useFrame } from '../../context/FrameProvider.jsx';

const EDGE_WIDTH = 16;
const FLICK_SECONDS = 0.2;

/** A pushed screen: it slides in, slides out when `leaving`, and follows a swipe from its left edge. */
export function SlidingCard({ leaving, onSwipingChange, onSwipedAway, children }) {
  const { width } = useFrame();
  const away = useSharedValue(useReducedMotion() ? 0 : 1);
  const [swipes, setSwipes] = useState(0);

  // After a swipe it waits a moment to learn whether it may leave, and otherwise slides back.
  useEffect(() => {
    if (leaving) away.set(withTiming(1, { duration: motion.closeMs }));
    else away.set(withDelay(swipes ? motion.staggerMs : 0, withTiming(0, { duration: motion.openMs })));
  }, [away, leaving, swipes]);

  function endSwipe(isFarEnough) {
    if (isFarEnough) onSwipedAway();
    setSwipes((count) => count + 1);
    setTimeout(() => onSwipingChange(false), motion.staggerMs + motion.openMs);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(10)
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationX }) => away.set(Math.max(0, translationX / width)))
    .onEnd(({ translationX, velocityX }) =>
      scheduleOnRN(endSwipe, translationX + velocityX * FLICK_SECONDS > width / 2),
    );
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: away.get() * width }] }));

  return (
    <Animated.View style={[styles.card, sliding]}>
      {children}
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.edge} />
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
});
