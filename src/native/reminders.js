import { Linking } from 'react-native';
import notifications, {
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

const SOONEST_MS = 2000;

export function startReminders() {
  // A tap only opens the app, but the library expects a handler for what happens while the app is closed.
  notifications.onBackgroundEvent(async () => {});

  return {
    async permission() {
      const { authorizationStatus, android } = await notifications.getNotificationSettings();

      return {
        allowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
        // From Android 14 exact alarms are off until the person allows them, and the library then sets inexact ones.
        onTime: android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },

    requestPermission: () => notifications.requestPermission({ badge: false, carPlay: false }),
    openSettings: () => Linking.openSettings(),
    openAlarmSettings: () => notifications.openAlarmPermissionSettings(),

    async list() {
      const scheduled = await notifications.getTriggerNotificationIds();
      const showing = await notifications.getDisplayedNotifications();

      return [...new Set([...scheduled, ...showing.map(({ id }) => id)])];
    },

    async schedule({ id, at, title, body, channel }) {
      // Creating the channel again renames it, so it follows the app's language.
      await notifications.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });

      await notifications.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {
            category: AndroidCategory.REMINDER,
            channelId: channel.id,
            pressAction: { id: 'default' },
            smallIcon: 'ic_notification',
            visibility: AndroidVisibility.PRIVATE,
          },
          // A time-sensitive notification rings through a Focus.
          ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
        },
        // The library rejects a time that passed while the reminder was being set.
        { type: TriggerType.TIMESTAMP, timestamp: Math.max(at, Date.now() + SOONEST_MS) },
      );
    },

    async cancel(ids) {
      if (ids.length > 0) await notifications.cancelAllNotifications(ids);
    },
  };
}
