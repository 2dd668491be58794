import { HOUR } from '../calendar/days.js';
import { versionAt } from '../orders/order-versions.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

// Two workers gave it within the hour, or within the order's interval without the reason that the form asks of one who knows.
function isAsNeededPair(one, other, order) {
  const later = one.givenAt > other.givenAt ? one : other;
  const gap = Math.abs(one.givenAt - other.givenAt);
  const { minIntervalHours } = versionAt(order, later.givenAt) ?? {};
  const interval = minIntervalHours ? minIntervalHours * HOUR : DOSE_WINDOW;

  return one.userId !== other.userId && gap < interval && (gap < DOSE_WINDOW || !later.varianceReason);
}

/** The other entries that are about the same dose as `entry`, whatever their status and voided ones too. */
export const entriesOfSameDose = (entry, order, entries) =>
  entries.filter(
    (other) =>
      other.id !== entry.id &&
      other.orderId === entry.orderId &&
      (entry.slotId ? other.slotId === entry.slotId : !other.slotId && isAsNeededPair(entry, other, order)),
  );

/** Whether `entry` and another both say that one dose was given. */
export const isDoubled = (entry, order, entries) =>
  wasGiven(entry) && entriesOfSameDose(entry, order, entries).some(wasGiven);
