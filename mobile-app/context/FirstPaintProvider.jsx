import { createContext, useContext, useDeferredValue } from 'react';

const HasPainted = createContext(true);

export function FirstPaintProvider({ children }) {
  return <HasPainted value={useDeferredValue(true, false)}>{children}</HasPainted>;
}

/** False for a page's very first paint, which the tap that opened it is waiting for. */
export const useHasPagePainted = () => useContext(HasPainted);
