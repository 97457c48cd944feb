import { View } from 'react-native';

import { AppText } from '../../../components/index.js';
import { withAlpha } from '../../../constants/theme.js';
import { makeStyles } from '../../../hooks/index.js';

/** A date or a count that can be read on any photo. Its `style` says in which corner. */
export function PhotoBadge({ text, style }) {
  return (
    <View style={[useStyles().badge, style]}>
      <AppText variant="badge" tone="onPrimary" tabular centered>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    position: 'absolute',
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: withAlpha(colors.stage, 0.72),
  },
}));
