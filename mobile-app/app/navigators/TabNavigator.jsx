import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';

import { Dormant } from '../../components/index.js';
import { FloatingTabs } from '../../components/navigation/FloatingTabs.jsx';
import { useQuickAdd } from '../../features/planner/index.js';
import { useContributions } from '../../hooks/index.js';
import { ScreenBoundary } from './ScreenBoundary.jsx';

const Tabs = createBottomTabNavigator();

const screenLayout = ({ route, children }) => <TabPane name={route.name}>{children}</TabPane>;

export function TabNavigator() {
  const tabs = useContributions('tab');
  const openQuickAdd = useQuickAdd();
  const tabBar = ({ state, navigation }) => (
    <FloatingTabs
      tabs={tabs}
      current={state.routes[state.index].name}
      onSelect={(name) => navigation.navigate(name)}
      onPlus={() => openQuickAdd()}
    />
  );
  return (
    <Tabs.Navigator
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={tabBar}
    >
      {tabs.map(({ name, getScreen }) => (
        <Tabs.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Tabs.Navigator>
  );
}

function TabPane({ name, children }) {
  const isCurrent = useNavigationState((state) => state.routes[state.index].name === name);
  return (
    <Dormant hidden={!isCurrent}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Dormant>
  );
}
