import { View } from 'react-native';

import { AppText, Glyph, Tappable } from '../../../components/index.js';
import { makeStyles, useLook } from '../../../hooks/index.js';

/** The card at the foot of a screen that holds its tools. */
export function Tray({ children }) {
  return <View style={useStyles().tray}>{children}</View>;
}

/** A few actions of `{ label, icon, onPress, danger?, disabled? }`. Like the tab bar, it drops its words at large text. */
export function ActionBar({ actions }) {
  const styles = useStyles();
  const { largeText } = useLook();
  return (
    <View style={[styles.tray, styles.bar]}>
      {actions.map(({ icon, danger, ...action }) => (
        <Tappable key={action.label} {...action} style={styles.action}>
          <Glyph icon={icon} size={largeText ? 26 : 20} tone={danger ? 'danger' : 'accent'} />
          {!largeText && (
            <AppText variant="tab" tone={danger ? 'danger' : 'secondary'} numberOfLines={1}>
              {action.label}
            </AppText>
          )}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow, sizes, space }) => ({
  tray: {
    minHeight: sizes.tabBar,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: sizes.tabBar / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.md,
  },
  bar: { flexDirection: 'row', gap: 0 },
  action: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
