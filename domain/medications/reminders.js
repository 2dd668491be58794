import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { reminderAt } from '../reminders/reminder-changes.js';
import { followUpAt } from './follow-ups.js';
import { dueAt } from './slot-status.js';

/** One reminder for each time at which something is due, however many doses share it: [{ id, kind, at }]. */
export function plannedReminders(slots, followUps, patches = []) {
  const of = (kind, instants) => uniq(instants).map((at) => reminderAt(kind, at));
  const doseTimes = slots.flatMap((slot) => dueAt(slot) ?? []);
  const removalTimes = patches.map(({ removeAt }) => removeAt);

  return sortBy(
    [...of('dose', doseTimes), ...of('patch', removalTimes), ...of('followUp', followUps.map(followUpAt))],
    'at',
  );
}
