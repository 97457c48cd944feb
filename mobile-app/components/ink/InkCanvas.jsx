import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useLatest } from '../../hooks/useLatest.js';
import { clamp } from '../../utils/collections.js';
import { eraseAlong, strokeOf } from '../../utils/ink/index.js';
import { Strokes } from './Strokes.jsx';

/**
 * A clear surface to draw on, `width` by `height` in the strokes' units and `scale` times that on
 * screen. It takes every touch, so nothing scrolls beneath. `onChange(strokes)` comes as the finger lifts.
 */
export function InkCanvas({ label, strokes, pen, colors, width, height, scale, onChange }) {
  const touch = useRef(null);
  const [shown, setShown] = useState(null);

  const move = useLatest(({ x, y }) => {
    const point = [clamp(x / scale, 0, width), clamp(y / scale, 0, height)];
    const { points, kept } = touch.current ?? { points: [], kept: strokes };
    const last = points.length > 0 ? points.slice(-2) : point;
    touch.current = {
      points: [...points, ...point],
      kept: pen.tool === 'eraser' ? eraseAlong(kept, last, point) : kept,
    };
    setShown(touch.current);
  });

  const lift = useLatest(() => {
    if (!touch.current) return;
    const { points, kept } = touch.current;
    touch.current = null;
    setShown(null);
    if (pen.tool !== 'eraser') onChange([...strokes, strokeOf(pen, points)]);
    else if (kept !== strokes) onChange(kept);
  });

  const drawing = useMemo(
    () => Gesture.Pan().runOnJS(true).minDistance(0).maxPointers(1).onBegin(move).onUpdate(move).onFinalize(lift),
    [move, lift],
  );

  const size = { width: width * scale, height: height * scale };
  const layer = { ...size, viewBox: `0 0 ${width} ${height}`, style: styles.layer };
  return (
    <GestureDetector gesture={drawing} touchAction="none">
      <View role="img" accessible aria-label={label} collapsable={false} style={size}>
        <Svg {...layer}>
          <Strokes strokes={shown?.kept ?? strokes} colors={colors} />
        </Svg>
        {/* Wet ink has its own layer, so that a move redraws one stroke and not all of them. */}
        <Svg {...layer}>
          {shown && pen.tool !== 'eraser' && <Strokes strokes={[strokeOf(pen, shown.points)]} colors={colors} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
