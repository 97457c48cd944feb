import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, useDevice, useFormats } from '../../hooks/index.js';
import { range, sortBy, toggled } from '../../utils/collections.js';
import { weekdayOf } from '../../utils/dates/index.js';
import { AppText, Tappable } from '../index.js';

/** The days of a weekly rule. One always stays chosen. */
export function WeekdayChoice({ rule, firstDay, onChange }) {
  const chosen = rule.weekdays.length > 0 ? rule.weekdays.map(({ weekday }) => weekday) : [weekdayOf(firstDay)];

  function toggle(pressed) {
    const weekdays = sortBy(toggled(chosen, pressed), Number).map((weekday) => ({ weekday }));
    if (weekdays.length > 0) onChange({ weekdays });
  }

  return <WeekdayDiscs role="checkbox" chosen={chosen} onPress={toggle} />;
}

/** The week in the phone's order. Each disc has the `role` "checkbox" or "radio". */
export function WeekdayDiscs({ role, chosen, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { firstWeekday } = useDevice().locale;
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={t('repeats.weekday')} style={styles.week}>
      {range(7).map((index) => {
        const weekday = (firstWeekday + index) % 7;
        const isChosen = chosen.includes(weekday);
        return (
          <Tappable
            key={weekday}
            role={role}
            aria-checked={isChosen}
            label={formats.weekday(weekday)}
            onPress={() => onPress(weekday)}
            style={styles.target}
          >
            <View style={[styles.disc, isChosen && styles.chosen]}>
              <AppText variant="label" tone={isChosen ? 'onPrimary' : 'text'}>
                {formats.weekday(weekday, 'narrow')}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  // Wider than a sheet's content, so that seven thumb-sized targets fit the narrowest phone.
  week: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -18 },
  target: { flex: 1, maxWidth: 50, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  chosen: { backgroundColor: colors.primary },
}));
