import { useTranslation } from 'react-i18next';

import { GateScreen } from '#src/components/auth/gate-screen.jsx';
import { Button } from '#src/components/button.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';

export function HandOver() {
  const { t } = useTranslation();
  const session = useSession();
  const send = useAction(session.sendAll);

  const footer = (
    <>
      <Button busy={send.busy} title={t('auth:handOver.send')} variant="light" onPress={send.run} />
      <Button title={t('auth:signIn.other')} variant="clearLight" onPress={() => session.chooseSignIn(true)} />
    </>
  );

  return (
    <GateScreen
      footer={footer}
      icon="cloud-upload-outline"
      message={t('auth:handOver.message')}
      title={t('auth:handOver.title')}
    />
  );
}
