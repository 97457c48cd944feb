import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { LeafMark } from '../basics/LeafMark.jsx';

/** An icon on the top one of two loose pages, with the app's leaf tucked between them. */
export function SlatePicture({ icon }) {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <View style={styles.disc}>
      <View style={[styles.page, styles.under]} />
      <View style={styles.leaf}>
        <LeafMark size={60} color={colors.brand} />
      </View>
      <View style={[styles.page, styles.top]}>
        <Glyph icon={icon} size={28} tone="accent" />
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, shadow, space }) => ({
  disc: {
    width: 120,
    height: 120,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: withAlpha(colors.brand, scheme === 'dark' ? 0.14 : 0.08),
  },
  page: { width: 64, height: 78, borderRadius: radius.md },
  under: {
    position: 'absolute',
    backgroundColor: withAlpha(colors.brand, 0.3),
    transform: [{ translateX: -14 }, { translateY: 2 }, { rotate: '-14deg' }],
  },
  leaf: { position: 'absolute', top: -4, right: -12 },
  top: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: withAlpha(colors.brand, 0.25),
    backgroundColor: colors.surface,
    ...shadow.lg,
  },
  line: { width: 32, height: 4, marginTop: space.sm, borderRadius: 2, backgroundColor: withAlpha(colors.brand, 0.25) },
  shortLine: { width: 20, marginTop: space.xs },
}));
