import { i18n } from '#src/i18n/i18n.js';

import { clock } from './clock.js';

// An iPad's browser has no notifications.
const permission = () => window.Notification?.permission ?? 'denied';
const requestPermission = async () => void (await window.Notification?.requestPermission());

// A page cannot open the browser's settings, so once she has refused it can only say where they are.
async function openSettings() {
  await requestPermission();
  if (permission() === 'denied') window.alert(i18n.t('browser:allow.notifications'));
}

/** Browser notifications. They ring only while the desk is open in a tab. */
export function createReminders() {
  const cancellers = new Map();

  function cancel(id) {
    cancellers.get(id)?.();
    cancellers.delete(id);
  }

  function show({ id, title, body }) {
    const notification = new Notification(title, { body, tag: id, renotify: true });

    notification.onclick = () => window.focus();
    cancellers.set(id, () => notification.close());
  }

  return {
    permission: async () => ({ allowed: permission() === 'granted', onTime: true }),
    requestPermission,
    openSettings,
    openAlarmSettings: openSettings,
    list: async () => [...cancellers.keys()],
    cancel: async (ids) => ids.forEach(cancel),

    async schedule(reminder) {
      cancel(reminder.id);
      cancellers.set(
        reminder.id,
        clock.after(reminder.at - clock.now(), () => show(reminder)),
      );
    },
  };
}
