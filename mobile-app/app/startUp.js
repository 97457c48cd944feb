import { openLock } from '../features/lock/services/index.js';
import { recordingSessionOf } from '../features/memos/services/index.js';
import { eraseVault } from '../services/vault/erase.js';
import { inspectVault } from '../services/vault/index.js';
import { pause } from '../utils/pause.js';

// A key store can be busy for a moment, most of all just after the phone starts.
const RETRY_AFTER_MS = [200, 600, 1500];

async function look(platform) {
  const status = await inspectVault(platform);
  const lock = await openLock(platform);
  // iOS keeps the key store through a reinstall, and an old lock has nothing left to guard.
  if (status === 'new' && lock.current().isOn) await lock.reset();
  return { status, lock };
}

/** What is on this phone, and its lock. No content is opened. */
export async function startUp(platform, delays = RETRY_AFTER_MS) {
  try {
    return await look(platform);
  } catch (error) {
    if (delays.length === 0) throw error;
    await pause(delays[0]);
    return startUp(platform, delays.slice(1));
  }
}

/** Leaves this phone as it was before the app was first opened. */
export async function eraseEverything(platform) {
  await recordingSessionOf(platform).erase();
  await eraseVault(platform);
  await Promise.all(['lock', 'sessionToken', 'syncKey'].map((name) => platform.keyStore.remove(name)));
  await Promise.all(
    [platform.notifications, platform.widgets, platform.bankNotifications].map((service) => service.clear()),
  );
}
