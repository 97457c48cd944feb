import FileText from 'lucide-react-native/icons/file-text';

import { Engines } from './components/Engines.jsx';
import { TextReader } from './components/TextReader.jsx';
import { PdfPagesScreen } from './screens/PdfPagesScreen.jsx';
import { PdfScanScreen } from './screens/PdfScanScreen.jsx';
import { PdfsScreen } from './screens/PdfsScreen.jsx';
import { PdfViewerScreen } from './screens/PdfViewerScreen.jsx';
import { eraseBelongings } from './services/documents.js';
import { findForDrawer } from './services/searching.js';

const named = { icon: FileText, labelKey: 'common.tabs.pdfs' };

export default {
  tab: {
    ...named,
    order: 50,
    name: 'Pdfs',
    getScreen: () => PdfsScreen,
    create: { labelKey: 'pdfs.scan.title', screen: 'PdfScan' },
  },
  screens: { PdfViewer: () => PdfViewerScreen, PdfPages: () => PdfPagesScreen, PdfScan: () => PdfScanScreen },
  background: [Engines, TextReader],
  search: [{ ...named, order: 50, find: findForDrawer }],
  trash: [{ ...named, type: 'pdf', onErase: eraseBelongings }],
};
