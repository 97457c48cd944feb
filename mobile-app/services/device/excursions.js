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

/** @typedef {{ isUnderWay: () => boolean }} Excursions */
export const excursions = { isUnderWay: () => underWay > 0 };
