import TabIcon from 'lucide-react-native/icons/book-open';

import { JournalScreen } from './screens/JournalScreen.jsx';

export default {
  tab: { order: 20, name: 'Journal', icon: TabIcon, labelKey: 'common.tabs.journal', getScreen: () => JournalScreen },
};
