// The panel shows each reminder once the phone's clock reaches it.
export function createReminders(controls) {
  const without = (ids) => controls.get().reminders.filter(({ id }) => !ids.includes(id));

  return {
    requestPermission: async () => controls.get().notifications,
    list: async () => controls.get().reminders.map(({ id }) => id),
    schedule: async (reminder) => controls.set({ reminders: [...without([reminder.id]), reminder] }),
    cancel: async (ids) => controls.set({ reminders: without(ids) }),
  };
}
