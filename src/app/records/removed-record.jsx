import { useTranslation } from 'react-i18next';

import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { useRecord } from '#src/hooks/use-record.js';
import { useOpenRecord } from '#src/records/use-open-record.js';

/**
 * Opened from an audit entry or a decision about a removal. MissingRecord shows what the removed record said. A record
 * that has since been restored gets a link to its own screen.
 */
export function RemovedRecordScreen({ route: { params } }) {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const result = useRecord(params.entity, params);
  const title = t(`fields:entity.${params.entity}`);

  if (!result.record) return <MissingRecord result={result} title={title} />;

  return (
    <Screen title={title}>
      <EmptyState
        action={{ title: t('review:item.open'), onPress: () => open(params.entity, result.record) }}
        icon="restore"
        title={t('review:removed.restored')}
      />
    </Screen>
  );
}
