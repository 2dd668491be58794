import notifications, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

const SOONEST_MS = 2000;

export function startReminders() {
  // A tap only opens the app, but the library expects a handler for what happens while the app is closed.
  notifications.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifications.requestPermission({ badge: false, carPlay: false });

      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async list() {
      const scheduled = await notifications.getTriggerNotificationIds();
      const showing = await notifications.getDisplayedNotifications();

      return [...new Set([...scheduled, ...showing.map(({ id }) => id)])];
    },

    async schedule({ id, at, title, body, channelName }) {
      const channel = { id: 'reminders', name: channelName, importance: AndroidImportance.HIGH, sound: 'default' };

      // Creating the channel again renames it, so it follows the app's language.
      await notifications.createChannel(channel);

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
          ios: { sound: 'default' },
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
