import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/motion.js';
import { useDevice } from '../../context/DeviceProvider.jsx';
import { makeStyles } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { PressesHeld } from '../basics/Tappable.jsx';

const PANEL_WIDTH = 80;
const THRESHOLD = 40;
const SLOP = 12;

/**
 * A row that acts when it is swiped and let go. `leading` shows on a swipe to the right and
 * `trailing` on one to the left; each is `{ label, icon, tone, onSwipe }`, where `tone` is
 * "success", "danger" or "brand". Always offer the same action by a button or a menu too.
 */
export function SwipeRow({ leading, trailing, children }) {
  const styles = useStyles();
  const { haptics } = useDevice();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const [least, most] = [trailing ? -PANEL_WIDTH : 0, leading ? PANEL_WIDTH : 0];

  function finish(distance) {
    setTimeout(() => setIsSwiping(false), motion.closeMs);
    if (Math.abs(distance) < THRESHOLD) return;
    haptics.light();
    (distance > 0 ? leading : trailing).onSwipe();
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, least, most)))
    .onEnd((_, completed) => {
      scheduleOnRN(finish, completed ? offset.get() : 0);
      offset.set(withTiming(0, { duration: motion.closeMs }));
    });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        {isSwiping && leading && <ActionPanel action={leading} side={styles.left} />}
        {isSwiping && trailing && <ActionPanel action={trailing} side={styles.right} />}
        <Animated.View style={[styles.front, sliding]}>
          <PressesHeld value={isSwiping}>{children}</PressesHeld>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function ActionPanel({ action, side }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.panel, side, styles[action.tone]]}>
      <Glyph icon={action.icon} tone="onPrimary" />
      <AppText variant="badge" tone="onPrimary" numberOfLines={1}>
        {action.label}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  front: { backgroundColor: colors.surface },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  left: { left: 0 },
  right: { right: 0 },
  success: { backgroundColor: colors.successFill },
  danger: { backgroundColor: colors.dangerFill },
  brand: { backgroundColor: colors.primary },
}));
