import { fakeNativeModule, IS_IOS } from '#tests/native/native-modules.js';

const native = fakeNativeModule('NotifeeApiModule', {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  getDisplayedNotifications: async () => [
    { id: 'b', notification: { id: 'b' } },
    { id: 'c', notification: { id: 'c' } },
  ],
  getTriggerNotificationIds: async () => ['a', 'b'],
  getNotificationSettings: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
});

const reminders = require('./reminders.js').startReminders();
const reminder = {
  id: 'a',
  title: 'A dose is due',
  body: 'Open Porchlight',
  channel: { id: 'reminders', name: 'Reminders' },
};

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('authorization status %i is %s', async (authorizationStatus, allowed) => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm: 1 } });
  expect(await reminders.permission()).toEqual({ allowed, onTime: true });
});

test('only Android can withhold exact alarms, and has a setting for them', async () => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 0 } });
  await reminders.openAlarmSettings();

  expect(await reminders.permission()).toEqual({ allowed: true, onTime: IS_IOS });
  expect(native.openAlarmPermissionSettings).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
});

test('lists what is scheduled or showing, once each', async () => {
  expect(await reminders.list()).toEqual(['a', 'b', 'c']);
});

test('schedules for the given time', async () => {
  const at = Date.now() + 60_000;

  await reminders.schedule({ ...reminder, at });

  expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'a', title: 'A dose is due', ...(IS_IOS && { ios: { interruptionLevel: 'timeSensitive' } }) },
    { timestamp: at },
  ]);
  expect(native.createChannel.mock.calls).toMatchObject(IS_IOS ? [] : [[{ id: 'reminders', name: 'Reminders' }]]);
});

test('a time that has just passed still reminds', async () => {
  await reminders.schedule({ ...reminder, at: Date.now() - 1 });
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('cancels the given reminders and no others', async () => {
  await reminders.cancel([]);
  await reminders.cancel(['a']);

  expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledTimes(1);
  expect(native.cancelAllNotificationsWithIds.mock.lastCall).toContainEqual(['a']);
});
