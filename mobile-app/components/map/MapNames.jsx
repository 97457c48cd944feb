import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { useLook } from '../../context/LookProvider.jsx';
import { offsetOf } from '../../utils/map/index.js';
import { countryNames } from './outlines.js';
import { townNames } from './townNames.js';

const TOWNS_FROM_ZOOM = 4;
const PIN_RADIUS = 30;
const LETTER_WIDTH_EM = 0.55;

const halfWidthOf = ({ name }, fontSize) => (name.length * fontSize * LETTER_WIDTH_EM) / 2;

const liesWithin = (label, { width, height }, fontSize) =>
  Math.abs(label.x) + halfWidthOf(label, fontSize) + fontSize < width / 2 && Math.abs(label.y) + fontSize < height / 2;

/** A name that a pin would cover goes above that pin, or is left out if another lies there. */
function clearOfPins(label, pins, fontSize) {
  const reach = PIN_RADIUS + halfWidthOf(label, fontSize);
  // A name stands on its `y`, and a pin may have a line of its own beneath it.
  const pinOver = (y) =>
    pins.find(
      (pin) => Math.abs(pin.x - label.x) < reach && y > pin.y - PIN_RADIUS && y < pin.y + PIN_RADIUS + 2 * fontSize,
    );
  const y = pinOver(label.y) ? pinOver(label.y).y - PIN_RADIUS : label.y;
  return pinOver(y) ? [] : { ...label, y };
}

/** The names of countries or, closer in, of towns, over a `<Land>` of the same size. */
export function MapNames({ camera, width, height, markers }) {
  const { colors, textScale, type } = useLook();
  const { fontFamily, fontSize } = type.caption;
  const names = useMemo(() => {
    const [size, room] = [
      { width, height },
      { width: 110 * textScale, height: 56 * textScale },
    ];
    return camera.zoom < TOWNS_FROM_ZOOM ? countryNames(camera, size) : townNames(camera, size, room);
  }, [camera, width, height, textScale]);
  const pins = markers.map((marker) => offsetOf(marker, camera));
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {names
        .flatMap((label) => clearOfPins(label, pins, fontSize))
        .filter((label) => liesWithin(label, { width, height }, fontSize))
        .map(({ name, x, y }) => (
          <Text
            key={`${name} ${x}`}
            x={x + width / 2}
            y={y + height / 2}
            textAnchor="middle"
            fill={colors.faint}
            fontFamily={fontFamily}
            fontSize={fontSize}
          >
            {name}
          </Text>
        ))}
    </Svg>
  );
}
