import { View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Tappable } from '../basics/Tappable.jsx';

/** Short `options` in rows of `columns`, such as hours or months. `label` is only spoken. */
export function ChoiceGrid({ label, options, columns, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
        >
          <View style={[styles.face, option.value === value && styles.chosen]}>
            <AppText variant="label" tone={option.value === value ? 'onPrimary' : 'text'} tabular numberOfLines={1}>
              {option.label}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { padding: 2 },
  face: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  chosen: { backgroundColor: colors.primary },
}));
