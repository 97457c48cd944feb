import { View } from 'react-native';

import { AppText, Glyph, Tappable } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats, useLook, useToday } from '../../../../hooks/index.js';
import { dayParts } from '../../../../utils/dates/index.js';

/** A day of the bills calendar, with the icon of what is due on it. */
export function BillDay({ day, mark, selected, onPress }) {
  const styles = useStyles();
  const formats = useFormats();
  const { largeText } = useLook();
  const isToday = day === useToday();
  const wash = mark && !mark.isSettled && { backgroundColor: withAlpha(mark.color, 0.12) };
  const restingTone = isToday && !wash ? 'accent' : 'text';
  return (
    <Tappable
      label={[formats.day(day, 'longWithYear'), mark?.label].filter(Boolean).join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.face, wash, isToday && styles.today, selected && styles.selected]}>
        <AppText variant={largeText ? 'badge' : 'label'} tone={selected ? 'onPrimary' : restingTone} tabular>
          {dayParts(day).dayOfMonth}
        </AppText>
        <View style={styles.icon}>
          {mark && <Glyph icon={mark.icon} size={16} tone="onPrimary" color={selected ? undefined : mark.color} />}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { flex: 1 },
  face: { alignItems: 'center', gap: 2, margin: 1.5, paddingVertical: 4, borderRadius: 12 },
  today: { boxShadow: `inset 0px 0px 0px 1.5px ${colors.brand}` },
  selected: { backgroundColor: colors.primary },
  icon: { height: 16 },
}));
