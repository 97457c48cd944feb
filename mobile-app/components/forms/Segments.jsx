import { View } from 'react-native';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Tappable } from '../basics/Tappable.jsx';

/** Two to four `options` side by side, each `{ value, label, icon? }`. `label` is only spoken. */
export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { largeText } = useLook();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'accent' : 'secondary';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isChosen && <View style={styles.chosen} />}
            <View style={styles.words}>
              {option.icon && !largeText && <Glyph icon={option.icon} size={16} tone={tone} />}
              <AppText variant="label" tone={tone} centered>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, shadow, sizes, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.tint,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  chosen: {
    position: 'absolute',
    inset: 3,
    borderRadius: radius.md - 3,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.tintStrong : colors.border,
    backgroundColor: scheme === 'dark' ? colors.tint : colors.surface,
    ...shadow.sm,
  },
}));
