import uniq from 'lodash/uniq.js';

import { CLOCK_TOLERANCE } from './arrival-flags.js';
import { slotsBetween } from './dose-slots.js';
import { onlyAppends, withStop, withVersion } from './order-versions.js';

function onArrival(order, version, { now, timezone }) {
  const stated = version.effectiveFrom;
  const hasSlots = (versions) => slotsBetween({ id: order.id, versions }, stated, now, timezone).length > 0;
  const late =
    stated < now && (stated < now - CLOCK_TOLERANCE || [order.versions, [...order.versions, version]].some(hasSlots));

  return late ? { ...version, effectiveFrom: now, statedFrom: stated } : version;
}

/*
 * The versions that the server keeps when `order` replaces `before`. Caregivers have worked from the stored ones until
 * now, so those stay as they are and a new one begins no earlier than its arrival.
 */
export function versionsOnArrival(order, before, arrival) {
  const stored = before?.versions ?? [];
  const append = (versions, version) => [...versions, onArrival({ id: order.id, versions }, version, arrival)];
  const versions = stored.length === 0 ? order.versions : order.versions.slice(stored.length).reduce(append, stored);

  return (order.archived || order.deleted) && !versions.at(-1)?.stopped
    ? withStop({ versions }, arrival.now)
    : versions;
}

/** Applies a change that lost to another. Its own versions go on top of the order's, from `now` at the earliest. */
export function withLostVersions(order, lost, { now, timezone }) {
  const own = lost.filter((version, index) => !onlyAppends([version], [order.versions[index]]));

  return own.reduce((versions, version) => {
    const from = Math.max(version.effectiveFrom, now);

    return version.stopped ? withStop({ versions }, from) : withVersion({ versions }, version, from, timezone);
  }, order.versions);
}

/** Every time of day at which an order has ever had a dose. The server keeps it on the order, to find what is due by it. */
export const doseTimesOf = (versions) => uniq(versions.flatMap(({ times }) => times));
