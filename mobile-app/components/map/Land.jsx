import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useLook } from '../../context/LookProvider.jsx';
import { range } from '../../utils/collections.js';
import { offsetOf } from '../../utils/map/index.js';
import { landPath } from './outlines.js';

const GRID_STEP = 64;

/** A grid that is fixed to the ground, so that movement shows far from any coast. */
function gridPath(camera, { width, height }) {
  const step = GRID_STEP * 2 ** (camera.zoom % 1);
  const origin = offsetOf({ lat: 0, lng: 0 }, camera);
  const lines = (length, offset) =>
    range(Math.ceil(length / step) + 2).map((index) => (((offset + length / 2) % step) + index * step).toFixed(1));
  return [
    ...lines(width, origin.x).map((x) => `M${x} 0V${height}`),
    ...lines(height, origin.y).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

export const Land = memo(function Land({ camera, width, height }) {
  const { colors } = useLook();
  const size = { width, height };
  return (
    <Svg aria-hidden {...size}>
      <Path
        d={landPath(camera, size)}
        fill={colors.map.land}
        stroke={colors.map.outline}
        strokeLinejoin="round"
        strokeWidth={0.8}
      />
      <Path d={gridPath(camera, size)} stroke={colors.map.grid} strokeOpacity={0.6} fill="none" />
    </Svg>
  );
});
