import { DAY, HOUR } from '../calendar/days.js';
import { isAboutPatch } from './patches.js';
import { wasGiven } from './slot-status.js';

export const followUpAt = (entry) => entry.givenAt + HOUR;

/** Whether an entry is an as-needed dose that was given, whose effect the worker is asked to record. */
export const takesFollowUp = (entry) => !entry.slotId && wasGiven(entry);

/** The last day's as-needed doses whose effect nobody has recorded, oldest first. */
export function openFollowUps(entries, addenda, now) {
  const answered = new Set(addenda.filter((one) => !isAboutPatch(one)).map(({ medAdminId }) => medAdminId));

  return entries
    .filter((entry) => takesFollowUp(entry) && entry.givenAt > now - DAY && !answered.has(entry.id))
    .sort((one, other) => one.givenAt - other.givenAt);
}
