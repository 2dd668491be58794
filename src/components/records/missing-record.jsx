import { useTranslation } from 'react-i18next';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';

// The screen for a result of useRecord that has no record. The author of a removed record sees who removed it, and why.
export function MissingRecord({ title, result: { id, loading, complete, downloading } }) {
  const { t } = useTranslation();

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
