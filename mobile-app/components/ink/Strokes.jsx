import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLook } from '../../context/LookProvider.jsx';
import { DRAWING_WIDTH, frameOf, paintOf, strokePath } from '../../utils/ink/index.js';

/** Strokes inside an `<Svg>`, in these theme `colors`. */
export const Strokes = memo(function Strokes({ strokes, colors }) {
  return strokes.map((stroke, index) => <Path key={index} d={strokePath(stroke)} {...paintOf(stroke, colors)} />);
});

/** A note's drawing, as wide as its room. */
export function InkPicture({ strokes, label }) {
  const { colors } = useLook();
  const { top, height } = frameOf(strokes);
  return (
    <View role="img" accessible aria-label={label} style={{ aspectRatio: DRAWING_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 ${top} ${DRAWING_WIDTH} ${height}`}>
        <Strokes strokes={strokes} colors={colors} />
      </Svg>
    </View>
  );
}
