import LayoutTemplate from 'lucide-react-native/icons/layout-template';

import { TemplateEditorScreen } from './screens/TemplateEditorScreen.jsx';
import { TemplatesScreen } from './screens/TemplatesScreen.jsx';

export default {
  screens: { Templates: () => TemplatesScreen, TemplateEditor: () => TemplateEditorScreen },
  drawerItems: [{ order: 20, screen: 'Templates', icon: LayoutTemplate, labelKey: 'templates.title' }],
};
