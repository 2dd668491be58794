import { stillCounts } from '../records/voiding.js';

/**
 * The holds and absences that are not voided, each with `until`: the earlier of its planned end and the start of a
 * record that ends it, or Infinity if it has neither.
 */
export function holdPeriods(holds) {
  const counting = holds.filter(stillCounts);
  const endings = new Map();

  for (const { endsHoldId, startAt } of counting) {
    if (endsHoldId) endings.set(endsHoldId, Math.min(startAt, endings.get(endsHoldId) ?? Infinity));
  }

  return counting
    .filter(({ kind }) => kind !== 'end')
    .map((hold) => ({ ...hold, until: Math.min(hold.endAt ?? Infinity, endings.get(hold.id) ?? Infinity) }));
}

/** The holds that were voided, in the shape of periods. They cover nothing, and are only listed. */
export const voidedHolds = (holds) =>
  holds.filter(({ voided }) => voided).map((hold) => ({ ...hold, until: hold.endAt ?? Infinity }));

/**
 * The hold or absence that covers an order at an instant, or null. Without `orderId`, only those on all of the client's
 * orders count.
 */
export const holdAt = (periods, { clientId, orderId }, at) =>
  periods.find(
    (hold) =>
      hold.clientId === clientId &&
      (!hold.orderId || hold.orderId === orderId) &&
      hold.startAt <= at &&
      at < hold.until,
  ) ?? null;

/**
 * Whether only a supervisor may record `hold`. A caregiver may mark a client away, for all orders, and back again. When
 * `hold` is an ending, `ended` is the hold that it ends.
 */
export const needsSupervisor = (hold, ended) => (ended ?? hold).kind !== 'away' || Boolean((ended ?? hold).orderId);
