import { createContext, useContext, useLayoutEffect, useState } from 'react';

import { createListeners } from '../utils/listeners.js';

function createWatch(initial) {
  const showings = createListeners();
  let current = initial;
  return {
    isOnScreen: () => current,
    onShow: showings.subscribe,
    set(next) {
      const isShowing = next && !current;
      current = next;
      if (isShowing) showings.tell();
    },
  };
}

const Presence = createContext(true);
const Awake = createContext(true);
const Watch = createContext(createWatch(true));

export function PresenceProvider({ onScreen, awake, children }) {
  const isOnScreen = useContext(Presence) && onScreen;
  const isAwake = useContext(Awake) && awake;
  const [watch] = useState(() => createWatch(isOnScreen));
  useLayoutEffect(() => watch.set(isOnScreen), [watch, isOnScreen]);
  return (
    <Watch value={watch}>
      <Presence value={isOnScreen}>
        <Awake value={isAwake}>{children}</Awake>
      </Presence>
    </Watch>
  );
}

/** False in a tab that is not the current one, and in a screen that another covers. */
export const useIsOnScreen = () => useContext(Presence);

/** The same as `{ isOnScreen(), onShow(listener) }`, for what need not render again when it changes. */
export const usePresenceWatch = () => useContext(Watch);

/** True while on screen, with no sheet or drawer on top. */
export const useIsAwake = () => useContext(Awake);
