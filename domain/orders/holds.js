/** Holds as periods: each hold or absence with `until`, its own end or an earlier ending, and Infinity while it is open. */
export function holdPeriods(holds) {
  const standing = holds.filter(({ deleted, voided }) => !deleted && !voided);
  const endings = new Map();

  for (const { endsHoldId, startAt } of standing) {
    if (endsHoldId) endings.set(endsHoldId, Math.min(startAt, endings.get(endsHoldId) ?? Infinity));
  }

  return standing
    .filter(({ kind }) => kind !== 'end')
    .map((hold) => ({ ...hold, until: Math.min(hold.endAt ?? Infinity, endings.get(hold.id) ?? Infinity) }));
}

/** The holds that were voided, in the shape of periods. They cover nothing, and are only listed. */
export const voidedHolds = (holds) =>
  holds.filter(({ voided }) => voided).map((hold) => ({ ...hold, until: hold.endAt ?? Infinity }));

/** The period that covers an order at an instant, or null. Without `orderId`, one that covers the whole client. */
export const holdAt = (periods, { clientId, orderId }, at) =>
  periods.find(
    (hold) =>
      hold.clientId === clientId &&
      (!hold.orderId || hold.orderId === orderId) &&
      hold.startAt <= at &&
      at < hold.until,
  ) ?? null;

/** A caregiver marks a whole client away and back. Everything else is a supervisor's. `ended` is the hold that an ending names. */
export const needsSupervisor = (hold, ended) => (ended ?? hold).kind !== 'away' || Boolean((ended ?? hold).orderId);
