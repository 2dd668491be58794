const SLOT_ID = /^(.+)_(\d{4}-\d\d-\d\d)_(\d\d:\d\d(?:-\d+)?)$/;

/** Every phone works out the same id for a dose: its order, the day that it first had, and the key of its time. */
export const slotIdOf = (orderId, day, key) => `${orderId}_${day}_${key}`;

/** The parts of a slot's id. They are undefined if the text is not one. */
export function parseSlotId(slotId) {
  const [, orderId, day, key] = SLOT_ID.exec(slotId) ?? [];

  return { orderId, day, key };
}
