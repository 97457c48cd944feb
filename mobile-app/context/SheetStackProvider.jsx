import { createContext, useContext, useEffect, useState } from 'react';

const OpenSheets = createContext([]);
const SetOpenSheets = createContext(null);

/** Knows which sheets are open, so that all beneath the top one can leave the focus order. */
export function SheetStackProvider({ children }) {
  const [openSheets, setOpenSheets] = useState([]);
  return (
    <SetOpenSheets value={setOpenSheets}>
      <OpenSheets value={openSheets}>{children}</OpenSheets>
    </SetOpenSheets>
  );
}

export const useIsAnySheetOpen = () => useContext(OpenSheets).length > 0;

export const useIsSheetCovered = (id) => useContext(OpenSheets).slice(0, -1).includes(id);

export function useJoinSheetStack(id, open) {
  const setOpenSheets = useContext(SetOpenSheets);
  useEffect(() => {
    if (!open) return undefined;
    setOpenSheets((ids) => [...ids, id]);
    return () => setOpenSheets((ids) => ids.filter((other) => other !== id));
  }, [id, open, setOpenSheets]);
}
