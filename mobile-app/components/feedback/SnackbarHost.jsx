import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../context/LookProvider.jsx';
import { useIsAnySheetOpen } from '../../context/SheetStackProvider.jsx';
import { useCurrentSnack, useSnackbar } from '../../context/SnackbarProvider.jsx';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Rise } from '../basics/Rise.jsx';
import { useTabBarMetrics } from '../navigation/useTabBarMetrics.js';

function glyphOf({ icon, isError }) {
  if (icon) return { icon, tone: 'accent' };
  return isError ? { icon: CircleAlert, tone: 'danger' } : { icon: CircleCheck, tone: 'success' };
}

/** Shows the current message clear of the tab bar, the "+" and the keyboard, or over a sheet's scrim. */
export function SnackbarHost() {
  const styles = useStyles();
  const snack = useCurrentSnack();
  const show = useSnackbar();
  const { top } = useSafeAreaInsets();
  const { clearance } = useTabBarMetrics();
  const place = useIsAnySheetOpen() ? { marginTop: top, marginBottom: 'auto' } : { marginBottom: clearance };

  function act() {
    show(null);
    snack.action.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" role="status" style={styles.host}>
      {snack && (
        <Rise key={snack.key} style={[styles.passThrough, place]}>
          <View style={styles.snack}>
            <View style={styles.words}>
              <Glyph {...glyphOf(snack)} />
              <AppText variant="small" numberOfLines={snack.isError ? undefined : 3}>
                {snack.message}
              </AppText>
            </View>
            {snack.action && <ActionButton variant="plain" compact label={snack.action.label} onPress={act} />}
          </View>
        </Rise>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  snack: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    marginTop: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    backgroundColor: colors.surface,
    ...shadow.lg,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.md },
}));
