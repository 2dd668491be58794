import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { ReminderNotice } from '#src/components/reminders/reminder-notice.jsx';
import { SealedWorkNotice } from '#src/components/sync/sealed-work-notice.jsx';
import { SetAsideCard, UnsentCard } from '#src/components/sync/unsent-card.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useSessionState } from '#src/hooks/use-session.js';
import { useOwnWork } from '#src/standing/use-own-work.js';
import { selectSyncStatus, selectUnsent, syncNow } from '#src/store/sync-status.js';

export function UnsentWorkScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const setAside = useOwnWork().waiting;
  const [refused, pending] = partition(useSelector(selectUnsent), 'refused');
  const unreadable = useSelector((state) => selectSyncStatus(state).unreadableCount);
  const sync = useAction(() => dispatch(syncNow()));
  const { sealedWork } = useSessionState();
  const sent = sealedWork
    ? { title: t('sync:ownSent') }
    : { title: t('sync:allSent'), message: t('sync:allSentDetail') };

  return (
    <Screen
      footer={<Button busy={sync.busy} icon="sync" title={t('sync:now')} onPress={sync.run} />}
      scroll={false}
      title={t('sync:title')}
    >
      <RecordList
        data={[...refused, ...setAside, ...pending]}
        empty={unreadable ? null : { icon: 'cloud-check-outline', ...sent }}
        footer={pending.length > 0 ? <ReminderNotice /> : null}
        header={
          unreadable || sealedWork ? (
            <>
              {unreadable ? <Notice message={t('sync:unreadable', { count: unreadable })} tone="danger" /> : null}
              <SealedWorkNotice />
            </>
          ) : null
        }
        keyExtractor={(item) => item.id ?? item.record.id}
        renderItem={({ item }) => (item.changes ? <SetAsideCard conflict={item} /> : <UnsentCard work={item} />)}
      />
    </Screen>
  );
}
