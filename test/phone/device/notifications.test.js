import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../../mobile-app/services/device/notifications.js';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const open = { screen: 'ItemEditor', params: { id: 'a', occurrence: null } };

async function scheduledRequest() {
  await notifications.prepare('Reminders');
  await notifications.schedule({ id: 'one', at: '2027-03-12T15:05', instant: 1234, title: 'Due', body: 'Today', open });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

it('schedules by the clock on iOS, and by the instant in our channel on Android', async () => {
  const { trigger } = await scheduledRequest();
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall ?? [];
  expect(trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 3, day: 12, hour: 15, minute: 5 },
      android: { type: 'date', date: 1234, channelId },
    }),
  );
});

it('sets Android’s coming alarms again once after launch, since a force stop cancels them', async () => {
  const { content } = await scheduledRequest();
  const later = Date.parse('2999-01-01');
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'due', content, trigger: { type: 'date', value: 1234 } },
    { identifier: 'later', content: { ...content, sound: 'default' }, trigger: { type: 'date', value: later } },
  ]);
  Notifications.scheduleNotificationAsync.mockClear();
  await notifications.pendingIds();
  expect(await notifications.pendingIds()).toEqual(['due', 'later']);
  const again = { identifier: 'later', content, trigger: { type: 'date', date: later, channelId: 'reminders' } };
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual(Platform.OS === 'android' ? [[again]] : []);
});

it('hears the tap that launched the app, once', async () => {
  const response = { notification: { request: await scheduledRequest() } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  notifications.onOpen(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  expect(listener.mock.calls).toEqual([[open]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('clears those that are showing as well as those to come', async () => {
  await notifications.clear();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
