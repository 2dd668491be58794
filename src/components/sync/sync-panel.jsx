import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useSessionState } from '#src/hooks/use-session.js';
import { useSyncStatus } from '#src/hooks/use-sync-status.js';
import { failureKey } from '#src/i18n/sync-failure-key.js';
import { routes } from '#src/navigation/routes.js';
import { useOwnWork } from '#src/standing/use-own-work.js';
import { syncNow } from '#src/store/sync-status.js';

import { SealedWorkNotice } from './sealed-work-notice.jsx';

export function SyncPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const format = useFormat();
  const now = useNow();
  const { sealedWork } = useSessionState();
  const setAside = useOwnWork().waiting;
  const { listening, lastSyncAt, error, retryAt, downloaded, pendingCount, refusedCount } = useSyncStatus();
  const sync = useAction(() => dispatch(syncNow()));
  const syncedAt = listening && !error ? Math.max(now, lastSyncAt) : lastSyncAt;
  const counts = [
    pendingCount > refusedCount && t('sync:panel.pending', { count: pendingCount - refusedCount }),
    refusedCount > 0 && t('sync:panel.refused', { count: refusedCount }),
    setAside.length > 0 && t('sync:panel.setAside', { count: setAside.length }),
  ].filter(Boolean);

  return (
    <Section title={t('sync:panel.title')}>
      {error ? (
        <Notice
          message={[t(failureKey(error)), retryAt && t('sync:panel.retryAt', { time: format.time(retryAt) })]
            .join(' ')
            .trim()}
          title={t('sync:panel.failed')}
          tone="warning"
        />
      ) : null}
      {downloaded === null || error ? null : (
        <Notice icon="cloud-download-outline" message={t('sync:panel.downloading')}>
          <ProgressBar label={t('sync:panel.downloading')} total={100} value={Math.round(downloaded * 100)} />
        </Notice>
      )}
      <SealedWorkNotice />
      <RowGroup>
        <ValueRow label={t('sync:panel.last')} value={syncedAt ? format.dateTime(syncedAt) : t('sync:panel.never')} />
        <ListRow
          danger={refusedCount > 0}
          detail={counts.join(', ') || t(sealedWork ? 'sync:ownSent' : 'sync:allSent')}
          title={t('sync:title')}
          onPress={() => navigation.navigate(routes.unsentWork)}
        />
        <ListRow title={t('standing:title')} onPress={() => navigation.navigate(routes.decisions)} />
      </RowGroup>
      <Button busy={sync.busy} icon="sync" title={t('sync:now')} variant="outline" onPress={sync.run} />
    </Section>
  );
}
