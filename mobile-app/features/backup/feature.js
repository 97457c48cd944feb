import { BackupSection } from './components/BackupSection.jsx';
import { BackupReminder, DamageAlert, VaultUpkeep } from './components/Caretakers.jsx';
import { ExportScreen } from './screens/ExportScreen.jsx';
import { ImportScreen } from './screens/ImportScreen.jsx';

export default {
  screens: { ExportBackup: () => ExportScreen, ImportBackup: () => ImportScreen },
  settings: [{ order: 20, getSection: () => BackupSection }],
  background: [BackupReminder, DamageAlert, VaultUpkeep],
};
