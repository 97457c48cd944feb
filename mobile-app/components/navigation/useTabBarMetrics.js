import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '../../constants/theme.js';

const GAP = 12;

/** Distances from the bottom of the screen: to the bar, to the "+", and to what clears them both. */
export function useTabBarMetrics() {
  const barBottom = Math.max(useSafeAreaInsets().bottom, GAP);
  const plusBottom = barBottom + sizes.tabBar + GAP;
  return { barBottom, plusBottom, clearance: plusBottom + sizes.plus + GAP };
}

export const useIsInTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The room to leave under a page's content, for the tab bar or the home bar. */
export function useBottomRoom() {
  const { clearance } = useTabBarMetrics();
  const { bottom } = useSafeAreaInsets();
  return useIsInTab() ? clearance : bottom + space.lg;
}
