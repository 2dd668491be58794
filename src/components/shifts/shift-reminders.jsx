import { useTranslation } from 'react-i18next';

import { SHIFT_REMINDERS } from '#domain/reminders/reminder-changes.js';
import { shiftReminders } from '#domain/shifts/my-week.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { ShiftReminderCount } from '#src/reminders/shift-reminder-count.js';
import { usePlannedReminders } from '#src/reminders/use-planned-reminders.js';
import { useMyWeek } from '#src/shifts/use-my-shifts.js';

/**
 * Keeps a reminder set before each of the user's shifts, and tells its children how many there are. The phone's lock screen
 * can show a reminder, so it gives only the time.
 */
export function ShiftReminders({ children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { shifts, loading } = useMyWeek();
  const now = useNow();
  const plan = shiftReminders(shifts, now);

  usePlannedReminders(SHIFT_REMINDERS, loading ? null : plan, {
    ask: plan.length > 0,
    wordsFor: ({ startAt }) => ({
      title: t('myWeek:reminder.title', { time: format.time(startAt) }),
      body: t('myWeek:reminder.body'),
      channel: { id: 'shifts', name: t('myWeek:reminder.channel') },
    }),
  });

  return <ShiftReminderCount value={plan.filter(({ at }) => at > now).length}>{children}</ShiftReminderCount>;
}
