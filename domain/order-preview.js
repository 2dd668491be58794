import max from 'lodash/max.js';
import uniq from 'lodash/uniq.js';

import { dayOf } from './days.js';
import { leastSafeGap } from './dose-gaps.js';
import { DOSE_WINDOW, lastSlots, nextSlots } from './dose-slots.js';
import { chartSlots, isOpen, wasGiven } from './slot-status.js';

// Enough to get past the doses that were recorded ahead of their time, refused or held.
const SLOTS_SEARCHED = 8;

// An order's doses can be a year apart, so only the days that have one are charted.
const chartDays = (order, days, records) =>
  uniq(days)
    .sort()
    .flatMap((day) => chartSlots({ ...records, orders: [order], from: day, to: day }));

/**
 * The next slots of an order as the round would have them, from the first that is still on time at an instant. `records`
 * has what `chartSlots` takes besides the orders and the days.
 */
export function upcomingSlots(order, at, records) {
  const { timezone } = records;
  const from = at - DOSE_WINDOW;
  const days = nextSlots(order, from, SLOTS_SEARCHED, timezone).map(({ day }) => day);

  return chartDays(order, [dayOf(from, timezone), dayOf(at, timezone), ...days], records).filter(
    ({ scheduledAt }) => scheduledAt > from,
  );
}

// Nobody has recorded it, and nothing stands in its way. A past one may have been given on a phone without signal.
const mayBeGiven = (slot) => isOpen({ ...slot, givenBy: null });

/**
 * The last dose before a change and the first after it, as the instants { last, next }, if the change brings them too close:
 * a weekly drug moved from Friday to Saturday after Friday's dose was given. Otherwise null.
 */
export function crowdedDoses({ before, after }, records) {
  const { timezone } = records;
  const version = after.versions.at(-1);
  const at = version.effectiveFrom;
  const nextOf = (order) =>
    upcomingSlots(order, at, records).find((slot) => slot.scheduledAt >= at && mayBeGiven(slot));
  const next = nextOf(after)?.scheduledAt;
  const pastDays = lastSlots(after, at, SLOTS_SEARCHED, timezone).map(({ day }) => day);
  const last = max([
    ...records.entries.filter((entry) => entry.orderId === after.id && wasGiven(entry)).map(({ givenAt }) => givenAt),
    ...chartDays(after, pastDays, records)
      .filter((slot) => slot.scheduledAt < at && mayBeGiven(slot))
      .map(({ scheduledAt }) => scheduledAt),
  ]);
  const isTooClose = (slot, itsVersion) => slot?.scheduledAt - last < leastSafeGap(itsVersion);
  const unchanged = nextOf(before);
  const wasSoAlready = unchanged?.scheduledAt === next && isTooClose(unchanged, before.versions.at(-1));

  return next - last < leastSafeGap(version) && !wasSoAlready ? { last, next } : null;
}
