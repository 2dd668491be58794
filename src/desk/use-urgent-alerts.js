import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isUrgentItem } from '#domain/review/review.js';
import { cancelUrgentNotification, showUrgentNotification } from '#src/background/urgent-notification.js';
import { useServices } from '#src/hooks/use-services.js';
import { urgentKeys } from '#src/review/urgent-news.js';
import { useReviewEvents } from '#src/review/use-review-events.js';

async function notify(services) {
  if ((await services.reminders.permission()).allowed) await showUrgentNotification(services);
}

/** Counts Review's urgent cards in the tab's title, and notifies of each item that arrives while the desk is open. */
export function useUrgentAlerts() {
  const { t } = useTranslation();
  const services = useServices();
  const { records: events, loading, complete } = useReviewEvents();
  const count = events.filter(({ items }) => items.some(isUrgentItem)).length;
  // The keys of the urgent items met so far. It is null until Review has first loaded.
  const known = useRef(null);

  useEffect(() => {
    if (count === 0) return undefined;
    services.tab.setTitle(t('browser:title.urgent', { count }));

    return () => services.tab.setTitle(t('auth:signIn.title'));
  }, [count, services, t]);

  useEffect(() => {
    if (loading || (!known.current && !complete)) return;

    const keys = urgentKeys(events.flatMap(({ items }) => items));

    known.current ??= new Set(keys);
    if (keys.some((key) => !known.current.has(key)))
      notify(services).catch((error) => services.crashReports.capture(error, 'reminders'));
    if (keys.length === 0) cancelUrgentNotification(services);
    keys.forEach((key) => known.current.add(key));
  }, [complete, events, loading, services]);
}
