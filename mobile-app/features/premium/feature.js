import Gem from 'lucide-react-native/icons/gem';

import { PremiumSection } from './components/PremiumSection.jsx';
import { PurchaseWatcher } from './components/PurchaseWatcher.jsx';
import { PremiumScreen } from './screens/PremiumScreen.jsx';

export default {
  screens: { Premium: () => PremiumScreen },
  drawerItems: [{ order: 80, screen: 'Premium', icon: Gem, labelKey: 'premium.title', atFoot: true }],
  settings: [{ order: 1, getSection: () => PremiumSection }],
  background: [PurchaseWatcher],
};
