import { readSetting } from '../../../services/settings/index.js';
import { zonedClock } from '../../../utils/dates/index.js';
import { stopIfCancelled } from '../../../utils/errors.js';
import { isOnItsWay, planNotifications, reminderTitlesSetting } from '../model/index.js';

async function wantedNotifications({ vault, device, sources, t, formats }, nowMs) {
  const clock = zonedClock(device.locale.timeZone());
  const now = clock.momentAt(nowMs);
  const showTitles = Boolean(await readSetting(vault, reminderTitlesSetting));
  // One feature's failure must not silence the others.
  const answers = await Promise.allSettled(
    sources.map(async (source) => source({ vault, now, t, formats, showTitles })),
  );
  const reminders = answers.flatMap(({ value = [] }) => value);
  const planned = planNotifications(reminders, { now, clock, lastCall: t('reminders.lastCall') });
  return {
    wanted: planned.filter(({ instant }) => instant > nowMs),
    failure: answers.find(({ status }) => status === 'rejected'),
  };
}

/**
 * Makes the system's pending notifications match what the data asks for now. It remembers nothing
 * of its own, so it is right after any edit, restore, sync or flight.
 * @param {Function[]} context.sources The `reminders` of every feature.
 * @returns {Promise<{ needsPermission: boolean }>} Whether reminders wait for a question that is still to be asked.
 */
export async function reschedule(context, signal) {
  const { notifications, permissions, clock } = context.device;
  const nowMs = clock.now().getTime();
  const permission = await permissions.status('notifications');
  const { wanted, failure } = permission === 'denied' ? { wanted: [] } : await wantedNotifications(context, nowMs);
  if (permission === 'undetermined' && wanted.length > 0) return { needsPermission: true };

  const pendingIds = await notifications.pendingIds();
  const isWanted = (id) => wanted.some((notification) => notification.id === id) || isOnItsWay(id, nowMs);
  for (const id of pendingIds.filter((each) => !isWanted(each))) await notifications.cancel(id);

  const added = wanted.filter(({ id }) => !pendingIds.includes(id));
  if (added.length > 0) await notifications.prepare(context.t('reminders.title'));
  for (const notification of added) {
    stopIfCancelled(signal);
    await notifications.schedule(notification);
  }
  if (failure) throw failure.reason;
  return { needsPermission: false };
}
