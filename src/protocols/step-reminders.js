import { callouts, isRunning } from '#domain/protocols/seizure-timer.js';
import { createQueue } from '#src/storage/task-queue.js';

const PREFIX = 'step-';
// One at a time, or an older call could schedule a reminder for a timer that has just stopped.
const inTurn = createQueue();

const isStepReminder = (id) => id.startsWith(PREFIX);

/** Sets a reminder for each coming step of the running `timers`, with `wordsFor(minute)`, and no others. It never rejects. */
export const applyStepReminders = ({ clock, crashReports, reminders }, timers, wordsFor) =>
  inTurn(async () => {
    const old = (await reminders.list()).filter(isStepReminder);

    if (old.length > 0) await reminders.cancel(old);

    for (const timer of timers.filter(isRunning)) {
      for (const { minute, at } of callouts(timer))
        if (at > clock.now())
          await reminders.schedule({ id: `${PREFIX}${timer.id}-${minute}`, at, ...wordsFor(minute) });
    }
  }).catch((error) => crashReports.capture(error, 'reminders'));

export const cancelStepReminders = (services) => applyStepReminders(services, []);
