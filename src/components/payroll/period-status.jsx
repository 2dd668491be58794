import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { hasEnded } from '#domain/payroll/pay-periods.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

/** Says whether a PeriodView is under way, ready to close or closed. `reopen` is a Button's props, if it can be reopened. */
export function PeriodStatus({ view: { period, unresolved }, reopen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { closedAt, closedBy, exportedAt, exportedBy, unresolvedCount } = period;

  if (closedAt) {
    const lines = [
      t('payroll:closedBy', { name: closedBy, time: format.dateTime(closedAt) }),
      exportedAt && t('payroll:exported', { name: exportedBy, time: format.dateTime(exportedAt) }),
      unresolvedCount > 0 && t('payroll:closedWith', { count: unresolvedCount }),
    ];

    return (
      <Notice
        action={reopen}
        icon="lock-outline"
        message={lines.filter(Boolean).join('\n')}
        title={t('payroll:state.closed')}
        tone="success"
      />
    );
  }

  if (!hasEnded(period, today)) {
    const message = t('payroll:closesFrom', { date: format.day(addDays(period.to, 1)) });

    return <Notice icon="clock-outline" message={message} title={t('payroll:state.underWay')} tone="neutral" />;
  }

  return unresolved.length > 0 ? (
    <Notice message={t('payroll:settleFirst')} tone="warning" />
  ) : (
    <Notice message={t('payroll:unsentWork')} title={t('payroll:nothingUnresolved')} tone="success" />
  );
}
