import { SyncSection } from './components/SyncSection.jsx';
import { SyncWorker } from './components/SyncWorker.jsx';
import { SyncScreen } from './screens/SyncScreen.jsx';

export default {
  screens: { Sync: () => SyncScreen },
  settings: [{ order: 30, getSection: () => SyncSection }],
  background: [SyncWorker],
};
