import Svg, { Circle, Path } from 'react-native-svg';

import { leafMark } from '../../constants/leafMark.js';

export function LeafMark({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill={color}>
      {leafMark.halves.map((outline) => (
        <Path key={outline} d={outline} />
      ))}
      <Circle {...leafMark.sun} />
    </Svg>
  );
}
