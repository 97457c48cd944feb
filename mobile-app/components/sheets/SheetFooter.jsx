import { createContext, useContext, useLayoutEffect } from 'react';

export const SetSheetFooter = createContext(null);

/** Sets a sheet's `footer` from inside its content, for buttons that need the content's state. */
export function SheetFooter({ children }) {
  const setFooter = useContext(SetSheetFooter);
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);
  return null;
}
