import { ThemeProvider } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '#src/components/button.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { ServicesContext } from '#src/hooks/use-services.js';
import { theme } from '#src/theme/theme.js';

// These screens show while the tab may not open storage, so they have no services.
const NO_SERVICES = {};

function Message({ icon, title, message, action, onPress }) {
  const [busy, setBusy] = useState(false);

  function press() {
    setBusy(true);
    onPress();
  }

  return (
    <ServicesContext value={NO_SERVICES}>
      <SafeAreaProvider>
        <ThemeProvider theme={theme}>
          <GateScreen icon={icon} message={message} title={title}>
            <Button busy={busy} title={action} variant="light" onPress={press} />
          </GateScreen>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

export function OpenInAnotherTab({ onTakeOver }) {
  const { t } = useTranslation();

  return (
    <Message
      action={t('browser:otherTab.action')}
      icon="tab"
      message={t('browser:otherTab.message')}
      title={t('browser:otherTab.title')}
      onPress={onTakeOver}
    />
  );
}

export function CannotStart({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Message
      action={t('common:retry')}
      icon="web-off"
      message={t('browser:noStorage.message')}
      title={t('browser:noStorage.title')}
      onPress={onRetry}
    />
  );
}
