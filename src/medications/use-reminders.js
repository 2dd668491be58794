import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useServices } from '#src/hooks/use-services.js';
import { useReminderPermission } from '#src/reminders/use-reminder-permission.js';
import { selectSyncStatus } from '#src/store/sync-status.js';

import { applyReminders } from './reminders.js';

function selectWorkIsStuck(state) {
  const { online, error, pendingCount } = selectSyncStatus(state);

  return pendingCount > 0 && (!online || error !== null);
}

/**
 * Keeps the phone's medication reminders in step with `plan`, which is null while it is not known. Unmounting cancels
 * nothing, because Android unmounts the app when it is swiped away.
 *
 * Permission is asked at clock-in, or when work first fails to send. The reminder of unsent work needs it too, and that
 * reminder is set as the worker leaves the app, when it is too late to ask.
 */
export function useReminders(plan, { clockedIn }) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const workIsStuck = useSelector(selectWorkIsStuck);
  const { allowed, onTime } = useReminderPermission({ ask: clockedIn || workIsStuck });
  const text = JSON.stringify(plan);
  const settings = `${i18n.language} ${onTime}`;
  const scheduledWith = useRef(null);

  useEffect(() => {
    const planned = JSON.parse(text);

    if (!planned || allowed === undefined) return;

    applyReminders(services, allowed ? planned : [], {
      // Android drops its alarms at a force-stop while the library still lists them, so each start renews them all.
      // So does a change of language, or of the permission for exact alarms.
      renew: scheduledWith.current !== settings,
      wordsFor: (kind) => ({
        title: t(`medications:reminder.title.${kind}`),
        body: t('medications:reminder.body'),
        channel: { id: 'reminders', name: t('medications:reminder.channel') },
      }),
    });
    scheduledWith.current = settings;
  }, [services, text, allowed, settings, t]);
}
