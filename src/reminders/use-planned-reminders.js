import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '#src/hooks/use-services.js';

import { applyReminders } from './apply-reminders.js';
import { useReminderPermission } from './use-reminder-permission.js';

/**
 * Keeps a group's reminders on the phone in step with `plan`, which is null while it is not known. Unmounting cancels
 * nothing, because Android unmounts the app when it is swiped away.
 *
 * @param {import('#domain/reminders/reminder-changes.js').ReminderGroup} group
 * @param {?import('#domain/reminders/reminder-changes.js').Reminder[]} plan
 * @param {object} options
 * @param {boolean} options.ask Asks for permission, if the phone has not given it.
 * @param {(reminder) => { title: string, body: string, channel: object }} options.wordsFor
 */
export function usePlannedReminders(group, plan, { ask, wordsFor }) {
  const { i18n } = useTranslation();
  const services = useServices();
  const { allowed, onTime } = useReminderPermission({ ask });
  const text = JSON.stringify(plan);
  const settings = `${i18n.language} ${onTime}`;
  const scheduledWith = useRef(null);
  const apply = useEffectEvent((planned, renew) => applyReminders(services, group, planned, { renew, wordsFor }));

  useEffect(() => {
    const planned = JSON.parse(text);

    if (!planned || allowed === undefined) return;

    // Android drops its alarms at a force-stop while the library still lists them, so each start renews them all.
    // So does a change of language, or of the permission for exact alarms.
    apply(allowed ? planned : [], scheduledWith.current !== settings);
    scheduledWith.current = settings;
  }, [text, group.most, allowed, settings]);
}
