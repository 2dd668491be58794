import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';

export function RecordsTrouble({ screen }) {
  const { t } = useTranslation();
  const session = useSession();
  const [asking, setAsking] = useState(false);
  const retry = useAction(session.retry);
  const erase = useAction(session.eraseUnreadable);

  const choices = (
    <>
      <Button busy={retry.busy} title={t('common:retry')} variant="light" onPress={retry.run} />
      {screen === 'key-missing' ? (
        <Button title={t('auth:trouble.startAfresh')} variant="clearLight" onPress={() => setAsking(true)} />
      ) : null}
      <Button title={t('auth:signIn.other')} variant="clearLight" onPress={() => session.chooseSignIn(true)} />
    </>
  );
  const cancel = <Button title={t('common:cancel')} variant="light" onPress={() => setAsking(false)} />;

  return (
    <GateScreen
      footer={asking ? cancel : choices}
      icon={screen === 'format-newer' ? 'cellphone-arrow-down' : 'key-alert-outline'}
      message={t(`auth:trouble.${screen}.message`)}
      title={t(`auth:trouble.${screen}.title`)}
    >
      {asking ? (
        <Notice
          announce
          action={{ title: t('auth:trouble.erase'), variant: 'danger', busy: erase.busy, onPress: erase.run }}
          message={t('auth:trouble.eraseWarning')}
          tone="danger"
        />
      ) : null}
    </GateScreen>
  );
}
