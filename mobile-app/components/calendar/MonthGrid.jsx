import { View } from 'react-native';

import { useToday } from '../../context/ClockProvider.jsx';
import { useDevice } from '../../context/DeviceProvider.jsx';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { useFormats } from '../../hooks/useFormats.js';
import { inBatches } from '../../utils/collections.js';
import { addDays, eachDay, firstDayOf, lastDayOf, monthOf, startOfWeek, weekdayOf } from '../../utils/dates/index.js';
import { AppText } from '../basics/AppText.jsx';
import { Tappable } from '../basics/Tappable.jsx';

const SIX_WEEKS = 42;

/**
 * A month of days to pick from. `marks[day]` is `{ colors, label }`: dots under that day, and what
 * they mean in words. `steady` always leaves room for six weeks, so that paging moves nothing.
 */
export function MonthGrid({ month, value, onChange, marks = {}, min, max, steady, Cell = DayCell }) {
  const styles = useStyles();
  const formats = useFormats();
  const { firstWeekday } = useDevice().locale;
  const first = startOfWeek(firstDayOf(month), firstWeekday);
  const last = steady ? addDays(first, SIX_WEEKS - 1) : addDays(startOfWeek(lastDayOf(month), firstWeekday), 6);
  const weeks = inBatches(eachDay(first, last), 7);
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((day) => (
          <AppText key={day} variant="badge" tone="faint" centered style={styles.weekday}>
            {formats.weekday(weekdayOf(day), 'narrow')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            monthOf(day) === month ? (
              <Cell
                key={day}
                day={day}
                mark={marks[day]}
                selected={day === value}
                disabled={day < min || day > max}
                onPress={() => onChange(day)}
              />
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** One day of a month or of a week strip. */
export function DayCell({ day, mark, selected, children, ...props }) {
  const styles = useStyles();
  const formats = useFormats();
  const { largeText } = useLook();
  const isToday = day === useToday();
  const restingTone = isToday ? 'accent' : 'text';
  return (
    <Tappable
      label={[formats.day(day, 'longWithYear'), mark?.label].filter(Boolean).join(', ')}
      aria-pressed={selected}
      style={styles.cell}
      {...props}
    >
      {children}
      <View style={[styles.face, isToday && styles.today, selected && styles.selected]}>
        <AppText variant={largeText ? 'badge' : 'label'} tone={selected ? 'onPrimary' : restingTone} tabular>
          {Number(day.slice(8))}
        </AppText>
      </View>
      <View style={[styles.dots, !selected && !isToday && styles.underFigure]}>
        {mark?.colors.slice(0, 3).map((color, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, textScale }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.xs },
  cell: { flex: 1, minHeight: 46, alignItems: 'center', justifyContent: 'center', gap: 2 },
  face: {
    minWidth: 30 + 6 * textScale,
    minHeight: 30 + 6 * textScale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  today: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.tintStrong },
  selected: { backgroundColor: colors.primary, borderWidth: 0 },
  dots: { height: 5, flexDirection: 'row', gap: 2 },
  // With no disc to clear, they would lie as near to the week below.
  underFigure: { top: -7 },
  dot: { width: 5, height: 5, borderRadius: radius.full },
}));
