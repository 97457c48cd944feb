import TabIcon from 'lucide-react-native/icons/calendar-check';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';

import { WakingHoursSection } from './components/WakingHoursSection.jsx';
import { ItemEditorScreen } from './screens/ItemEditorScreen.jsx';
import { PlannerMapScreen } from './screens/PlannerMapScreen.jsx';
import { PlannerScreen } from './screens/PlannerScreen.jsx';
import { ProjectScreen } from './screens/ProjectScreen.jsx';
import { ProjectsScreen } from './screens/ProjectsScreen.jsx';
import { findTaggedItems, searchItems } from './services/hits.js';

export default {
  tab: { order: 10, name: 'Planner', icon: TabIcon, labelKey: 'common.tabs.planner', getScreen: () => PlannerScreen },
  screens: {
    ItemEditor: () => ItemEditorScreen,
    PlannerMap: () => PlannerMapScreen,
    Project: () => ProjectScreen,
    Projects: () => ProjectsScreen,
  },
  drawerItems: [{ order: 10, screen: 'Projects', icon: FolderKanban, labelKey: 'projects.title' }],
  settings: [{ order: 40, getSection: () => WakingHoursSection }],
  search: [
    { order: 10, labelKey: 'common.tabs.planner', icon: TabIcon, find: searchItems, findTagged: findTaggedItems },
  ],
};
