import Svg, { Circle, Path } from 'react-native-svg';

import { leafMark } from '../../constants/leafMark.js';

/** The app's mark. As a watermark it goes `sunless`, since a lone dot behind words looks like a smudge. */
export function LeafMark({ size, color, sunless }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill={color}>
      {leafMark.halves.map((outline) => (
        <Path key={outline} d={outline} />
      ))}
      {!sunless && <Circle {...leafMark.sun} />}
    </Svg>
  );
}
