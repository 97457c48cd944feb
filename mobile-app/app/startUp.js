import { LOCK, openLock } from '../features/lock/services/index.js';
import { recordingSessionOf } from '../features/memos/services/index.js';
import { SYNC_SECRETS } from '../services/sync/index.js';
import { eraseVault, inspectVault } from '../services/vault/index.js';
import { pause } from '../utils/pause.js';

// A key store can be busy for a moment, most of all just after the phone starts.
const RETRY_AFTER_MS = [200, 600, 1500];

/** Whatever the app keeps outside its vault. One failure does not spare the rest. */
export function eraseTraces(platform) {
  const { keyStore, notifications, widgets, bankNotifications, leftovers } = platform;
  return [
    recordingSessionOf(platform).erase(),
    ...[LOCK, ...SYNC_SECRETS].map((name) => keyStore.remove(name)),
    ...[notifications, widgets, bankNotifications, leftovers].map((service) => service.clear()),
  ];
}

async function look(platform) {
  const status = await inspectVault(platform);
  // An erase or a first restore may have been cut short, and iOS keeps the key store through a reinstall.
  if (status === 'new') await Promise.allSettled([eraseVault(platform), ...eraseTraces(platform)]);
  return { status, lock: await openLock(platform) };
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

/** Leaves nothing of the person's on this phone but their choice of theme. */
export async function eraseEverything(platform) {
  await eraseVault(platform);
  await Promise.all(eraseTraces(platform));
}
