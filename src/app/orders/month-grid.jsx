import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths, monthOf, monthRange } from '#domain/days.js';
import { monthGrid } from '#domain/month-grid.js';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { MonthCalendar, SIGNS } from '#src/components/orders/month-calendar.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useClientName } from '#src/hooks/use-client-name.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useDoseRecords } from '#src/medications/use-dose-records.js';
import { useRound } from '#src/medications/use-round.js';

const NOTHING = { days: [], rows: [], legend: [] };

export function MonthGridScreen({ route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const { now, today } = useRound();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(today));
  const records = useDoseRecords({ clientId, ...monthRange(month) });
  const { days, rows, legend } = useMemo(
    () => (records.loading ? NOTHING : monthGrid({ ...records, month, now })),
    [records, month, now],
  );
  const signs = Object.entries(SIGNS).filter(([status]) => status !== (records.complete ? 'unknown' : 'overdue'));
  const key = [
    ...legend.map(({ initials, name }) => `${initials} ${name}`),
    ...signs.map(([status, sign]) => `${sign} ${t(`medications:status.${status}`)}`),
  ];

  return (
    <Screen scroll={false} subtitle={useClientName(clientId)} title={t('medications:client.monthGrid')}>
      <RecordList
        data={rows}
        empty={{ icon: 'calendar-month-outline', title: t('orders:grid.empty'), message: t('orders:grid.emptyHint') }}
        header={
          <>
            <Row>
              <IconButton
                icon="chevron-left"
                label={t('orders:grid.earlier')}
                onPress={() => setMonth(addMonths(month, -1))}
              />
              <Column grow>
                <Text center variant="heading">
                  {format.month(`${month}-01`)}
                </Text>
              </Column>
              <IconButton
                disabled={month >= monthOf(today)}
                icon="chevron-right"
                label={t('orders:grid.later')}
                onPress={() => setMonth(addMonths(month, 1))}
              />
            </Row>
            {rows.length > 0 ? (
              <Row wrap gap="md">
                {key.map((words) => (
                  <Text key={words} variant="detail">
                    {words}
                  </Text>
                ))}
              </Row>
            ) : null}
          </>
        }
        initialNumToRender={3}
        renderItem={({ item }) => <MonthCalendar complete={records.complete} days={days} row={item} />}
        result={records}
      />
    </Screen>
  );
}
