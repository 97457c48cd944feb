import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useIsOnScreen } from './PresenceProvider.jsx';

const ShownSheets = createContext([]);
const SetOpenSheets = createContext(null);
const Detours = createContext(null);

/** Knows which sheets are open, so that all beneath the top one can leave the focus order. */
export function SheetStackProvider({ children }) {
  const [openSheets, setOpenSheets] = useState([]);
  const [detours, setDetours] = useState([]);
  const isAppShown = useIsOnScreen();
  const shownIds = useMemo(() => openSheets.filter(({ isWaiting }) => !isWaiting).map(({ id }) => id), [openSheets]);
  const detouring = useMemo(() => ({ detours, setDetours, isAppShown }), [detours, isAppShown]);
  return (
    <SetOpenSheets value={setOpenSheets}>
      <Detours value={detouring}>
        <ShownSheets value={shownIds}>{children}</ShownSheets>
      </Detours>
    </SetOpenSheets>
  );
}

export const useIsAnySheetOpen = () => useContext(ShownSheets).length > 0;

export const useIsSheetCovered = (id) => useContext(ShownSheets).slice(0, -1).includes(id);

/** The sheets that are open when a detour begins wait until it ends. `begin()` gives the way to end it. */
export function useDetours() {
  const { setDetours } = useContext(Detours);
  return {
    begin() {
      const detour = Symbol('detour');
      setDetours((all) => [...all, detour]);
      return () => setDetours((all) => all.filter((other) => other !== detour));
    },
    endAll: () => setDetours([]),
  };
}

/** For one opening of a sheet. It gives true while the sheet must wait unseen, for a detour or for its own screen. */
export function useJoinSheetStack(id, open) {
  const setOpenSheets = useContext(SetOpenSheets);
  const { detours, isAppShown } = useContext(Detours);
  const [earlierDetours] = useState(detours);
  const isScreenCovered = !useIsOnScreen() && isAppShown;
  const isWaiting = isScreenCovered || detours.some((detour) => !earlierDetours.includes(detour));

  useEffect(() => {
    if (!open) return undefined;
    setOpenSheets((sheets) => [...sheets, { id }]);
    return () => setOpenSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
  }, [id, open, setOpenSheets]);
  // It keeps its place in the stack while it waits.
  useEffect(
    () => setOpenSheets((sheets) => sheets.map((sheet) => (sheet.id === id ? { id, isWaiting } : sheet))),
    [id, isWaiting, setOpenSheets],
  );
  return isWaiting;
}
