import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';

import { Dormant } from '../../components/index.js';
import { FloatingTabs } from '../../components/navigation/FloatingTabs.jsx';
import { useTabBarMetrics } from '../../components/navigation/useTabBarMetrics.js';
import { useSnackFloor } from '../../context/SnackbarProvider.jsx';
import { useQuickAdd } from '../../features/planner/index.js';
import { useContributions } from '../../hooks/index.js';
import { ScreenBoundary } from './ScreenBoundary.jsx';

const Tabs = createBottomTabNavigator();

// Not useNavigationState, which answers a render late, and would keep a new tab from loading until then.
const CurrentTab = createContext(null);

const nameOfCurrent = (state) => state.routes[state.index].name;

const layout = ({ state, children }) => <CurrentTab value={nameOfCurrent(state)}>{children}</CurrentTab>;

const screenLayout = ({ route, children }) => <TabPane name={route.name}>{children}</TabPane>;

const tabBar = ({ state, navigation }) => <TabBar current={nameOfCurrent(state)} navigation={navigation} />;

export function TabNavigator() {
  const tabs = useContributions('tab');

  return (
    <Tabs.Navigator
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      layout={layout}
      screenLayout={screenLayout}
      tabBar={tabBar}
    >
      {tabs.map(({ name, getScreen }) => (
        <Tabs.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Tabs.Navigator>
  );
}

function TabBar({ current, navigation }) {
  const tabs = useContributions('tab');
  const openQuickAdd = useQuickAdd();
  const { icon, create } = tabs.find(({ name }) => name === current);
  return (
    <>
      <FloatingTabs
        tabs={tabs}
        current={current}
        onSelect={(name) => navigation.navigate(name)}
        onPlus={() => openQuickAdd(undefined, create && { icon, ...create })}
      />
      <MessagesAbovePlus />
    </>
  );
}

// Apart from the bar, which would otherwise render again under each screen that opens.
function MessagesAbovePlus() {
  const { barBottom, clearance } = useTabBarMetrics();
  useSnackFloor(clearance - barBottom);
  return null;
}

function TabPane({ name, children }) {
  return (
    <Dormant hidden={useContext(CurrentTab) !== name}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Dormant>
  );
}
