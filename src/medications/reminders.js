import { reminderChanges } from '#domain/reminders.js';
import { createQueue } from '#src/storage/in-turn.js';

// One change at a time, or an older plan could schedule what a newer one has just cancelled.
const inTurn = createQueue();

/** Makes the phone's reminders those of `plan`, each with the words that `wordsFor(kind)` gives. It never rejects. */
export const applyReminders = ({ clock, crashReports, reminders }, plan, wordsFor) =>
  inTurn(async () => {
    const { cancel, schedule } = reminderChanges(plan, await reminders.list(), clock.now());

    if (cancel.length > 0) await reminders.cancel(cancel);
    for (const { id, kind, at } of schedule) await reminders.schedule({ id, at, ...wordsFor(kind) });
  }).catch((error) => crashReports.capture(error, 'reminders'));

export const cancelReminders = (services) => applyReminders(services, []);
