import { View } from 'react-native';

import { makeStyles } from '../../../../hooks/index.js';
import { holdsMinute, lengthOf, wakingSpans } from '../../model/daySpans.js';

/** The whole waking day in one line, since the column shows only a few hours of it. */
export function DayBar({ blocks, wakingHours, nowMinute, labels }) {
  const styles = useStyles();
  const waking = wakingSpans(wakingHours);
  const whole = { start: waking[0].start, end: waking.at(-1).end };
  const share = (minutes) => `${(minutes / lengthOf(whole)) * 100}%`;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        {blocks.map(({ item, drawn }, index) => (
          <View
            key={index}
            style={[
              styles.piece,
              item.kind === 'task' && styles.task,
              { left: share(drawn.start - whole.start), width: share(lengthOf(drawn)) },
              { backgroundColor: labels.fillOf(item) },
            ]}
          />
        ))}
      </View>
      {holdsMinute(whole, nowMinute) && <View style={[styles.now, { left: share(nowMinute - whole.start) }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { marginHorizontal: space.md, marginTop: 2, paddingVertical: space.xs },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.tint },
  piece: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.full },
  task: { opacity: 0.45 },
  now: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    width: 6,
    marginLeft: -3,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.hues.rose,
  },
}));
