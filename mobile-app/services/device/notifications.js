import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { clock } from './clock.js';

const CHANNEL_ID = 'reminders';

// Without this, a reminder that comes while the app is open would not show.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function triggerFor({ at, instant }) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS !== 'ios') return { type: DATE, date: instant, channelId: CHANNEL_ID };
  // With no time zone of its own, it follows the phone's clock even while the app is closed.
  const [year, month, day, hour, minute] = at.split(/\D/).map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

const arm = (identifier, { title, body, data }, when) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data },
    trigger: triggerFor(when),
  });

// A force stop, which some phones do on a swipe, cancels Android's alarms while the library still lists them.
let alarmsMayBeLost = Platform.OS === 'android';

async function armAgain(requests) {
  for (const { identifier, content, trigger } of requests) {
    if (trigger.value > clock.now().getTime()) await arm(identifier, content, { instant: trigger.value });
  }
  alarmsMayBeLost = false;
}

/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {string} at A wall-clock moment.
 * @property {number} instant That moment in the phone's time zone, in milliseconds.
 * @property {string} title
 * @property {string} body
 * @property {{ screen: string, params?: object }} open
 *
 * Local notifications. The system stores all of each in the clear.
 * @typedef {object} Notifications
 * @property {(name: string) => Promise} prepare Names them in Android's settings, before any is scheduled.
 * @property {() => Promise<string[]>} pendingIds
 * @property {(notification: Notification) => Promise} schedule
 * @property {(id: string) => Promise} cancel
 * @property {() => Promise} clear Removes all, pending or shown.
 * @property {(listener: (open: object) => void) => () => void} onOpen Also hears the tap that launched the app.
 */
export const notifications = {
  async prepare(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async pendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    if (alarmsMayBeLost) await armAgain(requests);
    return requests.map(({ identifier }) => identifier);
  },

  // `open` goes as text, since iOS keeps it in a property list, which has no null.
  schedule: ({ id, title, body, open, ...when }) =>
    arm(id, { title, body, data: { open: JSON.stringify(open) } }, when),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  clear: () =>
    Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]),

  onOpen(listener) {
    let lastId;
    function hear(response) {
      const { identifier, content } = response?.notification.request ?? {};
      // The tap that launched the app can arrive both ways.
      if (!content?.data?.open || identifier === lastId) return;
      lastId = identifier;
      Notifications.clearLastNotificationResponse();
      listener(JSON.parse(content.data.open));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
