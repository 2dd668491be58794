import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DAILY_AUDIT_ICON } from '#src/billing/billing-words.js';
import { useDailyAudit } from '#src/billing/use-daily-audit.js';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { routes } from '#src/navigation/routes.js';

/**
 * Stands in for a screen until the daily audit is set up and has been read. `children` is then called with the result of
 * `useDailyAudit`, the `frame` of props for its Screen, and a `notice` while the view is out of date.
 */
export function WithDailyAudit({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { billing } = useAccount().agency;
  const onPress = () => navigation.navigate(routes.billingSettings);

  if (!billing) {
    return (
      <Screen title={title}>
        <EmptyState
          action={{ title: t('billing:setUp.action'), onPress }}
          icon={DAILY_AUDIT_ICON}
          message={t('billing:setUp.message')}
          title={t('billing:setUp.title')}
        />
      </Screen>
    );
  }

  const actions = [{ icon: 'tune-variant', label: t('billing:settings.title'), onPress }];
  const subtitle = t('billing:since', { date: format.date(billing.from) });

  return <OnceRead frame={{ title, subtitle, actions }}>{children}</OnceRead>;
}

function OnceRead({ frame, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  const result = useDailyAudit();
  const isStale = result.failed || !online;
  const retry = online ? { title: t('common:retry'), onPress: result.reload } : undefined;
  const why = t(online ? 'billing:failed' : 'billing:offline');
  const notice = isStale ? <Notice action={retry} message={t('billing:stale')} title={why} tone="warning" /> : null;

  // A visit that was just fixed stays listed until the answer comes, which can take some seconds.
  const subtitle = result.loading ? t('billing:checking') : frame.subtitle;

  if (result.view) return children({ ...result, frame: { ...frame, subtitle }, notice });

  return (
    <Screen {...frame}>
      {isStale ? <EmptyState action={retry} icon="cloud-off-outline" title={why} /> : <Loading />}
    </Screen>
  );
}
