import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../constants/motion.js';
import { MAX_ZOOM, MIN_ZOOM, offsetOf, pannedBy, zoomedBy } from '../../utils/map/index.js';
import { PressesHeld, Tappable } from '../basics/Tappable.jsx';
import { Land } from './Land.jsx';
import { MapNames } from './MapNames.jsx';

const AT_REST = { x: 0, y: 0, scale: 1 };
const MARKER_ROOM = 200;
const DOUBLE_TAP_SLOP = 24;

/**
 * The map that needs no tiles: a `MapSurface` drawn from bundled outlines. Under the fingers the
 * last drawing only moves, which is why it is twice the size of the view. It is redrawn on release.
 */
export function OutlineMap({ camera, size, markers, still, onCameraChange }) {
  const moved = useSharedValue(AT_REST);
  const fingers = useSharedValue(0);
  const [isMoving, setIsMoving] = useState(false);
  const [leastScale, mostScale] = [2 ** (MIN_ZOOM - camera.zoom), 2 ** (MAX_ZOOM - camera.zoom)];
  const drawing = still ? size : { width: size.width * 2, height: size.height * 2 };
  useLayoutEffect(() => moved.set(AT_REST), [camera, moved]);

  function settle({ x, y, scale }) {
    onCameraChange(zoomedBy(pannedBy(camera, { x: -x / scale, y: -y / scale }), Math.log2(scale)));
    setTimeout(() => setIsMoving(false), motion.pressMs);
  }

  function begin() {
    'worklet';
    fingers.set(fingers.get() + 1);
    scheduleOnRN(setIsMoving, true);
  }

  function end() {
    'worklet';
    fingers.set(fingers.get() - 1);
    if (fingers.get() === 0) scheduleOnRN(settle, moved.get());
  }

  const pan = Gesture.Pan()
    .enabled(!still)
    .averageTouches(true)
    .onStart(begin)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = moved.get();
      moved.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(end);

  const pinch = Gesture.Pinch()
    .enabled(!still)
    .onStart(begin)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { x, y, scale } = moved.get();
      const next = clamp(scale * scaleChange, leastScale, mostScale);
      const [aroundX, aroundY] = [focalX - size.width / 2, focalY - size.height / 2];
      moved.set({
        x: aroundX + ((x - aroundX) * next) / scale,
        y: aroundY + ((y - aroundY) * next) / scale,
        scale: next,
      });
    })
    .onEnd(end);

  const doubleTap = Gesture.Tap()
    .enabled(!still && camera.zoom < MAX_ZOOM)
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => settle({ x: size.width / 2 - x, y: size.height / 2 - y, scale: 2 }));

  const following = useAnimatedStyle(() => {
    const { x, y, scale } = moved.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={size}>
        <Animated.View style={[size, following]}>
          {/* Beneath the pins, so that two quick taps on those are only theirs. */}
          <GestureDetector gesture={doubleTap}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <View
            style={[styles.land, { left: (size.width - drawing.width) / 2, top: (size.height - drawing.height) / 2 }]}
          >
            <Land camera={camera} {...drawing} />
            <MapNames camera={camera} markers={markers} {...drawing} />
          </View>
          <PressesHeld value={isMoving}>
            {markers.map(({ key, ...marker }) => (
              <Marker key={key} {...marker} camera={camera} size={size} />
            ))}
          </PressesHeld>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function Marker({ element, label, onPress, camera, size, ...spot }) {
  const { x, y } = offsetOf(spot, camera);
  return (
    <View
      style={[styles.marker, { left: x + (size.width - MARKER_ROOM) / 2, top: y + (size.height - MARKER_ROOM) / 2 }]}
    >
      {onPress ? (
        <Tappable label={label} onPress={onPress}>
          {element}
        </Tappable>
      ) : (
        element
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  land: { position: 'absolute', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_ROOM,
    height: MARKER_ROOM,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
