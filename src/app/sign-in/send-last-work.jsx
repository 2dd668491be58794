import { useTranslation } from 'react-i18next';
import { Provider, useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';
import { useSyncStatus } from '#src/hooks/use-sync-status.js';
import { failureKey } from '#src/i18n/sync-failure-key.js';
import { listLosses } from '#src/session/losses.js';

function Progress() {
  const { t } = useTranslation();
  const session = useSession();
  const send = useAction(session.sendAll);
  const losses = useSelector(session.selectLosses);
  const { error, pendingCount, refusedCount, unreadableCount } = useSyncStatus();
  // Sending cannot empty this outbox, so her records leave the phone only when she agrees to erase the rest.
  const isStuck = pendingCount > 0 && pendingCount === refusedCount + unreadableCount;

  const footer = (
    <>
      {isStuck ? (
        <Button title={t('auth:lastWork.erase')} variant="light" onPress={session.leaveDeactivated} />
      ) : (
        <Button busy={send.busy} title={t('auth:lastWork.send')} variant="light" onPress={send.run} />
      )}
      <Button title={t('auth:signIn.other')} variant="clearLight" onPress={() => session.chooseSignIn(true)} />
    </>
  );

  return (
    <GateScreen
      footer={footer}
      icon={isStuck ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      message={isStuck ? t('auth:lastWork.stuckMessage') : t('auth:lastWork.message')}
      title={isStuck ? t('auth:lastWork.stuckTitle') : t('auth:lastWork.title')}
    >
      {isStuck ? <Notice message={listLosses(t, losses)} tone="warning" /> : null}
      {error && !isStuck ? <Notice message={t(failureKey(error))} tone="warning" /> : null}
    </GateScreen>
  );
}

/** All that a deactivated worker sees while her last work is sent. It needs no unlock, so it shows no client data. */
export function SendLastWork() {
  return (
    <Provider store={useSession().store()}>
      <Progress />
    </Provider>
  );
}
