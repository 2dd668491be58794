import { useTranslation } from 'react-i18next';

import { hasEnded } from '#domain/payroll/pay-periods.js';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { Notice } from '#src/components/notice.jsx';
import { PeriodList } from '#src/components/payroll/period-list.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { useToday } from '#src/hooks/use-today.js';
import { periodDates } from '#src/payroll/payroll-words.js';
import { usePayPeriod } from '#src/payroll/use-pay-period.js';
import { usePeriodActions } from '#src/payroll/use-period-actions.js';

/** The desk passes a `List` of its own, which takes PeriodList's props. */
export function PayPeriodScreen({ route: { params }, List = PeriodList, fullWidth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const today = useToday();
  const { lastPayClose } = useAccount().agency;
  const result = usePayPeriod(params.from);
  const { view, loading, failed, reload } = result;
  const { close, reopen, share, failure } = usePeriodActions(result);
  const period = view?.period;
  const isStale = failed || !online;
  const retry = online ? { title: t('common:retry'), onPress: reload } : undefined;
  const why = t(online ? 'payroll:failed' : 'payroll:offline');

  const buttonFor = ({ busy, run }) => ({ busy: busy || loading, disabled: isStale, onPress: run });

  function footer() {
    if (!period || !(period.closedAt || hasEnded(period, today))) return null;

    return (
      <>
        {failure ? <Notice announce message={failure} tone="danger" /> : null}
        {period.closedAt ? (
          <Button {...buttonFor(share)} icon="share-variant-outline" title={t('payroll:file.share')} />
        ) : (
          <Button {...buttonFor(close)} icon="lock-outline" title={t('payroll:close.title')} />
        )}
      </>
    );
  }

  function body() {
    if (!view) return isStale ? <EmptyState action={retry} icon="cloud-off-outline" title={why} /> : <Loading />;

    return (
      <List
        notice={isStale ? <Notice action={retry} message={t('payroll:stale')} title={why} tone="warning" /> : null}
        reopen={
          period.closedAt && period.id === lastPayClose?.id
            ? { ...buttonFor(reopen), title: t('payroll:reopen.title') }
            : undefined
        }
        view={view}
      />
    );
  }

  return (
    <Screen
      footer={footer()}
      fullWidth={fullWidth}
      scroll={!view}
      subtitle={period ? periodDates(format, period) : undefined}
      title={t('payroll:period')}
    >
      {body()}
    </Screen>
  );
}
