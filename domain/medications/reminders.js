import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { followUpAt } from './follow-ups.js';
import { dueAt } from './slot-status.js';

// iOS keeps no more than 64 scheduled notifications.
const MOST_SCHEDULED = 50;

/** One reminder for each time at which something is due, however many doses share it: [{ id, kind, at }]. */
export function plannedReminders(slots, followUps, patches = []) {
  const of = (kind, instants) => uniq(instants).map((at) => ({ id: `${kind}-${at}`, kind, at }));
  const doseTimes = slots.flatMap((slot) => dueAt(slot) ?? []);
  const removalTimes = patches.map(({ removeAt }) => removeAt);

  return sortBy(
    [...of('dose', doseTimes), ...of('patch', removalTimes), ...of('followUp', followUps.map(followUpAt))],
    'at',
  );
}

/**
 * The reminders to cancel and to schedule so that the phone's match `plan`. A reminder that has already rung stays for
 * as long as the plan has it, and is never scheduled again.
 */
export function reminderChanges(plan, presentIds, now) {
  const coming = plan.filter(({ at }) => at > now).slice(0, MOST_SCHEDULED);
  const wanted = new Set([...plan.filter(({ at }) => at <= now), ...coming].map(({ id }) => id));

  return {
    cancel: presentIds.filter((id) => !wanted.has(id)),
    schedule: coming.filter(({ id }) => !presentIds.includes(id)),
  };
}
