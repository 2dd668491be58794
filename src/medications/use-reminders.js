import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { medicationRemindersBeside } from '#domain/reminders/reminder-changes.js';
import { ShiftReminderCount } from '#src/reminders/shift-reminder-count.js';
import { usePlannedReminders } from '#src/reminders/use-planned-reminders.js';
import { selectSyncStatus } from '#src/store/sync-status.js';

function selectWorkIsStuck(state) {
  const { online, error, pendingCount } = selectSyncStatus(state);

  return pendingCount > 0 && (!online || error !== null);
}

/**
 * Keeps the phone's medication reminders in step with `plan`, which is null while it is not known.
 *
 * Permission is asked at clock-in, or when work first fails to send. The reminder of unsent work needs it too, and that
 * reminder is set as the worker leaves the app, when it is too late to ask.
 */
export function useReminders(plan, { clockedIn }) {
  const { t } = useTranslation();
  const workIsStuck = useSelector(selectWorkIsStuck);

  usePlannedReminders(medicationRemindersBeside(useContext(ShiftReminderCount)), plan, {
    ask: clockedIn || workIsStuck,
    wordsFor: ({ kind }) => ({
      title: t(`medications:reminder.title.${kind}`),
      body: t('medications:reminder.body'),
      channel: { id: 'reminders', name: t('medications:reminder.channel') },
    }),
  });
}
