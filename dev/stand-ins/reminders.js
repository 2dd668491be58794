// The panel shows each reminder once the phone's clock reaches it.
export function createReminders(controls) {
  const without = (ids) => controls.get().reminders.filter(({ id }) => !ids.includes(id));

  return {
    permission: async () => ({ allowed: controls.get().notifications, onTime: controls.get().exactAlarms }),
    requestPermission: async () => controls.set({ notice: 'Asked to allow notifications' }),
    openSettings: async () => controls.set({ notice: 'Opened the notification settings' }),
    openAlarmSettings: async () => controls.set({ notice: 'Opened the alarm settings' }),
    list: async () => controls.get().reminders.map(({ id }) => id),
    schedule: async (reminder) => controls.set({ reminders: [...without([reminder.id]), reminder] }),
    cancel: async (ids) => controls.set({ reminders: without(ids) }),
  };
}
