import { EMITTER } from '../system/bridge.js';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

/** react-native-notify-kit. The person allows notifications when first asked. */
export function notifyKit({ clock, isIos, showDialog }) {
  const channels = new Set();
  const scheduled = new Map();
  const showing = new Map();
  const rung = [];
  let status = NOT_DETERMINED;

  const settings = async () => ({
    android: { alarm: 1 },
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

    async createTriggerNotification(notification, { timestamp }) {
      scheduled.get(notification.id)?.();
      scheduled.set(
        notification.id,
        clock.after(timestamp - clock.now(), () => ring(notification), { isAlarm: true }),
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
      setNotificationsAllowed: (allowed) => void (status = allowed ? AUTHORIZED : DENIED),
    },
    modules: () => ({ NotifeeApiModule: module }),
  };
}
