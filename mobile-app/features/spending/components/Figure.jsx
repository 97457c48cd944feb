import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/index.js';
import { withAlpha } from '../../../constants/theme.js';
import { makeStyles, useLook } from '../../../hooks/index.js';

/** A `value` under its `label`. */
export function Figure({ label, value, note, tone, variant = 'title', centered }) {
  const quiet = tone === 'onPrimary' ? tone : 'secondary';
  return (
    <View accessible style={styles.figure}>
      <AppText variant="small" tone={quiet} centered={centered}>
        {label}
      </AppText>
      <AppText variant={variant} tone={tone} centered={centered} tabular>
        {value}
      </AppText>
      {Boolean(note) && (
        <AppText variant="small" tone={quiet} centered={centered}>
          {note}
        </AppText>
      )}
    </View>
  );
}

/** The big figure of a hero card. A long one steps down a size, so that it stays on one line. */
export const HeroFigure = ({ value, ...props }) => (
  <Figure tone="onPrimary" variant={value.length > 10 ? 'display' : 'figure'} value={value} {...props} />
);

/** Small `figures` side by side, on cards of their own, or on frosted tiles inside a hero card. */
export function FigureTiles({ figures, onHero }) {
  const tiles = useTileStyles();
  // The tiles stack before an amount would break across lines.
  const longest = Math.max(...figures.map(({ value }) => value.length));
  const flexBasis = Math.max(112, 24 + longest * 10.5) * useLook().textScale;
  return (
    <View style={tiles.line}>
      {figures.map((figure) => (
        <View key={figure.label} style={[tiles.tile, { flexBasis }, onHero ? tiles.frosted : tiles.card]}>
          <Figure variant="heading" tone={onHero ? 'onPrimary' : undefined} {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1, gap: 2 } });

const useTileStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
  frosted: { backgroundColor: withAlpha(colors.stage, 0.16) },
  card: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, ...shadow.sm },
}));
