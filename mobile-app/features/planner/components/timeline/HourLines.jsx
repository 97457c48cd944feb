import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { range } from '../../../../utils/collections.js';
import { wakingSpans } from '../../model/daySpans.js';
import { gutterWidth, placement } from './columnMetrics.js';

const HOURS = range(23).map((index) => (index + 1) * 60);

/** The column's ruling, with waking hours lit. An hour gives way to the time now, which would half cover it. */
export const HourLines = memo(function HourLines({ wakingHours, nowMinute, ruler, labels }) {
  const styles = useStyles();
  const { type } = useLook();
  const isClear = (minute) => Math.abs(ruler.offsetOf(minute) - ruler.offsetOf(nowMinute)) > type.caption.lineHeight;
  return (
    <View aria-hidden style={styles.sheet}>
      {wakingSpans(wakingHours).map((span) => (
        <View key={span.start} style={[placement(ruler, span), styles.awake]} />
      ))}
      {HOURS.map((minute) => (
        <View key={minute} style={[styles.hour, { top: ruler.offsetOf(minute) }]}>
          <HourLine isNamed={isClear(minute)} minute={minute} labels={labels} />
        </View>
      ))}
    </View>
  );
});

const HourLine = memo(function HourLine({ minute, isNamed, labels }) {
  const styles = useStyles();
  return (
    <>
      <AppText variant="caption" tone="faint" tabular numberOfLines={1} style={styles.label}>
        {isNamed ? labels.hour(minute) : null}
      </AppText>
      <View style={styles.line} />
    </>
  );
});

const useStyles = makeStyles((theme) => {
  const { colors, space, type } = theme;
  return {
    sheet: { position: 'absolute', inset: 0 },
    awake: { backgroundColor: colors.surface },
    hour: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: type.caption.lineHeight,
      marginTop: -type.caption.lineHeight / 2,
      flexDirection: 'row',
      alignItems: 'center',
    },
    label: { width: gutterWidth(theme), paddingRight: space.sm, textAlign: 'right' },
    line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border, opacity: 0.7 },
  };
});
