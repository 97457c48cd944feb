import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsOnScreen } from './PresenceProvider.jsx';

const PLAIN_MS = 3500;
const LINGERING_MS = 10_000;

const Current = createContext(null);
const Controls = createContext({ setFloors() {} });

export function SnackbarProvider({ children }) {
  const [snack, setSnack] = useState(null);
  const [floors, setFloors] = useState([]);

  const controls = useMemo(
    () => ({
      show(next) {
        setSnack((last) => next && { ...next, key: (last?.key ?? 0) + 1 });
        if (next) AccessibilityInfo.announceForAccessibility(next.message);
      },
      hideError: () => setSnack((last) => (last?.isError ? null : last)),
      setFloors,
    }),
    [],
  );

  useEffect(() => {
    if (!snack) return undefined;
    const timer = setTimeout(() => setSnack(null), snack.action || snack.isError ? LINGERING_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [snack]);

  const floor = Math.max(0, ...floors.map(({ height }) => height));
  return (
    <Controls value={controls}>
      <Current value={snack && { ...snack, floor }}>{children}</Current>
    </Controls>
  );
}

/** `show({ message, isError?, icon?, action?: { label, onPress } })`, or `show(null)` to hide it. */
export const useSnackbar = () => useContext(Controls).show;

/** Gives a function that takes down the current message if it is an error, and leaves any other. */
export const useHideError = () => useContext(Controls).hideError;

/** The message on show, if any, with the `floor` that it must keep above. */
export const useCurrentSnack = () => useContext(Current);

/** While the caller is on screen, messages leave this much of the screen's foot uncovered. */
export function useSnackFloor(height) {
  const { setFloors } = useContext(Controls);
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return undefined;
    const own = { height };
    setFloors((floors) => [...floors, own]);
    return () => setFloors((floors) => floors.filter((floor) => floor !== own));
  }, [height, isOnScreen, setFloors]);
}
