import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useBiometrics } from '#src/hooks/use-biometrics.js';
import { useSession } from '#src/hooks/use-session.js';

export function OfferBiometrics() {
  const { t } = useTranslation();
  const session = useSession();
  const { icon, label, prompt, problemWith } = useBiometrics();
  const [problem, setProblem] = useState(null);
  const turnOn = useAction(async () => setProblem(problemWith(await session.enableBiometrics(prompt))), {
    onFailure: setProblem,
  });

  const footer = (
    <>
      <Button busy={turnOn.busy} title={t('auth:biometrics.turnOn')} variant="light" onPress={turnOn.run} />
      <Button title={t('auth:biometrics.notNow')} variant="clearLight" onPress={session.disableBiometrics} />
    </>
  );

  return (
    <GateScreen footer={footer} icon={icon} message={t('auth:biometrics.offer')} title={label}>
      {problem ? <Notice announce message={problem} tone="warning" /> : null}
    </GateScreen>
  );
}
