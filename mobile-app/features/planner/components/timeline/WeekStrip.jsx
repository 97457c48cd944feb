import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, DayCell, IconButton, PressesHeld } from '../../../../components/index.js';
import { motion } from '../../../../constants/motion.js';
import { makeStyles, useFormats, useFrame, useLatest, useLook } from '../../../../hooks/index.js';
import { addDays, weekdayOf } from '../../../../utils/dates/index.js';

const NARROWEST_WITH_ARROWS = 390;
const SWIPE = 24;

/** Seven days, with a dot for each colour in them. A swipe or an arrow goes to another week. */
export function WeekStrip({ week, days, value, labels, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasArrows = useFrame().width >= NARROWEST_WITH_ARROWS;
  const [isSwiping, setIsSwiping] = useState(false);
  const choose = useLatest(onChange);
  const step = (weeks) => onChange(addDays(value, weeks * 7));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE, SWIPE])
    .onStart(() => setIsSwiping(true))
    .onEnd(({ translationX, velocityX }, completed) => {
      setTimeout(() => setIsSwiping(false), motion.closeMs);
      if (completed) step(-Math.sign(translationX || velocityX));
    });

  const arrow = (icon, label, weeks) =>
    hasArrows && (
      <IconButton
        variant="plain"
        icon={icon}
        label={label}
        onPress={() => step(weeks)}
        style={weeks < 0 ? styles.back : styles.forward}
      />
    );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={[styles.strip, hasArrows && styles.toEdges]}>
        <PressesHeld value={isSwiping}>
          {arrow(ChevronLeft, t('common.previous.week'), -1)}
          {week.map((day, index) => (
            <StripDay
              key={index}
              day={day}
              items={days?.[index].items}
              selected={day === value}
              labels={labels}
              onChoose={choose}
            />
          ))}
          {arrow(ChevronRight, t('common.next.week'), 1)}
        </PressesHeld>
      </View>
    </GestureDetector>
  );
}

const StripDay = memo(function StripDay({ day, items = [], selected, labels, onChoose }) {
  const formats = useFormats();
  const { largeText } = useLook();
  return (
    <DayCell day={day} mark={labels.markOf(items)} selected={selected} onPress={() => onChoose(day)}>
      <AppText variant="caption" tone={selected ? 'accent' : 'faint'}>
        {formats.weekday(weekdayOf(day), largeText ? 'narrow' : 'short')}
      </AppText>
    </DayCell>
  );
});

const useStyles = makeStyles(({ space }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingTop: space.xs },
  toEdges: { paddingHorizontal: 0 },
  // Nine thumbs are a little wider than a phone, so the arrows share a sliver with the days beside them.
  back: { marginRight: -3 },
  forward: { marginLeft: -3 },
}));
