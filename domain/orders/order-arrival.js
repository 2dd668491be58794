import uniq from 'lodash/uniq.js';

import { CLOCK_TOLERANCE } from '../calendar/days.js';
import { slotsBetween } from '../medications/dose-slots.js';
import { stopAt } from './order-spans.js';
import { asStated, onlyAppends, withStop, withVersion } from './order-versions.js';
import { isOnceOnly } from './schedule-days.js';

const beginningAt = (version, now) => ({ ...version, effectiveFrom: now, statedFrom: version.effectiveFrom });

// Whether a version that was meant to begin at once lies in the future only because its author's clock is fast. No screen
// plans a stop ahead, so a future stop counts also when the clock has been put right since.
const hasFastClock = ({ effectiveFrom, stopped }, { now, clockErrorMs }) =>
  effectiveFrom > now + CLOCK_TOLERANCE && (stopped || effectiveFrom <= now + (clockErrorMs ?? 0));

function isLate(order, version, { now, timezone }) {
  const stated = version.effectiveFrom;
  const hasSlots = (versions) => slotsBetween({ id: order.id, versions }, stated, now, timezone).length > 0;

  return (
    stated < now && (stated < now - CLOCK_TOLERANCE || [order.versions, [...order.versions, version]].some(hasSlots))
  );
}

/**
 * The versions that the server keeps when `order` replaces `before`. Caregivers have worked from the stored versions until
 * now, so those stay as they are. An added version begins on arrival if it came late, or from a phone whose clock is fast.
 */
export function versionsOnArrival(order, before, arrival) {
  const stored = before?.versions ?? [];
  const versions = order.versions.slice(stored.length).reduce((earlier, version) => {
    const beginsNow =
      hasFastClock(version, arrival) ||
      (stored.length > 0 && isLate({ id: order.id, versions: earlier }, version, arrival));

    return [...earlier, beginsNow ? beginningAt(version, arrival.now) : version];
  }, stored);

  return (order.archived || order.deleted) && !versions.at(-1)?.stopped
    ? withStop({ versions }, arrival.now)
    : versions;
}

/**
 * Whether the order's last change reached the server after a monthly or once-only dose that it was meant to add. No phone
 * will ever show that dose, as due or as missed.
 */
export function changeCameAfterDose(order, timezone) {
  const last = order.versions.at(-1);

  if (!last?.statedFrom || !(last.monthDay || isOnceOnly(last))) return false;

  const dosesMeanwhile = (copy) => slotsBetween(copy, last.statedFrom, last.effectiveFrom, timezone).length;

  return dosesMeanwhile(asStated(order)) > dosesMeanwhile(order);
}

const ownVersions = (order, setAside) =>
  setAside.filter((version, index) => !onlyAppends([version], [order.versions[index]]));

/**
 * The order's versions after a supervisor applies a change that was set aside. The versions that the change added go on
 * top of the order's, from `now` at the earliest. If the order was stopped after the change's author saw it running,
 * the order takes the changed fields and stays stopped.
 */
export function withSetAsideVersions(order, setAside, { now, timezone }) {
  const own = ownVersions(order, setAside);
  const sawRunning = !setAside.at(-own.length - 1)?.stopped;
  const applied = own.reduce((versions, version) => {
    const from = Math.max(version.effectiveFrom, now);

    return version.stopped ? withStop({ versions }, from) : withVersion({ versions }, version, from, timezone);
  }, order.versions);

  return sawRunning && order.versions.at(-1)?.stopped && applied !== order.versions
    ? [...order.versions, stopAt(applied.at(-1), now)]
    : applied;
}

/**
 * The merge rule of orders. A stop that crossed another supervisor's edit takes effect all the same, on top of that edit.
 * Any other crossing is a conflict, as usual.
 */
export function mergeOrders({ item, current, changes, now }) {
  const { versions } = changes;
  const stop = versions?.at(-1);

  if (!stop || !onlyAppends(item.before?.versions, versions)) return null;
  if (!stop.stopped)
    return onlyAppends(current.versions, versions) ? null : { status: 'conflict', cause: 'stale', changes };

  const stopped = withStop(current, Math.max(stop.effectiveFrom, now));
  // The stop keeps the moment that its author named, so that doses given since then are flagged.
  const added = stopped.slice(current.versions.length).map((version) => stopAt(version, stop.effectiveFrom));

  return { status: 'applied', changes: { ...changes, versions: [...current.versions, ...added] } };
}

/**
 * Every time of day at which an order has ever had a dose. The server stores the list on the order as `doseTimes`, by
 * which the missed-dose sweep finds the orders that are due.
 */
export const doseTimesOf = (versions) => uniq(versions.flatMap(({ times }) => times));
