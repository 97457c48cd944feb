import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '../../constants/motion.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { ListRow } from '../lists/ListRow.jsx';

const TRAVEL = 20;

/** A row that is a switch as a whole. `bare` drops its side padding, for use among a form's fields. */
export function SwitchRow({ label, detail, icon, value, onChange, disabled, bare }) {
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: motion.pressMs }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      label={label}
      accessibilityHint={detail}
      title={label}
      detail={detail}
      icon={icon}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={bare && styles.bare}
      trailing={
        <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, sliding]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  bare: { minHeight: sizes.touch, paddingHorizontal: 0, paddingVertical: 0 },
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.onPrimary },
}));
