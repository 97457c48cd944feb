import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { LeafMark } from './LeafMark.jsx';

/** The one violet card at the top of a screen. Its text takes the "onPrimary" tone. */
export function HeroPanel({ style, children }) {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <LinearGradient
      colors={colors.brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    >
      <View style={styles.watermark}>
        <LeafMark sunless size={190} color={withAlpha(colors.onPrimary, 0.08)} />
      </View>
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  hero: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.primary,
    ...shadow.lg,
  },
  watermark: { position: 'absolute', right: -space.xl, bottom: -space.xl - space.md, pointerEvents: 'none' },
}));
