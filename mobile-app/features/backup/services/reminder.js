import { defineSetting, readSetting } from '../../../services/settings/index.js';
import { loadLastSync } from '../../../services/sync/index.js';

const REMINDER = 'backupReminder';
const DAY_MS = 24 * 60 * 60 * 1000;
const OVERDUE_MS = 30 * DAY_MS;
const REMIND_EVERY_MS = 7 * DAY_MS;

export const lastBackupSetting = defineSetting('lastBackupAt', null, { local: true });

const lastSafeAt = async (vault) => Math.max(await readSetting(vault, lastBackupSetting), await loadLastSync(vault));

/** Whether anything has changed since the last backup or sync. */
export const hasChangesAtRisk = async (vault) => vault.transfer.hasChangesSince(await lastSafeAt(vault));

/** Whether a month has passed with neither a backup nor a sync, and there is something to lose. */
export async function isBackupOverdue(vault, now) {
  const { firstLaunchAt = now.getTime() } = (await vault.state.read(REMINDER)) ?? {};
  return now - Math.max(await lastSafeAt(vault), firstLaunchAt) >= OVERDUE_MS && hasChangesAtRisk(vault);
}

/** While a backup is overdue, it says yes once a week. */
export async function claimReminder(vault, now) {
  const { firstLaunchAt, remindedAt = 0 } = (await vault.state.read(REMINDER)) ?? {};
  if (!firstLaunchAt) await vault.state.write(REMINDER, { firstLaunchAt: now.getTime() });
  const isDue = Math.abs(now - remindedAt) >= REMIND_EVERY_MS && (await isBackupOverdue(vault, now));
  if (isDue) await vault.state.write(REMINDER, { firstLaunchAt, remindedAt: now.getTime() });
  return isDue;
}
