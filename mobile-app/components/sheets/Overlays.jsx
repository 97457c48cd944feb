import { PortalProvider } from '@gorhom/portal';

import { DialogsProvider } from '../../context/DialogsProvider.jsx';
import { SheetStackProvider, useIsAnySheetOpen } from '../../context/SheetStackProvider.jsx';
import { SnackbarProvider } from '../../context/SnackbarProvider.jsx';
import { Dormant } from '../basics/Dormant.jsx';
import { SnackbarHost } from '../feedback/SnackbarHost.jsx';
import { DialogHost } from './DialogHost.jsx';
import { SheetHost } from './SheetHost.jsx';

/** Gives its children sheets, dialogs and snackbars, which see every provider above this one. */
export function Overlays({ children }) {
  return (
    <SnackbarProvider>
      <DialogsProvider>
        <SheetStackProvider>
          <PortalProvider shouldAddRootHost={false}>
            <UnderSheets>{children}</UnderSheets>
            <DialogHost />
            <SheetHost />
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
