import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useLook } from '../../context/LookProvider.jsx';

/** A Lucide icon in one of the theme's colours. Screen readers skip it. */
export const Glyph = memo(function Glyph({ icon: Icon, size = 20, tone = 'secondary', color, filled }) {
  const { colors } = useLook();
  const ink = color ?? colors[tone];
  return <Icon aria-hidden size={size} strokeWidth={2} color={ink} fill={filled ? ink : 'none'} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
