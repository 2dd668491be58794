import { i18n, startI18n } from '#src/i18n/i18n.js';
import { lookForUrgentItems } from '#src/review/urgent-news.js';

const ID = 'urgent-items';

/** A lock screen can show this notification, so it says nothing about the items. */
export const showUrgentNotification = ({ clock, reminders }) =>
  reminders.schedule({
    id: ID,
    at: clock.now(),
    title: i18n.t('review:notification.title'),
    body: i18n.t('review:notification.body'),
    channel: { id: ID, name: i18n.t('review:notification.channel') },
  });

async function ring(services) {
  // A background run may have drawn no screen, and so not have read her language.
  await startI18n(services);
  await showUrgentNotification(services);
}

/** A thunk for a supervisor's background run, which rings one notification if Review has new urgent items. */
export const ringForUrgentItems =
  () =>
  async (dispatch, getState, { services }) => {
    if ((await services.reminders.permission()).allowed) await dispatch(lookForUrgentItems(() => ring(services)));
  };

export const cancelUrgentNotification = ({ reminders }) => reminders.cancel([ID]);
