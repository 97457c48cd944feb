import { BackupReminder } from './components/BackupReminder.jsx';
import { BackupSection } from './components/BackupSection.jsx';
import { ExportScreen } from './screens/ExportScreen.jsx';
import { ImportScreen } from './screens/ImportScreen.jsx';

export default {
  screens: { ExportBackup: () => ExportScreen, ImportBackup: () => ImportScreen },
  settings: [{ order: 20, getSection: () => BackupSection }],
  background: [BackupReminder],
};
