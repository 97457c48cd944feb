import { NavigationContainer } from '@react-navigation/native';

import { createCardStack } from '../../../components/navigation/createCardStack.jsx';
import { RestoreFlow } from '../../backup/index.js';
import { LostKeyScreen } from '../screens/LostKeyScreen.jsx';
import { WelcomeScreen } from '../screens/WelcomeScreen.jsx';

const Stack = createCardStack();

/**
 * The screens of a phone that has no vault to open.
 * @param {{ phone: 'new' | 'keyLost' }} props
 */
export function Onboarding({ phone, getDraftVault, onStart, onLookForKey, onStartOver, onRestored }) {
  const renderFirst = () =>
    phone === 'new' ? (
      <WelcomeScreen onStart={onStart} />
    ) : (
      <LostKeyScreen onLookForKey={onLookForKey} onStartOver={onStartOver} />
    );
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator>
        <Stack.Screen name="First">{renderFirst}</Stack.Screen>
        <Stack.Screen name="Restore">
          {() => <RestoreFlow phone={phone} getVault={getDraftVault} onRestored={onRestored} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
