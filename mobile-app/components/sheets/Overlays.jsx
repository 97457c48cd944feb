import { PortalHost, PortalProvider } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';

import { DialogsProvider } from '../../context/DialogsProvider.jsx';
import { SheetStackProvider, useIsAnySheetOpen } from '../../context/SheetStackProvider.jsx';
import { SnackbarProvider } from '../../context/SnackbarProvider.jsx';
import { Dormant } from '../basics/Dormant.jsx';
import { SnackbarHost } from '../feedback/SnackbarHost.jsx';
import { AboveKeyboard } from '../keyboard/AboveKeyboard.jsx';
import { DialogHost } from './DialogHost.jsx';

/** Gives its children sheets, dialogs and snackbars, which see every provider above this one. */
export function Overlays({ children }) {
  return (
    <SnackbarProvider>
      <DialogsProvider>
        <SheetStackProvider>
          <PortalProvider shouldAddRootHost={false}>
            <UnderSheets>{children}</UnderSheets>
            <DialogHost />
            <AboveKeyboard style={[StyleSheet.absoluteFill, styles.room]}>
              <View style={styles.room}>
                <PortalHost name="root" />
              </View>
            </AboveKeyboard>
            <SnackbarHost />
          </PortalProvider>
        </SheetStackProvider>
      </DialogsProvider>
    </SnackbarProvider>
  );
}

function UnderSheets({ children }) {
  return <Dormant asleep={useIsAnySheetOpen()}>{children}</Dormant>;
}

const styles = StyleSheet.create({ room: { flex: 1, pointerEvents: 'box-none' } });
