import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { AppText, Glyph, Row, Tappable } from '../../../components/index.js';
import { makeStyles } from '../../../hooks/index.js';
import { Bitmap } from '../../photos/index.js';
import { Paper } from './Paper.jsx';

/** A page's picture, with any `children` laid over it, above its number and any `badge` icon. */
export function PageTile({ uri, size, number, badge, isSelected, children, ...props }) {
  const styles = useStyles();
  return (
    <Tappable wide style={[styles.tile, isSelected && styles.selected]} {...props}>
      <Paper size={size} wellRatio={0.78}>
        <Bitmap uri={uri} />
        {children}
      </Paper>
      <Row gap="xs" style={styles.caption}>
        <AppText variant="badge" tone={isSelected ? 'accent' : 'secondary'} tabular>
          {number}
        </AppText>
        {badge && <Glyph icon={badge} size={12} tone="accent" />}
      </Row>
      {isSelected && (
        <View style={styles.tick}>
          <Glyph icon={Check} size={14} tone="onPrimary" />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: { gap: 6, padding: space.sm, borderRadius: radius.md, borderWidth: 1.5, borderColor: 'transparent' },
  selected: { borderColor: colors.brand, backgroundColor: colors.tint },
  caption: { justifyContent: 'center' },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.paper,
    backgroundColor: colors.primary,
  },
}));
