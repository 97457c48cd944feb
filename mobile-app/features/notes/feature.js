import TabIcon from 'lucide-react-native/icons/sticky-note';

import { NotesScreen } from './screens/NotesScreen.jsx';

export default {
  tab: { order: 30, name: 'Notes', icon: TabIcon, labelKey: 'common.tabs.notes', getScreen: () => NotesScreen },
};
