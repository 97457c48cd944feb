import Trash from 'lucide-react-native/icons/trash';

import { TrashSweeper } from './components/TrashSweeper.jsx';
import { TrashScreen } from './screens/TrashScreen.jsx';

export default {
  screens: { Trash: () => TrashScreen },
  drawerItems: [{ order: 40, screen: 'Trash', icon: Trash, labelKey: 'trash.title' }],
  background: [TrashSweeper],
};
