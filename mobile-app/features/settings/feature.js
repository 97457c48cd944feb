import Settings from 'lucide-react-native/icons/settings';

import { AboutSection, EraseSection } from './components/AboutSection.jsx';
import { AppearanceSection } from './components/AppearanceSection.jsx';
import { CreditsScreen, WhatLeavesScreen } from './screens/ReadingScreens.jsx';
import { SettingsScreen } from './screens/SettingsScreen.jsx';

export default {
  screens: { Settings: () => SettingsScreen, WhatLeaves: () => WhatLeavesScreen, Credits: () => CreditsScreen },
  drawerItems: [{ order: 90, screen: 'Settings', icon: Settings, labelKey: 'settings.title' }],
  settings: [
    { order: 5, getSection: () => AppearanceSection },
    { order: 90, getSection: () => AboutSection },
    { order: 99, getSection: () => EraseSection },
  ],
};
