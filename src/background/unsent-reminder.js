import { MINUTE } from '#domain/calendar/days.js';
import { i18n } from '#src/i18n/i18n.js';

const UNSENT_REMINDER_ID = 'unsent-work';
const REMIND_AFTER_MS = 30 * MINUTE;

/** Sets the one reminder that work is unsent. The phone's lock screen can show it, so it says nothing about the work. */
export async function scheduleUnsentReminder({ reminders }, leftAt) {
  if (!(await reminders.permission()).allowed) return;

  await reminders.schedule({
    id: UNSENT_REMINDER_ID,
    at: leftAt + REMIND_AFTER_MS,
    title: i18n.t('sync:reminder.title'),
    body: i18n.t('sync:reminder.body'),
    channel: { id: UNSENT_REMINDER_ID, name: i18n.t('sync:reminder.channel') },
  });
}

export const cancelUnsentReminder = ({ reminders }) => reminders.cancel([UNSENT_REMINDER_ID]);
