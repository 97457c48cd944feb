import { useEffect } from 'react';

import { useDetours, useDevice, useIsOnScreen, useLatest, useOpenFromOutside } from '../../../hooks/index.js';
import { useQuickAdd } from '../../planner/index.js';
import { itemInLink, PLANNER_LINK, QUICK_ADD_LINK } from '../model/index.js';

/** Follows a tap on a widget. Behind the lock it waits, since the system keeps the last link. */
export function WidgetLinks() {
  const { links } = useDevice();
  const open = useOpenFromOutside();
  const detours = useDetours();
  const openQuickAdd = useQuickAdd();
  const isUnlocked = useIsOnScreen();

  // It may be open already, and waiting for the person to come back.
  function showQuickAdd() {
    detours.endAll();
    openQuickAdd();
  }

  const follow = useLatest((url) => {
    const item = itemInLink(url);
    if (item) open('ItemEditor', item);
    else if (url === PLANNER_LINK) open('Planner');
    else if (url === QUICK_ADD_LINK) showQuickAdd();
  });

  useEffect(() => (isUnlocked ? links.onOpen(follow) : undefined), [isUnlocked, links, follow]);

  return null;
}
