import TabIcon from 'lucide-react-native/icons/calendar-check';

import { PlannerScreen } from './screens/PlannerScreen.jsx';

export default {
  tab: { order: 10, name: 'Planner', icon: TabIcon, labelKey: 'common.tabs.planner', getScreen: () => PlannerScreen },
};
