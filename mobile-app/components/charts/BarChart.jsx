import { useState } from 'react';
import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../hooks/index.js';
import { AppText } from '../basics/AppText.jsx';
import { Scrubber } from './Scrubber.jsx';
import { useChartWords } from './useChartWords.js';

const STUMP = 4;
const ROOMY_COUNT = 6;

/**
 * Upright bars, each `{ key, label, spokenLabel?, value, text, color? }`, where `text` is the value in
 * words. `max` fixes the top of the scale. It is one picture that reads them all, or with `pickedKey`
 * and `onPick(key)`, one slider: twelve bars would each be too narrow for a finger.
 */
export function BarChart({ label, bars, pickedKey, onPick, ...props }) {
  const words = useChartWords();
  const [width, setWidth] = useState(1);
  const drawing = <Bars bars={bars} pickedKey={pickedKey} {...props} />;
  if (!onPick) {
    return (
      <View role="img" accessible aria-label={words.whole(label, bars)}>
        {drawing}
      </View>
    );
  }

  const index = bars.findIndex(({ key }) => key === pickedKey);
  return (
    <Scrubber
      label={label}
      text={words.part(bars[index])}
      index={index}
      last={bars.length - 1}
      indexAt={(x) => Math.floor((x / width) * bars.length)}
      onPick={(next) => onPick(bars[next].key)}
    >
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {drawing}
      </View>
    </Scrubber>
  );
}

function Bars({ bars, max, height = 132, pickedKey }) {
  const styles = useStyles();
  const { colors, largeText } = useLook();
  const top = max ?? Math.max(...bars.map(({ value }) => value ?? 0));

  // Twelve labels such as "10月" have room only if most are left out.
  const isCrowded = bars.length > ROOMY_COUNT && bars.some(({ label }) => label.length > 1);
  const anchor = Math.max(
    0,
    bars.findIndex(({ key }) => key === pickedKey),
  );
  const isLabelled = (index) => !isCrowded || (index - anchor) % (largeText ? 3 : 2) === 0;

  function renderBar({ key, label, value, color = colors.brand }, index) {
    const isPicked = key === pickedKey;
    const fill = value > 0 && {
      height: Math.max(STUMP, (value / top) * height),
      backgroundColor: isPicked || !pickedKey ? color : withAlpha(color, 0.4),
    };
    return (
      <View key={key} style={styles.slot}>
        <View style={[styles.shaft, { height }]}>
          <View style={[styles.bar, isPicked && { backgroundColor: color }, fill]} />
        </View>
        <AppText
          variant={isPicked ? 'badge' : 'caption'}
          tone={isPicked ? 'accent' : 'secondary'}
          centered
          style={isCrowded && styles.spilling}
        >
          {isLabelled(index) && label}
        </AppText>
      </View>
    );
  }
  return <View style={styles.chart}>{bars.map(renderBar)}</View>;
}

const useStyles = makeStyles(({ colors, space, textScale }) => ({
  chart: { flexDirection: 'row', pointerEvents: 'none' },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.sm },
  shaft: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end' },
  spilling: { minWidth: 32 * textScale },
  bar: { width: '62%', maxWidth: 32, height: STUMP, borderRadius: 7, backgroundColor: colors.border },
}));
