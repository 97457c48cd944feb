import Svg, { Path } from 'react-native-svg';

const BAR = 3;
const PITCH = 5;

export const barsThatFit = (width) => Math.max(1, Math.floor((width + PITCH - BAR) / PITCH));

/** Bars for `levels` from 0 to 1. The first `lit` are in `color`, and the rest in `dimColor`. */
export function Waveform({ levels, height, lit = levels.length, color, dimColor }) {
  const bars = levels.map((level, index) => {
    const length = Math.max(0.1, level * (height - BAR));
    return `M${index * PITCH + BAR / 2} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    <Svg
      aria-hidden
      width={levels.length * PITCH - (PITCH - BAR)}
      height={height}
      strokeWidth={BAR}
      strokeLinecap="round"
    >
      {lit > 0 && <Path d={bars.slice(0, lit).join('')} stroke={color} />}
      {lit < bars.length && <Path d={bars.slice(lit).join('')} stroke={dimColor} />}
    </Svg>
  );
}
