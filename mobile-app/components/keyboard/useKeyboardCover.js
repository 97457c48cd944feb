import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createListeners } from '../../utils/listeners.js';

// Only iOS tells of the keyboard before it moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

const moves = createListeners();
let height = 0;

function noteHeight(next, event) {
  if (next === height) return;
  height = next;
  Keyboard.scheduleLayoutAnimation(event);
  moves.tell();
}

Keyboard.addListener(`keyboard${WHEN}Show`, (event) => noteHeight(event.endCoordinates.height, event));
Keyboard.addListener(`keyboard${WHEN}Hide`, (event) => noteHeight(0, event));

/** How much of the foot of the screen the keyboard covers. */
export function useKeyboardCover() {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useSyncExternalStore(moves.subscribe, () => height);
  if (keyboard <= 0) return 0;
  // Android measures the keyboard from the top of the navigation bar, and the app draws beneath that.
  return Platform.OS === 'android' ? keyboard + bottom : keyboard;
}

/** The room to leave for the home bar, which is none while the keyboard covers it. */
export function useHomeBarRoom() {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardCover() > 0 ? 0 : bottom;
}
