import { View } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';
import { Tappable } from './Tappable.jsx';

/** A card. `flush` drops its padding, for rows and pictures that reach its edges. */
export function Panel({ onPress, flush, style, ...props }) {
  const styles = useStyles();
  const panelStyle = [styles.panel, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Tappable wide onPress={onPress} style={panelStyle} {...props} />
  ) : (
    <View style={panelStyle} {...props} />
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  panel: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.sm,
  },
  padded: { padding: space.md, gap: space.sm },
  flush: { overflow: 'hidden' },
}));
