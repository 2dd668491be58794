import { MEDICATION_REMINDERS, reminderChanges, SHIFT_REMINDERS } from '#domain/reminders/reminder-changes.js';
import { createQueue } from '#src/storage/task-queue.js';

// Plans are applied one at a time, or an older plan could schedule a reminder that a newer plan has just cancelled.
const inTurn = createQueue();

/**
 * Makes a group's reminders on the phone those of `plan`, each with the words that `wordsFor(reminder)` gives. With
 * `renew`, those that the phone already lists are scheduled again. It never rejects.
 */
export const applyReminders = ({ clock, crashReports, reminders }, group, plan, { wordsFor, renew } = {}) =>
  inTurn(async () => {
    const listed = await reminders.list();
    const { cancel } = reminderChanges(group, plan, listed, clock.now());
    const { schedule } = reminderChanges(group, plan, renew ? [] : listed, clock.now());

    if (cancel.length > 0) await reminders.cancel(cancel);
    for (const reminder of schedule)
      await reminders.schedule({ id: reminder.id, at: reminder.at, ...wordsFor(reminder) });
  }).catch((error) => crashReports.capture(error, 'reminders'));

export async function cancelReminders(services) {
  for (const group of [MEDICATION_REMINDERS, SHIFT_REMINDERS]) await applyReminders(services, group, []);
}
