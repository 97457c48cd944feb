import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLook } from '../../hooks/index.js';
import { TABS_ROUTE } from '../../hooks/useScreens.js';
import { DrawerMenu } from './DrawerMenu.jsx';
import { ScreenStack } from './ScreenStack.jsx';

const Drawer = createDrawerNavigator();

/** The drawer has one screen, and its items push onto that screen's stack. */
export function DrawerNavigator() {
  const { t } = useTranslation();
  const { colors, radius, sizes, space } = useLook();
  const options = ({ route }) => ({
    headerShown: false,
    drawerType: 'front',
    drawerStyle: { width: sizes.drawer, borderTopRightRadius: radius.xl, borderBottomRightRadius: radius.xl },
    overlayColor: colors.scrim,
    overlayAccessibilityLabel: t('common.closeMenu'),
    swipeEdgeWidth: space.md,
    // On a pushed screen the same swipe goes back.
    swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? TABS_ROUTE) === TABS_ROUTE,
  });
  return (
    <Drawer.Navigator
      screenOptions={options}
      drawerContent={({ navigation }) => <DrawerMenu onLeave={navigation.closeDrawer} />}
    >
      <Drawer.Screen name="Screens" component={ScreenStack} />
    </Drawer.Navigator>
  );
}
