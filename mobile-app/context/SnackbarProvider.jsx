import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsOnScreen } from './PresenceProvider.jsx';

const PLAIN_MS = 3500;
const LINGERING_MS = 10_000;

const Current = createContext(null);
const Show = createContext(null);
const SetFloors = createContext(() => {});

export function SnackbarProvider({ children }) {
  const [snack, setSnack] = useState(null);
  const [floors, setFloors] = useState([]);

  const show = useCallback((next) => {
    setSnack((last) => next && { ...next, key: (last?.key ?? 0) + 1 });
    if (next) AccessibilityInfo.announceForAccessibility(next.message);
  }, []);

  useEffect(() => {
    if (!snack) return undefined;
    const timer = setTimeout(() => setSnack(null), snack.action || snack.isError ? LINGERING_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [snack]);

  const floor = Math.max(0, ...floors.map(({ height }) => height));
  return (
    <Show value={show}>
      <SetFloors value={setFloors}>
        <Current value={snack && { ...snack, floor }}>{children}</Current>
      </SetFloors>
    </Show>
  );
}

/** `show({ message, isError?, icon?, action?: { label, onPress } })`, or `show(null)` to hide it. */
export const useSnackbar = () => useContext(Show);

/** The message on show, if any, with the `floor` that it must keep above. */
export const useCurrentSnack = () => useContext(Current);

/** While the caller is on screen, messages leave this much of the screen's foot uncovered. */
export function useSnackFloor(height) {
  const setFloors = useContext(SetFloors);
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return undefined;
    const own = { height };
    setFloors((floors) => [...floors, own]);
    return () => setFloors((floors) => floors.filter((floor) => floor !== own));
  }, [height, isOnScreen, setFloors]);
}
