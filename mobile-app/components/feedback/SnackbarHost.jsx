import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme.js';
import { DarkLook } from '../../context/LookProvider.jsx';
import { useIsAnySheetOpen } from '../../context/SheetStackProvider.jsx';
import { useCurrentSnack, useSnackbar } from '../../context/SnackbarProvider.jsx';
import { Rise } from '../basics/Rise.jsx';
import { AboveKeyboard } from '../keyboard/AboveKeyboard.jsx';
import { useHomeBarRoom } from '../keyboard/useKeyboardCover.js';
import { Snack } from './Snack.jsx';

/** Shows the current message above the screen's bars and the keyboard, or over a sheet's scrim. */
export function SnackbarHost() {
  const snack = useCurrentSnack();
  const show = useSnackbar();
  const { top } = useSafeAreaInsets();
  const homeBar = useHomeBarRoom();
  const place = useIsAnySheetOpen()
    ? { marginTop: top + space.sm, marginBottom: 'auto' }
    : { marginBottom: homeBar + (snack?.floor || space.sm) + space.sm };
  return (
    <AboveKeyboard role="status" style={styles.host}>
      {snack && (
        <Rise key={snack.key} style={[styles.line, place]}>
          <DarkLook>
            <Snack snack={snack} onDismiss={() => show(null)} />
          </DarkLook>
        </Rise>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  line: { marginHorizontal: space.md, pointerEvents: 'box-none' },
});
