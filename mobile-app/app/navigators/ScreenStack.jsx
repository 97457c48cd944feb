import { useDrawerStatus } from '@react-navigation/drawer';

import { Dormant } from '../../components/index.js';
import { createCardStack } from '../../components/navigation/createCardStack.jsx';
import { useContributions } from '../../hooks/index.js';
import { TABS_ROUTE } from '../../hooks/useScreens.js';
import { ScreenBoundary } from './ScreenBoundary.jsx';
import { TabNavigator } from './TabNavigator.jsx';

const Stack = createCardStack();

const screenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

export function ScreenStack() {
  const screens = useContributions('screens').flatMap(Object.entries);
  return (
    <Dormant asleep={useDrawerStatus() === 'open'}>
      <Stack.Navigator screenLayout={screenLayout}>
        <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />
        {screens.map(([name, getScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={getScreen} />
        ))}
      </Stack.Navigator>
    </Dormant>
  );
}
