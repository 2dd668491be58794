import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { DateRange } from '#src/components/date-range.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { MissedVisitCard } from '#src/components/shifts/missed-visit-card.jsx';
import { useServerPages } from '#src/hooks/use-server-pages.js';
import { useToday } from '#src/hooks/use-today.js';
import { MISSED_PAGE_SIZE, readMissedPage } from '#src/shifts/missed-visit-thunks.js';

export function MissedVisitsScreen() {
  const { t } = useTranslation();
  const [range, setRange] = useState(periods.last30(useToday()));
  const missed = useServerPages(readMissedPage, range, MISSED_PAGE_SIZE);
  const none = { icon: 'calendar-check-outline', title: t('missed:empty.title'), message: t('missed:empty.message') };
  const retry = { title: t('common:retry'), onPress: missed.loadMore };

  return (
    <Screen scroll={false} title={t('team:hub.titles.missedVisits')}>
      <RecordList
        empty={missed.failed ? null : none}
        footer={missed.failed ? <Notice action={retry} message={t('missed:offline')} tone="warning" /> : null}
        header={<DateRange presets={['today', 'last7', 'last30']} value={range} onChange={setRange} />}
        renderItem={({ item }) => <MissedVisitCard alert={item} onChanged={missed.reload} />}
        result={missed}
        onMore={missed.more ? missed.loadMore : undefined}
      />
    </Screen>
  );
}
