import { useTranslation } from 'react-i18next';

import { hasEnded, openPeriod } from '#domain/payroll/pay-periods.js';
import { Chip } from '#src/components/chip.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useServerPages } from '#src/hooks/use-server-pages.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { PERIODS_PAGE_SIZE, readClosedPeriods } from '#src/payroll/payroll-thunks.js';
import { hoursLabel, periodDates } from '#src/payroll/payroll-words.js';

export function PayrollScreen({ navigation }) {
  const { t } = useTranslation();
  const { payroll } = useAccount().agency;
  const onPress = () => navigation.navigate(routes.payrollSettings);

  return payroll ? (
    <Screen
      actions={[{ icon: 'tune-variant', label: t('payroll:settings.title'), onPress }]}
      scroll={false}
      subtitle={t(`payroll:every.${payroll.every}`)}
      title={t('payroll:title')}
    >
      <Periods onOpen={({ from }) => navigation.navigate(routes.payPeriod, { from })} />
    </Screen>
  ) : (
    <Screen title={t('payroll:title')}>
      <EmptyState
        action={{ title: t('payroll:setUp.action'), onPress }}
        icon="cash-clock"
        message={t('payroll:setUp.message')}
        title={t('payroll:setUp.title')}
      />
    </Screen>
  );
}

function Periods({ onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency } = useAccount();
  const open = openPeriod(agency);
  const ended = hasEnded(open, useToday());
  const state = t(ended ? 'payroll:state.ready' : 'payroll:state.open');
  const closed = useServerPages(readClosedPeriods, agency.lastPayClose?.id, PERIODS_PAGE_SIZE);

  const renderClosed = ({ item }) => (
    <RowGroup>
      <ListRow
        detail={t('payroll:closedSummary', { hours: hoursLabel(format, item.hours), count: item.workerCount })}
        icon="lock-outline"
        title={periodDates(format, item)}
        onPress={() => onOpen(item)}
      />
    </RowGroup>
  );

  return (
    <RecordList
      footer={
        closed.failed ? (
          <Notice
            action={{ title: t('common:retry'), onPress: closed.loadMore }}
            message={t('payroll:offline')}
            tone="warning"
          />
        ) : null
      }
      header={
        <>
          <RowGroup>
            <ListRow
              icon="cash-clock"
              label={[periodDates(format, open), state]}
              right={<Chip label={state} tone={ended ? 'warning' : 'primary'} />}
              title={periodDates(format, open)}
              onPress={() => onOpen(open)}
            />
          </RowGroup>
          {agency.lastPayClose ? <Section title={t('payroll:closedPeriods')} /> : null}
        </>
      }
      renderItem={renderClosed}
      result={closed}
      onMore={closed.more ? closed.loadMore : undefined}
    />
  );
}
