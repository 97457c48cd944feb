import { View } from 'react-native';

import { withAlpha } from '../../../constants/theme.js';
import { makeStyles } from '../../../hooks/index.js';

const A4 = { width: 210, height: 297 };

/** A sheet of paper of some `size`, as large as fits in a well of proportions `wellRatio`. */
export function Paper({ size: { width, height } = A4, wellRatio = 1, style, children }) {
  const styles = useStyles();
  const share = width / height / wellRatio;
  const extent = { width: `${100 * Math.min(share, 1)}%`, height: `${100 / Math.max(share, 1)}%` };
  return (
    <View style={[styles.well, { aspectRatio: wellRatio }, style]}>
      <View style={[styles.paper, extent]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  well: { alignItems: 'center', justifyContent: 'center' },
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.paper,
    boxShadow: `0px 0px 1px ${withAlpha(colors.onPaper, 0.3)}, 0px 3px 8px ${withAlpha(colors.onPaper, 0.14)}`,
  },
}));
