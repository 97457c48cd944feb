import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const PLAIN_MS = 3500;
const LINGERING_MS = 10_000;

const Current = createContext(null);
const Show = createContext(null);

export function SnackbarProvider({ children }) {
  const [current, setCurrent] = useState(null);

  const show = useCallback((snack) => {
    setCurrent((last) => snack && { ...snack, key: (last?.key ?? 0) + 1 });
    if (snack) AccessibilityInfo.announceForAccessibility(snack.message);
  }, []);

  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(() => setCurrent(null), current.action || current.isError ? LINGERING_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <Show value={show}>
      <Current value={current}>{children}</Current>
    </Show>
  );
}

/** `show({ message, isError?, icon?, action?: { label, onPress } })`, or `show(null)` to hide it. */
export const useSnackbar = () => useContext(Show);

export const useCurrentSnack = () => useContext(Current);
