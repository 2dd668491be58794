import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Notice } from '#src/components/notice.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

const MOST_NAMED = 5;

/** Names the clients and workers, given by their `ids`, whose records the server could not count. */
export function UncountedNotice({ ids }) {
  const { t } = useTranslation();
  const clients = useRecordsById('clients');
  const members = useRecordsById('users');
  const nameOf = (id) => (clients.has(id) ? fullName(clients.get(id)) : members.get(id)?.displayName);
  const names = joinWithDots([...ids.slice(0, MOST_NAMED).map(nameOf), ids.length > MOST_NAMED && '…']);

  return (
    <Notice
      message={t('common:totalsUncounted.message', { names })}
      title={t('common:totalsUncounted.title', { count: ids.length })}
      tone="warning"
    />
  );
}
