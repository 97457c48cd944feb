import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { palettes } from '../../../constants/theme.js';
import { makeStyles } from '../../../hooks/index.js';

const WIDTH = 74;
const HEIGHT = 54;
const ROWS_AT = [33, 44];

/** A screen in miniature. That of the "system" scheme is light on the left and dark on the right. */
export function ThemePicture({ scheme }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Miniature colors={scheme === 'light' ? palettes.light : palettes.dark} />
      {scheme === 'system' && (
        <View style={styles.leftHalf}>
          <Miniature colors={palettes.light} />
        </View>
      )}
    </View>
  );
}

function Miniature({ colors }) {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect x={8} y={8} width={58} height={16} rx={5} fill={colors.primary} />
      {ROWS_AT.map((y, index) => (
        <G key={y}>
          <Circle cx={12} cy={y} r={3} fill="none" stroke={colors.accent} strokeWidth={1.25} />
          <Rect x={20} y={y - 2} width={42 - index * 12} height={4} rx={2} fill={colors.tintStrong} />
        </G>
      ))}
    </Svg>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: 12, borderWidth: 1, borderColor: colors.outline },
  leftHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
}));
