import TabIcon from 'lucide-react-native/icons/wallet';

import { SpendingScreen } from './screens/SpendingScreen.jsx';

export default {
  tab: {
    order: 40,
    name: 'Spending',
    icon: TabIcon,
    labelKey: 'common.tabs.spending',
    getScreen: () => SpendingScreen,
  },
};
