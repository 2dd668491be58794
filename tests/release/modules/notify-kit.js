import { MINUTE } from '#domain/calendar/days.js';

import { EMITTER } from '../system/bridge.js';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
// Android may delay an inexact alarm for up to an hour.
const INEXACT_DELAY_MS = 40 * MINUTE;

/** react-native-notify-kit. The person allows notifications when first asked. */
export function notifyKit({ clock, isIos, showDialog }) {
  const channels = new Set();
  const scheduled = new Map();
  const showing = new Map();
  const rung = [];
  let status = NOT_DETERMINED;
  let exactAlarms = true;

  const settings = async () => ({
    android: { alarm: Number(exactAlarms) },
    authorizationStatus: status === NOT_DETERMINED && !isIos ? DENIED : status,
    ios: {},
  });

  function ring(notification) {
    const { android, body, id, title } = notification;

    scheduled.delete(id);
    if (status !== AUTHORIZED || !(isIos || channels.has(android.channelId))) return;
    showing.set(id, notification);
    rung.push({ at: clock.now(), body, title });
  }

  function cancel(id) {
    scheduled.get(id)?.();
    scheduled.delete(id);
    showing.delete(id);
  }

  const module = {
    ...EMITTER,
    cancelAllNotificationsWithIds: async (ids) => ids.forEach(cancel),
    createChannel: async ({ id }) => void channels.add(id),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getDisplayedNotifications: async () => [...showing].map(([id, notification]) => ({ id, notification })),
    getNotificationSettings: settings,
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    openAlarmPermissionSettings: async () => void showDialog({ android: 'background' }, () => (exactAlarms = true)),

    async createTriggerNotification(notification, { timestamp }) {
      scheduled.get(notification.id)?.();
      scheduled.set(
        notification.id,
        clock.after(timestamp - clock.now() + (exactAlarms ? 0 : INEXACT_DELAY_MS), () => ring(notification), {
          isAlarm: true,
        }),
      );
    },

    async requestPermission() {
      // Once refused, Android no longer shows its question, but still pauses the app for a moment.
      if (status === NOT_DETERMINED || (status === DENIED && !isIos))
        status = await showDialog({ android: 'background', ios: 'inactive' }, () =>
          status === DENIED ? DENIED : AUTHORIZED,
        );

      return settings();
    },
  };

  return {
    controls: {
      /** Every notification that has rung, as `{ at, title, body }`. */
      notifications: () => rung,
      /** A force-stop cancels Android's alarms, and the library goes on listing them. */
      dropAlarms: () => scheduled.forEach((cancelAlarm) => cancelAlarm()),
      /**
       * Exact alarms are off on a new install from Android 14. The user switches them on when the app opens that
       * setting.
       */
      setExactAlarms: (allowed) => void (exactAlarms = allowed),
      setNotificationsAllowed: (allowed) => void (status = allowed ? AUTHORIZED : DENIED),
    },
    modules: () => ({ NotifeeApiModule: module }),
  };
}
