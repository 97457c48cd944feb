import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Glyph } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats } from '../../../../hooks/index.js';
import { labelSpanIn, minuteTappedIn } from '../../model/dayLayout.js';
import { holdsMinute, lengthOf } from '../../model/daySpans.js';
import { placement } from './columnMetrics.js';

/** A free stretch, labelled with its length. A tap gives `onAdd` the minute that it meant. */
export const FreeGap = memo(function FreeGap({ gap, nowMinute, ruler, labels, onAdd }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const touchedMinute = useRef(null);
  const isPast = gap.end <= nowMinute;
  const usable = holdsMinute(gap, nowMinute) ? { ...gap, start: nowMinute } : gap;
  const words = t('timeline.free', { duration: formats.duration(lengthOf(usable)) });
  const place = placement(ruler, gap);
  const labelPlace = placement(ruler, labelSpanIn(gap, nowMinute));

  // A key or a screen reader presses without touching anywhere.
  function noteTouch({ nativeEvent: { locationY } }) {
    touchedMinute.current = locationY === undefined ? null : ruler.minuteAt(place.top + locationY);
  }

  function add() {
    onAdd(minuteTappedIn(gap, touchedMinute.current, nowMinute));
    touchedMinute.current = null;
  }

  return (
    <Pressable
      role="button"
      aria-label={`${words}, ${labels.span(usable)}`}
      accessibilityHint={t('timeline.gapHint')}
      onPressIn={noteTouch}
      onPress={add}
      style={({ pressed }) => [place, styles.gap, pressed && styles.pressed]}
    >
      <View style={[styles.line, { top: labelPlace.top - place.top, height: labelPlace.height }]}>
        <View style={[styles.label, !isPast && styles.ahead]}>
          {!isPast && <Glyph icon={Plus} size={14} tone="accent" />}
          <AppText variant={isPast ? 'caption' : 'badge'} tone={isPast ? 'faint' : 'accent'} numberOfLines={1}>
            {words}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  gap: { borderRadius: radius.sm },
  pressed: { backgroundColor: withAlpha(colors.brand, 0.08) },
  line: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  ahead: { backgroundColor: colors.tint },
}));
