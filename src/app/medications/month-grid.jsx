import { makeStyles } from '@rneui/themed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths, monthOf, monthRange } from '#domain/calendar/days.js';
import { gridSections } from '#domain/medications/grid-sections.js';
import { monthGrid } from '#domain/medications/month-grid.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { EmptyState } from '#src/components/empty-state.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { MonthTable } from '#src/components/medications/month-table.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { useDoseRecords } from '#src/medications/use-dose-records.js';
import { widths } from '#src/theme/tokens.js';

export function MonthGridScreen({ route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clientId } = route.params;
  const now = useNow();
  const today = useToday();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(today));
  const records = useDoseRecords({ clientId, ...monthRange(month) });
  const { loading, complete, downloading } = records;
  const grid = useMemo(() => (records.loading ? null : monthGrid({ ...records, month, now })), [records, month, now]);
  const sections = useMemo(() => (grid ? gridSections(grid, records) : []), [grid, records]);
  const hasRows = sections.length > 0;
  const notice =
    loading || complete ? null : (
      <Column style={styles.above}>
        <NotDownloaded downloading={downloading} />
      </Column>
    );

  return (
    <Screen fullWidth scroll={false} subtitle={useClientName(clientId)} title={t('medications:client.monthGrid')}>
      <Column style={styles.above}>
        <Row style={styles.months}>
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
      </Column>
      {loading ? <Loading /> : null}
      {hasRows ? (
        <MonthTable key={month} complete={complete} grid={grid} notice={notice} sections={sections} today={today} />
      ) : (
        notice
      )}
      {!loading && complete && !hasRows ? (
        <EmptyState icon="calendar-month-outline" message={t('orders:grid.emptyHint')} title={t('orders:grid.empty')} />
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  months: { alignSelf: 'center', maxWidth: widths.footer, width: '100%' },
  above: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
