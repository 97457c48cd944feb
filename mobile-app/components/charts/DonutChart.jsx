import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLook } from '../../hooks/index.js';
import { useChartWords } from './useChartWords.js';

const THICKNESS = 22;
const FULL_TURN = { startAngle: 0, endAngle: 2 * Math.PI };

const layOut = pie()
  .value((slice) => slice.value)
  .sort(null)
  .padAngle(0.03);

/** A ring of `slices`, each `{ key, label, value, text, color }`, around its `children`. */
export function DonutChart({ label, slices, size = 212, children }) {
  const { colors } = useLook();
  const words = useChartWords();
  const radius = size / 2;
  const outline = arc()
    .innerRadius(radius - THICKNESS)
    .outerRadius(radius)
    .cornerRadius(6);
  const arcs = layOut(slices.filter(({ value }) => value > 0));

  return (
    <View style={[styles.chart, { width: size, height: size }]}>
      <View role="img" accessible aria-label={words.whole(label, slices)} style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
          {arcs.length === 0 && <Path d={outline(FULL_TURN)} fill={colors.border} />}
          {arcs.map((each) => (
            <Path key={each.data.key} d={outline(each)} fill={each.data.color} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', padding: THICKNESS + 4 },
});
