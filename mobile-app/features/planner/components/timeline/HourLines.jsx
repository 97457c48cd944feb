import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { range } from '../../../../utils/collections.js';
import { subtractSpans, wakingSpans, WHOLE_DAY } from '../../model/daySpans.js';
import { gutterWidth, minuteHeight, placement } from './columnMetrics.js';

const HOURS = range(23).map((index) => (index + 1) * 60);

/** The column's ruling, with the night shaded. */
export const HourLines = memo(function HourLines({ wakingHours, labels }) {
  const styles = useStyles();
  const theme = useLook();
  return (
    <View aria-hidden style={styles.sheet}>
      {subtractSpans([WHOLE_DAY], wakingSpans(wakingHours)).map((night) => (
        <View key={night.start} style={[placement(theme, night), styles.night]} />
      ))}
      {HOURS.map((minute) => (
        <View key={minute} style={[styles.hour, { top: minute * minuteHeight(theme) }]}>
          <AppText variant="caption" tone="faint" tabular numberOfLines={1} style={styles.label}>
            {labels.hour(minute)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles((theme) => {
  const { colors, scheme, space, type } = theme;
  return {
    sheet: { position: 'absolute', inset: 0 },
    night: { backgroundColor: scheme === 'dark' ? withAlpha(colors.background, 0.6) : withAlpha(colors.brand, 0.05) },
    hour: {
      position: 'absolute',
      left: 0,
      right: 0,
      marginTop: -type.caption.lineHeight / 2,
      flexDirection: 'row',
      alignItems: 'center',
    },
    label: { width: gutterWidth(theme), paddingRight: space.sm, textAlign: 'right' },
    line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border, opacity: 0.7 },
  };
});
