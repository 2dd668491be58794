import countBy from 'lodash/countBy.js';

import { DAY } from './days.js';
import { foldName } from './fold-text.js';
import { DOSE_WINDOW, isOpen, statusOf } from './slot-status.js';

// Yesterday's unrecorded dose leaves the round as today's comes due, so that the two are never offered together.
const CARRIED_FOR = DAY - DOSE_WINDOW;

// About 30 metres: two pins dropped on one house.
const SAME_PLACE_DEGREES = 0.0003;

/** Today's slots, with last night's that are open or were recorded today and tomorrow's that are already due. */
export const roundSlots = (slots, { now, today, midnight }) =>
  slots.filter((slot) => {
    if (slot.day >= today) return slot.day === today || now >= slot.scheduledAt - DOSE_WINDOW;

    return isOpen(slot) ? now < slot.scheduledAt + CARRIED_FOR : (slot.entry ?? slot.omission)?.createdAt >= midnight;
  });

/** The next instant at which one of these slots changes its status or leaves the round. */
export function nextChange(slots, now) {
  let next = Infinity;

  for (const { scheduledAt } of slots) {
    for (const offset of [-DOSE_WINDOW, DOSE_WINDOW, CARRIED_FOR]) {
      if (scheduledAt + offset > now) next = Math.min(next, scheduledAt + offset);
    }
  }

  return next;
}

/** The figure that a slot counts toward. "Due" is all that is still to give and not overdue. */
export function countedAs(slot, now) {
  const status = statusOf(slot, now);

  return status === 'pending' ? 'due' : status;
}

export function doseCounts(slots, now) {
  const { due = 0, overdue = 0, given = 0, refused = 0 } = countBy(slots, (slot) => countedAs(slot, now));

  return { due, overdue, given, refused };
}

const addressOf = ({ address }) => foldName((address ?? '').replace(/[.,#]/g, ' '));

/** Everyone who is served at a location: a group home has a location for each of its residents. */
export function clientIdsAt(location, locations) {
  const address = addressOf(location);
  const near = ({ lat, lng }) => Math.hypot(lat - location.lat, lng - location.lng) <= SAME_PLACE_DEGREES;
  const shared = locations.filter((one) => !one.archived && (near(one) || (address && addressOf(one) === address)));

  return [...new Set([location, ...shared].map(({ clientId }) => clientId))];
}
