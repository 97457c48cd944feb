import { SyncSection } from './components/SyncSection.jsx';
import { SyncWorker } from './components/SyncWorker.jsx';
import { ConflictsScreen } from './screens/ConflictsScreen.jsx';
import { SyncScreen } from './screens/SyncScreen.jsx';

export default {
  screens: { Sync: () => SyncScreen, Conflicts: () => ConflictsScreen },
  settings: [{ order: 30, getSection: () => SyncSection }],
  background: [SyncWorker],
};
