/**
 * @typedef {object} Reminder
 * @property {string} id Its kind and its time, so that one whose time changes is a new one.
 * @property {string} kind
 * @property {number} at When it rings.
 */

/**
 * Reminders that are planned together. A group leaves every other notification alone.
 *
 * @typedef {object} ReminderGroup
 * @property {string[]} kinds
 * @property {number} most How many of its coming reminders are scheduled at a time.
 */

// iOS keeps no more than 64 scheduled notifications. Doses and shifts share 50, and leave the rest for a seizure's steps and
// the reminder of unsent work.
export const MEDICATION_REMINDERS = { kinds: ['dose', 'followUp', 'patch'], most: 50 };
export const SHIFT_REMINDERS = { kinds: ['shift'], most: 14 };

/** MEDICATION_REMINDERS without the room that this many coming shift reminders take. */
export const medicationRemindersBeside = (shiftCount) => ({
  ...MEDICATION_REMINDERS,
  most: MEDICATION_REMINDERS.most - Math.min(shiftCount, SHIFT_REMINDERS.most),
});

/** @returns {Reminder} */
export const reminderAt = (kind, at) => ({ id: `${kind}-${at}`, kind, at });

/**
 * The reminders to cancel and to schedule so that the phone's match a group's `plan`, which is in time order. A reminder
 * that has already rung stays for as long as the plan has it, and is never scheduled again.
 *
 * @param {ReminderGroup} group
 * @param {Reminder[]} plan
 * @param {string[]} presentIds All of the phone's notifications, scheduled or showing.
 */
export function reminderChanges({ kinds, most }, plan, presentIds, now) {
  const coming = plan.filter(({ at }) => at > now).slice(0, most);
  const wanted = new Set([...plan.filter(({ at }) => at <= now), ...coming].map(({ id }) => id));

  return {
    cancel: presentIds.filter((id) => kinds.includes(id.split('-')[0]) && !wanted.has(id)),
    schedule: coming.filter(({ id }) => !presentIds.includes(id)),
  };
}
