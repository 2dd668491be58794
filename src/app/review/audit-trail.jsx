import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, instantOf } from '#domain/calendar/days.js';
import { periods } from '#domain/calendar/periods.js';
import { fullName } from '#domain/clients/clients.js';
import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { AuditCard } from '#src/components/review/audit-card.jsx';
import { Select } from '#src/components/select.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServerPages } from '#src/hooks/use-server-pages.js';
import { useToday } from '#src/hooks/use-today.js';
import { AUDIT_PAGE_SIZE, readAuditPage } from '#src/review/review-thunks.js';

const ANY = 'any';

const optionsOf = (byId, labelOf, anyLabel) => [
  { value: ANY, label: anyLabel },
  ...sortBy(
    [...byId.values()].map((record) => ({ value: record.id, label: labelOf(record) })),
    'label',
  ),
];

export function AuditTrailScreen() {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const users = useRecordsById('users');
  const clients = useRecordsById('clients');
  const [range, setRange] = useState(periods.last7(useToday()));
  const [userId, setUserId] = useState(ANY);
  const [clientId, setClientId] = useState(ANY);
  const filter = useMemo(
    () => ({
      userId: userId === ANY ? null : userId,
      clientId: clientId === ANY ? null : clientId,
      start: instantOf(range.from, '00:00', timezone),
      end: instantOf(addDays(range.to, 1), '00:00', timezone) - 1,
    }),
    [userId, clientId, range, timezone],
  );
  const trail = useServerPages(readAuditPage, filter, AUDIT_PAGE_SIZE);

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
            <DateRange presets={['today', 'last7', 'last30']} value={range} onChange={setRange} />
            <Select
              label={t('review:audit.person')}
              options={optionsOf(users, (user) => user.displayName, t('review:audit.anyone'))}
              value={userId}
              onChange={setUserId}
            />
            <Select
              label={t('fields:entity.clients')}
              options={optionsOf(clients, fullName, t('review:audit.anyClient'))}
              value={clientId}
              onChange={setClientId}
            />
          </>
        }
        renderItem={({ item }) => <AuditCard entry={item} />}
        result={trail}
        onMore={trail.more ? trail.loadMore : undefined}
      />
    </Screen>
  );
}
