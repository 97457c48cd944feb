import { View } from 'react-native';

import { AppText, IconDisc, Tappable } from '../../../components/index.js';
import { makeStyles, useLook } from '../../../hooks/index.js';

/** Icons over their names, each `{ key, label, icon, color, onPress }`. With a `chosenKey` they are radio buttons. */
export function TileGrid({ label, tiles, columns, chosenKey }) {
  const styles = useStyles();
  const { largeText } = useLook();
  const isChoice = chosenKey !== undefined;
  const width = `${Math.floor(1000 / (largeText ? 2 : columns)) / 10}%`;
  return (
    <View role={isChoice ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {tiles.map(({ key, icon, color, ...tile }) => (
        <Tappable
          key={key}
          {...(isChoice && { role: 'radio', 'aria-checked': key === chosenKey })}
          {...tile}
          style={[styles.tile, { width }, key === chosenKey && styles.chosen]}
        >
          <IconDisc icon={icon} color={color} size={42} />
          <AppText variant="badge" tone="secondary" centered numberOfLines={2} style={styles.name}>
            {tile.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { alignItems: 'center', gap: 6, paddingVertical: space.sm, borderRadius: radius.md },
  chosen: { backgroundColor: colors.tint, boxShadow: `inset 0px 0px 0px 1px ${colors.brand}` },
  name: { maxWidth: '100%' },
}));
