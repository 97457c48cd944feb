import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { clamp } from '../../utils/collections.js';

/** @param {{ fraction: number, label: string, tone?: 'brand' | 'success' | 'warning' | 'danger', color?: string }} props */
export function ProgressTrack({ fraction, label, tone = 'brand', color }) {
  const styles = useStyles();
  const { colors } = useLook();
  const percent = Math.round(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <LinearGradient
        colors={color ? [withAlpha(color, 0.6), color] : colors.progress[tone]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.full, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.full },
}));
