import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../hooks/index.js';
import { AppText } from '../basics/AppText.jsx';
import { Tappable } from '../basics/Tappable.jsx';
import { useChartWords } from './useChartWords.js';

const STUMP = 4;

/**
 * Upright bars, each `{ key, label, spokenLabel?, value, text, color?, caption? }`, where `text` is the
 * value in words and a short `caption` sits on top of the bar.
 * `max` fixes the top of the scale, and the bar with `strongKey` stands out from the rest.
 * With `onPress(bar)` each bar is a button; without, the chart is one picture that reads them all.
 */
export function BarChart({ label, bars, max, height = 132, strongKey, onPress }) {
  const styles = useStyles();
  const { colors, space, type } = useLook();
  const captionRoom = bars.some(({ caption }) => caption) ? type.caption.lineHeight + space.xs : 0;
  const words = useChartWords();
  const top = max ?? Math.max(...bars.map(({ value }) => value ?? 0));

  function renderBar(bar) {
    const ink = bar.color ?? colors.brand;
    const isStrong = bar.key === strongKey;
    const fill = bar.value > 0 && {
      height: Math.max(STUMP, (bar.value / top) * height),
      backgroundColor: isStrong || strongKey === undefined ? ink : withAlpha(ink, 0.4),
    };
    const content = (
      <>
        <View style={[styles.shaft, { height: height + captionRoom }]}>
          {Boolean(bar.caption) && (
            <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.caption}>
              {bar.caption}
            </AppText>
          )}
          <View style={[styles.bar, fill]} />
        </View>
        <AppText variant={isStrong ? 'badge' : 'caption'} tone={isStrong ? 'text' : 'secondary'} numberOfLines={1}>
          {bar.label}
        </AppText>
      </>
    );
    return onPress ? (
      <Tappable key={bar.key} label={words.part(bar)} onPress={() => onPress(bar)} style={styles.slot}>
        {content}
      </Tappable>
    ) : (
      <View key={bar.key} style={styles.slot}>
        {content}
      </View>
    );
  }

  const asPicture = !onPress && { role: 'img', accessible: true, 'aria-label': words.whole(label, bars) };
  return (
    <View role="group" aria-label={label} {...asPicture} style={styles.chart}>
      {bars.map(renderBar)}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { flexDirection: 'row' },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.sm },
  shaft: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  caption: { flexShrink: 0 },
  bar: { width: '62%', maxWidth: 32, height: STUMP, borderRadius: 7, backgroundColor: colors.border },
}));
