import { createContext, useContext } from 'react';

const Presence = createContext(true);

export function PresenceProvider({ onScreen, children }) {
  const parentOnScreen = useContext(Presence);
  return <Presence value={parentOnScreen && onScreen}>{children}</Presence>;
}

/** False in a tab that is not the current one, and in a screen that another covers. */
export const useIsOnScreen = () => useContext(Presence);
