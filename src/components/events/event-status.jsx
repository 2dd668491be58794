import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/** Says whether a report has reached the supervisors, and gives their closing notes, newest first. */
export function EventStatus({ event: { sync, firstReceivedAt, closedAt, closings = [], voided, voidReason } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unsent = Boolean(sync) && !firstReceivedAt;

  return (
    <>
      {voided ? (
        <Notice icon="cancel" message={t('medications:void.done', { reason: voidReason })} tone="neutral" />
      ) : null}
      {unsent && !voided ? (
        <Notice
          icon="phone-alert-outline"
          message={t('events:status.unsentMessage')}
          title={t('events:status.unsent')}
          tone="danger"
        />
      ) : null}
      {sync && !unsent ? (
        <Notice icon="phone-alert-outline" message={t('events:status.changeUnsent')} tone="danger" />
      ) : null}
      {unsent || closedAt ? null : (
        <Notice
          icon="clipboard-alert-outline"
          message={voided ? undefined : t('events:status.openMessage')}
          title={closings.length > 0 ? t('events:status.reopened') : t('events:status.open')}
          tone="warning"
        />
      )}
      {closings
        .map(({ at, authorName, note }) => (
          <Notice
            key={at}
            icon="check-circle-outline"
            message={note}
            title={t('events:status.closedBy', { name: authorName, time: format.dateTime(at) })}
            tone={at === closedAt ? 'success' : 'neutral'}
          />
        ))
        .reverse()}
    </>
  );
}
