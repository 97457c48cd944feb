import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Glyph } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats, useLook } from '../../../../hooks/index.js';
import { labelMinuteIn, minuteTappedIn } from '../../model/dayLayout.js';
import { holdsMinute, lengthOf, SHORTEST_DRAWN_MIN } from '../../model/daySpans.js';
import { minuteHeight, placement } from './columnMetrics.js';

/** A free stretch, labelled with its length. A tap gives `onAdd` the minute that it meant. */
export const FreeGap = memo(function FreeGap({ gap, nowMinute, labels, onAdd }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const theme = useLook();
  const formats = useFormats();
  const touchedMinute = useRef(null);
  const { span, drawn } = gap;
  const isPast = span.end <= nowMinute;
  const usable = holdsMinute(span, nowMinute) ? { ...span, start: nowMinute } : span;
  const words = t('timeline.free', { duration: formats.duration(lengthOf(usable)) });
  const labelTop = (labelMinuteIn(drawn, nowMinute) - drawn.start) * minuteHeight(theme);

  // A key or a screen reader presses without touching anywhere.
  function noteTouch({ nativeEvent: { locationY } }) {
    touchedMinute.current = locationY === undefined ? null : drawn.start + locationY / minuteHeight(theme);
  }

  function add() {
    onAdd(minuteTappedIn(span, touchedMinute.current, nowMinute));
    touchedMinute.current = null;
  }

  return (
    <Pressable
      role="button"
      aria-label={`${words}, ${labels.span(usable)}`}
      accessibilityHint={t('timeline.gapHint')}
      onPressIn={noteTouch}
      onPress={add}
      style={({ pressed }) => [placement(theme, drawn), styles.gap, pressed && styles.pressed]}
    >
      <View style={[styles.line, { top: labelTop }]}>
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

const useStyles = makeStyles((theme) => {
  const { colors, radius, space } = theme;
  return {
    gap: { borderRadius: radius.sm },
    pressed: { backgroundColor: withAlpha(colors.brand, 0.08) },
    line: {
      height: SHORTEST_DRAWN_MIN * minuteHeight(theme),
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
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
  };
});
