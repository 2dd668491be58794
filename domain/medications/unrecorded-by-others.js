import { DAY, dayOf } from '../calendar/days.js';
import { ordersOfDrug } from '../drugs/same-drug.js';
import { intervalConcern, passedMaximum } from './dose-limits.js';
import { doseRecord } from './dose-record.js';
import { chartSlots, statusOf } from './slot-status.js';

const hasOtherGivers = ({ versions }) => versions.some(({ givenBy }) => givenBy);

// The doses of an entry's drug that the family or the client was to give in the 24 hours before it, as if they were recorded.
function presumedDoses({ slotId, givenAt }, context) {
  const { order, orders, timezone } = context;
  const days = { from: dayOf(givenAt - DAY, timezone), to: dayOf(givenAt, timezone) };

  return chartSlots({ ...context, ...days, orders: ordersOfDrug(order, orders).filter(hasOtherGivers) })
    .filter(({ id, scheduledAt }) => id !== slotId && scheduledAt <= givenAt && scheduledAt > givenAt - DAY)
    .filter((slot) => ['byFamily', 'byClient'].includes(statusOf(slot, givenAt)))
    .map((slot) => doseRecord({ order: slot.order, slot }, { status: 'given', givenAt: slot.scheduledAt }));
}

/**
 * A concern if `entry` would break a limit once the doses that the family or the client gives are counted. Those doses
 * are seldom recorded, so the worker must ask. `context` is that of `doseConcerns`.
 */
export function othersMayHaveGiven(entry, version, context) {
  const presumed = context.orders.some(hasOtherGivers) ? presumedDoses(entry, context) : [];

  if (presumed.length === 0) return undefined;

  const withPresumed = { ...context, entries: [...context.entries, ...presumed] };
  const broken =
    (!entry.slotId && intervalConcern(entry, version, withPresumed)) || passedMaximum(entry, version, withPresumed);

  return broken && { name: 'othersMayHaveGiven', other: presumed.at(-1) };
}
