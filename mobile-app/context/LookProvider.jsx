import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';

import { buildTheme } from '../constants/theme.js';
import { useDevice } from './DeviceProvider.jsx';
import { usePreference } from './PreferencesProvider.jsx';

const Look = createContext(null);

/** @returns {['system' | 'light' | 'dark', Function]} */
export const useSchemeChoice = () => usePreference('scheme', 'system');

export function LookProvider({ children }) {
  const { textScale } = useDevice();
  const scale = useSyncExternalStore(textScale.subscribe, textScale.current);
  const [choice] = useSchemeChoice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  // So that the keyboard, pickers and share sheet follow. A browser has no such call.
  useEffect(() => Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice), [choice]);
  const theme = useMemo(() => buildTheme(scheme, scale), [scheme, scale]);
  return <Look value={theme}>{children}</Look>;
}

/** Draws its children in the dark colours, whatever the theme. */
export function DarkLook({ children }) {
  const { textScale } = useLook();
  const theme = useMemo(() => buildTheme('dark', textScale), [textScale]);
  return <Look value={theme}>{children}</Look>;
}

/** The theme in force: colours, spacing, and type at the person's text size. */
export const useLook = () => useContext(Look);

/** Makes a hook for a style sheet, which is built once for each theme. */
export function makeStyles(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useLook();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
