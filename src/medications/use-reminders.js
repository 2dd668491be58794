import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '#src/hooks/use-services.js';

import { applyReminders } from './reminders.js';

/**
 * Keeps the phone's reminders in step with `plan`, which is null while it is not known, and says whether the phone blocks
 * them. Unmounting cancels nothing, because Android unmounts the app when it is swiped away.
 */
export function useReminders(plan) {
  const { t } = useTranslation();
  const services = useServices();
  const [allowed, setAllowed] = useState(null);
  const wanted = plan?.length > 0;
  const text = JSON.stringify(plan);

  useEffect(() => {
    if (wanted) services.reminders.requestPermission().then(setAllowed, () => setAllowed(false));
  }, [services, wanted]);

  useEffect(() => {
    const planned = JSON.parse(text);

    if (!planned || (planned.length > 0 && allowed === null)) return;

    applyReminders(services, allowed ? planned : [], (kind) => ({
      title: t(`medications:reminder.title.${kind}`),
      body: t('medications:reminder.body'),
      channelName: t('medications:reminder.channel'),
    }));
  }, [services, text, allowed, t]);

  return wanted && allowed === false;
}
