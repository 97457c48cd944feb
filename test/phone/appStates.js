import { AppState } from 'react-native';

import { createListeners } from '../../mobile-app/utils/listeners.js';

const changes = createListeners();

AppState.currentState = 'active';
AppState.addEventListener = (name, listener) => ({
  remove: name === 'change' ? changes.subscribe(listener) : () => {},
});

/** Tells the app that it is now "active", "inactive" or "background". */
export function moveAppTo(state) {
  AppState.currentState = state;
  changes.tell(state);
}
