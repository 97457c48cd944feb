import Hash from 'lucide-react-native/icons/hash';

import { TagScreen } from './screens/TagScreen.jsx';
import { TagsScreen } from './screens/TagsScreen.jsx';

export default {
  screens: { Tag: () => TagScreen, Tags: () => TagsScreen },
  drawerItems: [{ order: 30, screen: 'Tags', icon: Hash, labelKey: 'tags.title' }],
};
