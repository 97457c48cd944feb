import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useLook } from '../../hooks/index.js';

/** The drawing inside a LineChart. `x` and `y` are its scales. */
export function LinePlot({ series, x, y, ticks, index, mark, width, height }) {
  const { colors } = useLook();
  const shadeId = useId().replace(/\W/g, '');
  const [lead] = series;
  const atStep = (_, step) => x(step);
  const stroke = line(atStep, y).curve(curveMonotoneX);
  const shade = area(atStep, y(0), y).curve(curveMonotoneX);
  const pointOf = ({ values }, step) => ({ cx: x(step), cy: y(values[step] ?? values.at(-1)) });

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={shadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={lead.color} stopOpacity={0.26} />
          <Stop offset="1" stopColor={lead.color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <Line key={tick} x2={width} y1={y(tick)} y2={y(tick)} stroke={tick === 0 ? colors.outline : colors.border} />
      ))}
      <Path d={shade(lead.values)} fill={`url(#${shadeId})`} />
      <Line
        x1={x(index)}
        x2={x(index)}
        y1={y.range()[1]}
        y2={y.range()[0]}
        stroke={colors.faint}
        strokeDasharray="3 4"
      />
      {series.map(({ key, values, color, dashed }) => (
        <Path
          key={key}
          d={stroke(values)}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={dashed ? '5 6' : undefined}
        />
      ))}
      {mark && (
        <Circle {...pointOf(lead, mark.index)} r={6} fill={colors.surface} stroke={mark.color} strokeWidth={3} />
      )}
      {[...series].reverse().map((each) => (
        <Circle
          key={each.key}
          {...pointOf(each, index)}
          r={5}
          fill={each.color}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
