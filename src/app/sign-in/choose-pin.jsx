import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinScreen } from '#src/components/sign-in/pin-screen.jsx';
import { useSession } from '#src/hooks/use-session.js';
import { isEasyPin } from '#src/session/easy-pin.js';

export function ChoosePin() {
  const { t } = useTranslation();
  const session = useSession();
  const [first, setFirst] = useState(null);
  const [problemKey, setProblemKey] = useState(null);

  async function enter(digits) {
    if (digits === first) return session.choosePin(digits);
    if (!first && isEasyPin(digits)) return setProblemKey('auth:pin.tooEasy');
    setProblemKey(first ? 'auth:pin.differed' : null);
    setFirst(first ? null : digits);
  }

  return (
    <PinScreen
      error={problemKey ? t(problemKey) : null}
      link={first ? { title: t('common:form.startOver'), onPress: () => setFirst(null) } : null}
      message={t(first ? 'auth:pin.repeatMessage' : 'auth:pin.chooseMessage')}
      title={t(first ? 'auth:pin.repeat' : 'auth:pin.choose')}
      onEnter={enter}
    />
  );
}
