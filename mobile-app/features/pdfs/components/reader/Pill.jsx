import { View } from 'react-native';

import { AppText, Tappable } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';

/** A few words that float over the pages, and stand out on any of them. Other props make it a button. */
export function Pill({ text, ...button }) {
  const styles = useStyles();
  const Frame = button.onPress ? Tappable : View;
  return (
    <Frame style={styles.target} {...button}>
      <View style={styles.pill}>
        <AppText variant="badge" tone="onPrimary" tabular>
          {text}
        </AppText>
      </View>
    </Frame>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  pill: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: radius.lg, backgroundColor: colors.onPaper },
}));
