import { Platform } from 'react-native';

let underWay = 0;

/**
 * Wraps a call that shows the system's own screen: a picker, the camera, a share sheet, a prompt.
 * Android reports those as leaving the app, and they must not bring up the lock.
 */
export async function whileAway(call) {
  underWay += 1;
  try {
    return await call();
  } finally {
    underWay -= 1;
  }
}

/**
 * iOS shows those screens inside the app, so there the background always means really leaving.
 * @typedef {{ isUnderWay: () => boolean }} Excursions
 */
export const excursions = { isUnderWay: () => underWay > 0 && Platform.OS !== 'ios' };
