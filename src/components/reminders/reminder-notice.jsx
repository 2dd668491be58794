import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { useReminderPermission } from '#src/reminders/use-reminder-permission.js';

/**
 * Shows only if the phone blocks or delays reminders, and opens the phone's setting that allows them. `blocked` replaces the
 * message for a phone that blocks them.
 */
export function ReminderNotice({ blocked }) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { allowed, onTime } = useReminderPermission({ ask: true });
  const open = useAction(allowed ? reminders.openAlarmSettings : reminders.openSettings);

  if (allowed !== false && onTime !== false) return null;

  return (
    <Notice
      action={{ title: t('settings:reminders.open'), onPress: () => open.run() }}
      icon={allowed ? 'bell-alert-outline' : 'bell-off-outline'}
      message={allowed ? t('settings:reminders.late') : (blocked ?? t('medications:reminder.blocked'))}
      tone="warning"
    />
  );
}
