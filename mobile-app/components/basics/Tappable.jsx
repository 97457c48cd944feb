import { createContext, useContext, useRef, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../constants/motion.js';
import { useDevice } from '../../context/DeviceProvider.jsx';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

// A whole row that shrank as much as a button would seem to jump.
const WIDE_SCALE = 0.985;

/** Set this to true around what is being swiped or dragged: in a browser, letting go also presses. */
export const PressesHeld = createContext(false);

function useLongPress(onLongPress) {
  const device = useDevice();
  const hasFired = useRef(false);
  return (
    onLongPress && {
      onLongPress() {
        hasFired.current = true;
        device.haptics.light();
        onLongPress();
      },
      onTouchStart: () => void (hasFired.current = false),
      // In a browser, lifting the finger would press whatever has opened beneath it.
      onTouchEnd: (event) => hasFired.current && event.preventDefault(),
    }
  );
}

/** Anything that can be pressed. It shrinks under the finger; `wide` is for rows and cards. */
export function Tappable({ role = 'button', label, disabled, wide, style, onPress, onLongPress, ...props }) {
  const longPress = useLongPress(onLongPress);
  const isHeld = useContext(PressesHeld);
  const [scale] = useState(() => new Animated.Value(1));
  const duration = useReducedMotion() ? 0 : motion.pressMs;
  const scaleTo = (toValue) =>
    Animated.timing(scale, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  return (
    <ScalingPressable
      role={role}
      aria-label={label}
      // Phones know no aria-pressed.
      accessibilityState={{ selected: props['aria-pressed'] }}
      disabled={disabled}
      onPress={() => !isHeld && onPress?.()}
      onPressIn={() => scaleTo(wide ? WIDE_SCALE : motion.pressedScale)}
      onPressOut={() => scaleTo(1)}
      style={[disabled && styles.disabled, style, { transform: [{ scale }] }]}
      {...longPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
