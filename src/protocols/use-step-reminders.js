import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '#src/hooks/use-services.js';
import { useReminderPermission } from '#src/reminders/use-reminder-permission.js';

import { applyStepReminders } from './step-reminders.js';

/**
 * Keeps the phone's reminders in step with `timers`. They are set beforehand, so they ring even if the app is closed. The
 * phone's lock screen can show them, so they give only the minute.
 */
export function useStepReminders(timers) {
  const { t } = useTranslation();
  const services = useServices();
  // A worker who has never clocked in on this phone has not been asked yet.
  const ask = timers.some(({ steps }) => steps.some(({ minute }) => minute > 0));
  const { allowed, onTime } = useReminderPermission({ ask });

  useEffect(() => {
    if (allowed === undefined) return;

    applyStepReminders(services, allowed ? timers : [], (minute) => ({
      title: t('protocols:reminder.title', { minute }),
      body: t('protocols:reminder.body'),
      channel: { id: 'timer', name: t('protocols:timer.title') },
    }));
  }, [services, timers, allowed, onTime, t]);
}
