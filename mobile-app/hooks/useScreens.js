import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

export const TABS_ROUTE = 'Tabs';

/** Moves between screens, from a screen, a sheet or the background. Params are plain JSON. */
export function useScreens() {
  const navigation = useNavigation();
  return useMemo(() => {
    // A covered screen keeps still, so that a double tap neither opens nor closes two.
    const whenInFront = (action) => navigation.isFocused() && navigation.dispatch(action);
    return {
      open: (name, params) => whenInFront(StackActions.push(name, params)),
      replace: (name, params) => whenInFront(StackActions.replace(name, params)),
      close: () => whenInFront(StackActions.pop()),
      showTab: (screen, params) => whenInFront(StackActions.popTo(TABS_ROUTE, { screen, params })),
    };
  }, [navigation]);
}
