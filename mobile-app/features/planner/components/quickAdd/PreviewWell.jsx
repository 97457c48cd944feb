import { View } from 'react-native';

import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles } from '../../../../hooks/index.js';

/** It has room for a title and two lines of chips from the start, so the field stays put while they appear. */
export function PreviewWell({ label, children }) {
  return (
    <View role="group" aria-label={label} style={useStyles().well}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, sizes, space }) => ({
  well: {
    minHeight: 3 * sizes.touch + space.md,
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: withAlpha(colors.brand, scheme === 'dark' ? 0.12 : 0.07),
  },
}));
