import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { gutterWidth } from './columnMetrics.js';

/** A time in the gutter: now, with its line across the day, or where a drag has got to. */
export function TimeMarker({ minute, isNow, ruler, labels }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const theme = useLook();
  const ink = { backgroundColor: isNow ? theme.colors.hues.rose : theme.colors.accent };
  return (
    <View
      accessible
      role="img"
      aria-label={isNow ? t('timeline.now', { time: labels.minute(minute) }) : labels.minute(minute)}
      style={[styles.marker, { top: ruler.offsetOf(minute) }]}
    >
      <View style={[styles.pill, ink]}>
        <AppText variant="badge" tabular centered numberOfLines={1} style={styles.time}>
          {labels.figures(minute)}
        </AppText>
      </View>
      {isNow && <View style={[styles.line, ink]} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => {
  const { colors, radius, space, type } = theme;
  const height = type.badge.lineHeight + space.xs;
  return {
    marker: {
      position: 'absolute',
      left: space.sm,
      right: 0,
      marginTop: -height / 2,
      flexDirection: 'row',
      alignItems: 'center',
      pointerEvents: 'none',
    },
    pill: { width: gutterWidth(theme) - 12, height, justifyContent: 'center', borderRadius: radius.full },
    time: { color: colors.surface },
    line: { flex: 1, height: 1.5 },
  };
});
