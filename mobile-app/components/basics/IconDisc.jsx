import { StyleSheet, View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { useLook } from '../../context/LookProvider.jsx';
import { Glyph } from './Glyph.jsx';

/** An icon on a soft disc of its own colour, to lead a row or a card. */
export function IconDisc({ icon, color, size = 36 }) {
  const { colors } = useLook();
  const ink = color ?? colors.accent;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: withAlpha(ink, 0.12) },
      ]}
    >
      <Glyph icon={icon} color={ink} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
