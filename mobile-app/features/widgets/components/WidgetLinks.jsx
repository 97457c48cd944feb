import { useEffect } from 'react';

import { useDevice, useIsOnScreen, useLatest, useScreens } from '../../../hooks/index.js';
import { useQuickAdd } from '../../planner/index.js';
import { itemInLink, PLANNER_LINK, QUICK_ADD_LINK } from '../model/index.js';

/** Follows a tap on a widget. Behind the lock it waits, since the system keeps the last link. */
export function WidgetLinks() {
  const { links } = useDevice();
  const screens = useScreens();
  const openQuickAdd = useQuickAdd();
  const isUnlocked = useIsOnScreen();

  const follow = useLatest((url) => {
    const item = itemInLink(url);
    if (item) screens.open('ItemEditor', item);
    else if (url === PLANNER_LINK) screens.showTab('Planner');
    else if (url === QUICK_ADD_LINK) openQuickAdd();
  });

  useEffect(() => (isUnlocked ? links.onOpen(follow) : undefined), [isUnlocked, links, follow]);

  return null;
}
