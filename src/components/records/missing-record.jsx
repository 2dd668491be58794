import { useTranslation } from 'react-i18next';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { useAccount } from '#src/hooks/use-account.js';

import { RemovedRecord } from './removed-record.jsx';

/**
 * The screen for a record that is loading, not downloaded or gone. A removed record stays readable to its author and to
 * supervisors.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {object} props.result What useRecord gave when it found no record.
 */
export function MissingRecord({ title, result: { id, entity, removed, loading, complete, downloading } }) {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();

  // A removed record without an author was emptied by the server, so there is nothing to show or to restore.
  if (removed?.userId && (isSupervisor || removed.userId === user.id))
    return <RemovedRecord entity={entity} record={removed} />;

  function body() {
    if (loading) return <Loading />;
    if (!complete) return <NotDownloaded downloading={downloading} />;

    return (
      <EmptyState icon="file-question-outline" message={t('review:gone.message')} title={t('review:gone.title')} />
    );
  }

  return (
    <Screen title={title}>
      <RecordStanding record={{ id }} />
      {body()}
    </Screen>
  );
}
