import { DayOneImportScreen } from './screens/DayOneImportScreen.jsx';
import { JournalExportScreen } from './screens/JournalExportScreen.jsx';

export default { screens: { DayOneImport: () => DayOneImportScreen, JournalExport: () => JournalExportScreen } };
