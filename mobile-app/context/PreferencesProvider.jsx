import { createContext, useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';

import { useDevice } from './DeviceProvider.jsx';

const Preferences = createContext(null);

export function PreferencesProvider({ children }) {
  const { preferences } = useDevice();
  const [values, setValues] = useState(null);
  const latest = useRef(null);

  useEffect(() => {
    preferences
      .load()
      .catch(() => ({}))
      .then((loaded) => setValues((latest.current = loaded)));
  }, [preferences]);

  const change = useCallback(
    (key, value) => {
      setValues((latest.current = { ...latest.current, [key]: value }));
      return preferences.save(latest.current);
    },
    [preferences],
  );

  const context = useMemo(() => ({ values, change }), [values, change]);
  return values && <Preferences value={context}>{children}</Preferences>;
}

/** A setting that is needed before the vault opens. It is stored in the clear, and may be lost. */
export function usePreference(key, fallback) {
  const { values, change } = useContext(Preferences);
  return [values[key] ?? fallback, useCallback((value) => change(key, value), [change, key])];
}
