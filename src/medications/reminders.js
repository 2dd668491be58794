import { reminderChanges } from '#domain/medications/reminders.js';
import { UNSENT_REMINDER_ID } from '#src/background/reminder-id.js';
import { isStepReminder } from '#src/protocols/step-reminders.js';
import { createQueue } from '#src/storage/task-queue.js';

// Plans are applied one at a time, or an older plan could schedule a reminder that a newer plan has just cancelled.
const inTurn = createQueue();

/**
 * Makes the phone's medication reminders those of `plan`, each with the words that `wordsFor(kind)` gives. With `renew`,
 * those that the phone already lists are scheduled again. It never rejects.
 */
export const applyReminders = ({ clock, crashReports, reminders }, plan, { wordsFor, renew } = {}) =>
  inTurn(async () => {
    const listed = (await reminders.list()).filter((id) => id !== UNSENT_REMINDER_ID && !isStepReminder(id));
    const { cancel } = reminderChanges(plan, listed, clock.now());
    const { schedule } = reminderChanges(plan, renew ? [] : listed, clock.now());

    if (cancel.length > 0) await reminders.cancel(cancel);
    for (const { id, kind, at } of schedule) await reminders.schedule({ id, at, ...wordsFor(kind) });
  }).catch((error) => crashReports.capture(error, 'reminders'));

export const cancelReminders = (services) => applyReminders(services, []);
