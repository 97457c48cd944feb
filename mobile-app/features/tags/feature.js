import Hash from 'lucide-react-native/icons/hash';

import { TagsScreen } from './screens/TagsScreen.jsx';

export default {
  screens: { Tags: () => TagsScreen },
  drawerItems: [{ order: 30, screen: 'Tags', icon: Hash, labelKey: 'tags.title' }],
};
