import { createContext, useContext } from 'react';

const Erase = createContext(null);

export function EraseProvider({ onErase, children }) {
  return <Erase value={onErase}>{children}</Erase>;
}

/** Gives the function that closes the app's screens, erases everything and returns to onboarding. */
export const useEraseEverything = () => useContext(Erase);
