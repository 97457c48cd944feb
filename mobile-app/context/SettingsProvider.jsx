import { createContext, useCallback, useContext } from 'react';

import { useAction } from '../hooks/useAction.js';
import { useVaultQuery } from '../hooks/useVaultQuery.js';
import { settingValue, writeSetting } from '../services/settings/index.js';
import { useVault } from './VaultProvider.jsx';

const Settings = createContext(null);

async function loadSettings(vault) {
  const [setting, deviceSetting] = await Promise.all([vault.list('setting'), vault.list('deviceSetting')]);
  return { setting, deviceSetting };
}

export function SettingsProvider({ children }) {
  // Without sharing, a setting's value keeps its identity until that very setting changes.
  const { data } = useVaultQuery(['settings'], loadSettings, { throwOnError: true, structuralSharing: false });
  return data ? <Settings value={data}>{children}</Settings> : null;
}

/** `[value, change]` for a setting made with `defineSetting`. A failed change tells the user. */
export function useSetting(setting) {
  const vault = useVault();
  const act = useAction();
  const change = useCallback((value) => act(() => writeSetting(vault, setting, value)), [act, vault, setting]);
  return [settingValue(useContext(Settings)[setting.type], setting), change];
}
