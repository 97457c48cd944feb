import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../../constants/motion.js';

const RISE_BY = 16;

/** Lifts a card into place as it appears, `order` steps after the first. Not for list rows. */
export function Rise({ order = 0, style, children }) {
  const risen = useSharedValue(Number(useReducedMotion()));
  useEffect(() => {
    risen.set(withDelay(order * motion.staggerMs, withSpring(1, motion.spring)));
  }, [order, risen]);
  const rising = useAnimatedStyle(() => ({
    // It can be read long before the spring comes to rest.
    opacity: Math.min(risen.get() * 3, 1),
    transform: [{ translateY: (1 - risen.get()) * RISE_BY }],
  }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
