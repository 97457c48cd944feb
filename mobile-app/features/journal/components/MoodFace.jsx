import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { withAlpha } from '../../../constants/theme.js';
import { useLook } from '../../../hooks/index.js';

const OPEN_EYES = 'M14 15.5v2M26 15.5v2';

// On a square of 40.
const FACES = [
  { lines: 'M11 16.5l5-2.2M29 16.5l-5-2.2M14.5 19.5v.6M25.5 19.5v.6M13.5 29q6.5-7 13 0' },
  { lines: 'M14 16.5v2M26 16.5v2M14.5 27.5q5.5-4 11 0' },
  { lines: `${OPEN_EYES}M14.5 26h11` },
  { lines: `${OPEN_EYES}M13 24q7 7 14 0` },
  { lines: 'M10.5 17q3.2-4.5 6.4 0M23.1 17q3.2-4.5 6.4 0', mouth: 'M12.5 23h15a7.5 7.5 0 0 1-15 0z' },
];

/** A mood from 1 to 5, drawn. Screen readers skip it. `muted` is for one that is not chosen. */
export function MoodFace({ mood, size = 24, muted }) {
  const { colors } = useLook();
  const { lines, mouth } = FACES[mood - 1];
  const skin = colors.moods[mood - 1];
  const ink = muted ? colors.secondary : colors.onPaper;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40" style={styles.face}>
      <Circle cx={20} cy={20} r={20} fill={muted ? withAlpha(skin, 0.18) : skin} />
      {!muted && <Circle cx={20} cy={20} r={18} fill={withAlpha(colors.paper, 0.3)} />}
      <Path d={lines} fill="none" stroke={ink} strokeWidth={2.6} strokeLinecap="round" />
      {mouth && <Path d={mouth} fill={ink} stroke={ink} strokeLinejoin="round" />}
    </Svg>
  );
}

const styles = StyleSheet.create({ face: { flexShrink: 0 } });
