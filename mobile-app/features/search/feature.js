import Search from 'lucide-react-native/icons/search';

import { SearchScreen } from './screens/SearchScreen.jsx';

export default {
  screens: { Search: () => SearchScreen },
  drawerItems: [{ order: 5, screen: 'Search', icon: Search, labelKey: 'common.search' }],
};
