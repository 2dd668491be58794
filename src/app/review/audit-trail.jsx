import { useTranslation } from 'react-i18next';

import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { AuditCard } from '#src/components/review/audit-card.jsx';
import { Select } from '#src/components/select.jsx';
import { useAuditTrail } from '#src/review/use-audit-trail.js';

export function AuditTrailScreen() {
  const { t } = useTranslation();
  const { trail, days, person, client } = useAuditTrail();

  return (
    <Screen scroll={false} title={t('review:audit.title')}>
      <RecordList
        empty={
          trail.failed
            ? null
            : { icon: 'history', title: t('review:audit.empty'), message: t('review:audit.emptyDetail') }
        }
        footer={
          trail.failed ? (
            <Notice
              action={{ title: t('common:retry'), onPress: trail.loadMore }}
              message={t('review:audit.offline')}
              tone="warning"
            />
          ) : null
        }
        header={
          <>
            <DateRange {...days} />
            <Select {...person} />
            <Select {...client} />
          </>
        }
        renderItem={({ item }) => <AuditCard entry={item} />}
        result={trail}
        onMore={trail.more ? trail.loadMore : undefined}
      />
    </Screen>
  );
}
