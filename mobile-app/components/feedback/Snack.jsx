import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/motion.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';

const SLOP = 12;
const DISMISSED_FROM = 60;
const FADED_AT = 200;

function glyphOf({ icon, isError }) {
  if (icon) return { icon, tone: 'accent' };
  return isError ? { icon: CircleAlert, tone: 'danger' } : { icon: CircleCheck, tone: 'success' };
}

/** One passing message. A swipe sends it away before its time. */
export function Snack({ snack, onDismiss }) {
  const styles = useStyles();
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= DISMISSED_FROM) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, { duration: motion.closeMs }));
    });
  const sliding = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADED_AT),
    transform: [{ translateX: offset.get() }],
  }));

  function act() {
    onDismiss();
    snack.action.onPress();
  }

  return (
    <Animated.View style={[styles.snack, sliding]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.words}>
          <Glyph {...glyphOf(snack)} />
          <AppText variant="small" numberOfLines={snack.isError ? undefined : 5}>
            {snack.message}
          </AppText>
        </View>
      </GestureDetector>
      {snack.action && (
        <ActionButton variant="plain" compact label={snack.action.label} onPress={act} style={styles.action} />
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, shadow, space }) => ({
  snack: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    // Large text needs the whole line, so the action moves beneath it.
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    backgroundColor: colors.tint,
    ...shadow.lg,
  },
  words: {
    flexShrink: 1,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 13,
  },
  action: { marginLeft: -space.sm, marginRight: space.xs, marginVertical: largeText ? space.xs : 0 },
}));
