import { sortBy } from '../../../utils/collections.js';
import { derivedId } from '../../../utils/ids.js';

/** iOS keeps no more than this for one app. */
export const MOST_PENDING = 64;

// Android may hold a notification for some minutes past its time, to spare the battery.
const LATE_DELIVERY_MS = 15 * 60_000;

/**
 * The soonest reminders, as notifications. An id changes with anything that the person would
 * notice, so comparing ids tells what to cancel and what to add. Android's reminder-clock module reads them too.
 * @param {string} lastCall Added to the last one when more were left out.
 * @returns {import('../../../services/device/notifications.js').Notification[]}
 */
export function planNotifications(reminders, { now, clock, lastCall }) {
  const ahead = sortBy(
    reminders.filter(({ at }) => at > now),
    ({ at }) => at,
    ({ key }) => key,
  );
  return ahead.slice(0, MOST_PENDING).map(({ key, at, title, body: ownBody, open }, index) => {
    const isLastCall = index === MOST_PENDING - 1 && ahead.length > MOST_PENDING;
    const body = [ownBody, isLastCall && lastCall].filter(Boolean).join('\n');
    const instant = clock.instantAt(at);
    return { id: `${instant}.${at}.${derivedId(key, title, body, open)}`, at, instant, title, body, open };
  });
}

/** Whether a pending notification's time has only just come, so that it is about to show. */
export function isOnItsWay(id, nowMs) {
  const lateBy = nowMs - Number.parseInt(id, 10);
  return lateBy >= 0 && lateBy < LATE_DELIVERY_MS;
}
