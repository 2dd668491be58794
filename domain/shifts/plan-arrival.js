import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';

import { addDays, dayOf, daysFrom } from '../calendar/days.js';
import { sameValue } from '../records/revisions.js';
import { LIVE_SHIFT_DAYS } from './plan-ends.js';
import { isPlanFor, shiftWithPlans } from './shifts.js';

/** The first day on which a plan, or its voiding, can have come too late. */
export const firstDayAtRisk = ({ startDate, updatedAt }, { now, timezone }) =>
  max([startDate, addDays(dayOf(updatedAt, timezone), -1), addDays(dayOf(now, timezone), -LIVE_SHIFT_DAYS)]);

/**
 * The days whose shifts a plan, or its voiding, changed on its author's phone and not on the server, because they had passed when
 * it arrived. `others` are the pattern's other plans.
 */
export function daysMissed(plan, others, { now, timezone }) {
  // Only `createdAt` and `updatedAt` are left to date it, as on her phone.
  const unsent = { ...plan, [plan.voided ? 'voidedAt' : 'firstReceivedAt']: undefined };
  const shiftWith = (one, day) => shiftWithPlans([...others, one], day, timezone)?.shift;

  return daysFrom(firstDayAtRisk(plan, { now, timezone }), dayOf(now, timezone)).filter(
    (day) => !isEqual(shiftWith(plan, day), shiftWith(unsent, day)),
  );
}

// A move plans a shift on the new day, which a second move or a cancellation of the old day's shift does not take away.
const contradict = (change, other) =>
  Boolean(change.movedTo || other.movedTo) ||
  Boolean(other.cancelled) !== Boolean(change.cancelled) ||
  change.changed.some((term) => other.changed.includes(term) && !sameValue(other[term], change[term]));

// One person has seen her own changes, unless she has moved one shift twice, as from her desk and from her phone.
const isUnseen = (change, other) =>
  other.userId === change.userId
    ? Boolean(change.movedTo && other.movedTo)
    : other.firstReceivedAt > (change.seenUntil ?? 0);

/** The change that a new one contradicts although its author had not seen it, if there is one. */
export const crossedChange = (change, others) =>
  others.find(
    (other) =>
      other.patternId &&
      !other.voided &&
      isUnseen(change, other) &&
      (isPlanFor(other, change.startDate) || isPlanFor(change, other.startDate)) &&
      contradict(change, other),
  );
