import Settings from 'lucide-react-native/icons/settings';

import { AboutSection } from './components/AboutSection.jsx';
import { AppearanceSection } from './components/AppearanceSection.jsx';
import { EraseSection } from './components/EraseSection.jsx';
import { VaultUpkeep } from './components/VaultUpkeep.jsx';
import { LicencesScreen } from './screens/LicencesScreen.jsx';
import { CreditsScreen, WhatLeavesScreen } from './screens/ReadingScreens.jsx';
import { SettingsScreen } from './screens/SettingsScreen.jsx';
import { StorageScreen } from './screens/StorageScreen.jsx';

export default {
  screens: {
    Settings: () => SettingsScreen,
    Storage: () => StorageScreen,
    WhatLeaves: () => WhatLeavesScreen,
    Credits: () => CreditsScreen,
    Licences: () => LicencesScreen,
  },
  drawerItems: [{ order: 90, screen: 'Settings', icon: Settings, labelKey: 'settings.title', atFoot: true }],
  settings: [
    { order: 5, getSection: () => AppearanceSection },
    { order: 90, getSection: () => AboutSection },
    { order: 99, getSection: () => EraseSection },
  ],
  background: [VaultUpkeep],
};
