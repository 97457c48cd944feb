import TabIcon from 'lucide-react-native/icons/file-text';

import { PdfsScreen } from './screens/PdfsScreen.jsx';

export default {
  tab: { order: 50, name: 'Pdfs', icon: TabIcon, labelKey: 'common.tabs.pdfs', getScreen: () => PdfsScreen },
};
