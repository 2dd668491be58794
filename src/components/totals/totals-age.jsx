import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useStaleSince } from '#src/hooks/use-stale-since.js';
import { useToday } from '#src/hooks/use-today.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { useServerLacksTotals, useTotalsBehindSince, useUncountedKeys } from '#src/totals/use-totals.js';

import { UncountedNotice } from './uncounted-notice.jsx';

/** Tells a supervisor when the totals are old, partial or missing, because her phone does not hear from the server or that fails to count. */
export function TotalsAge() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isSupervisor } = useAccount();
  const today = useToday();
  const staleSince = useStaleSince(useNow());
  const since = useTotalsBehindSince() ?? staleSince;
  const uncounted = useUncountedKeys();
  const serverLacksTotals = useServerLacksTotals();
  const hasFailed = useSelector((state) => state.sync.totalsFailed);

  if (hasFailed) return <Notice icon="cloud-alert-outline" message={t('common:totalsFailed')} tone="warning" />;
  if (!isSupervisor) return null;
  if (serverLacksTotals)
    return <Notice icon="cloud-alert-outline" message={t('common:totalsNeedUpdate')} tone="warning" />;

  return (
    <>
      {since ? (
        <Notice
          icon="cloud-clock-outline"
          message={t('common:totalsAge', { when: whenLabel(format, since, today) })}
          tone="warning"
        />
      ) : null}
      {uncounted.length > 0 ? <UncountedNotice ids={uncounted} /> : null}
    </>
  );
}
