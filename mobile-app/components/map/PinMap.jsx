import { lazy, useState } from 'react';
import { Platform, View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { LazyPart } from '../feedback/LazyPart.jsx';

const MapCanvas = lazy(() => import('./MapCanvas.jsx'));

/**
 * A map of clustered pins, on the platform's tiles or, without them, on our own outlines.
 * It fits itself to the pins until it is moved. Give it a height, or `flex: 1`, through `style`.
 *
 * @param {object} props
 * @param {{ lat: number, lng: number }[]} props.pins Keep this array's identity between renders.
 * @param {(group: { lead: object, count: number }) => string} [props.labelOf] What a pin says aloud.
 * @param {(group) => JSX.Element} [props.renderPin] A `<MapPin>`.
 * @param {(pins: object[]) => void} [props.onPressPins] For pins on one spot. A cluster zooms in.
 * @param {(groups: object[]) => JSX.Element} [props.renderFoot] Draws over the lower left, knowing what is in view.
 * @param {boolean} [props.still] A picture that cannot be moved.
 * @param {boolean} [props.exact] Draws a cluster where its lead is, not in its middle.
 * @param {boolean} [props.liftsPressed] Moves a pressed pin to the top, clear of a panel below.
 * @param {object} [props.camera] With `onCameraChange`, to steer it from outside.
 */
export function PinMap({ style, children, ...props }) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height });
  return (
    <View style={[styles.map, style]} onLayout={measure}>
      <View style={[styles.canvas, props.still && styles.still]}>
        {size?.height > 0 && (
          <LazyPart>
            <MapCanvas size={size} {...props} />
          </LazyPart>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  map: {
    overflow: Platform.select({ web: 'clip', default: 'hidden' }),
    borderRadius: radius.lg,
    backgroundColor: colors.map.water,
  },
  canvas: { position: 'absolute', inset: 0 },
  still: { pointerEvents: 'none' },
}));
