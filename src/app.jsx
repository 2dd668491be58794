import { ThemeProvider } from '@rneui/themed';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { SessionGate } from '#src/app/sign-in/session-gate.jsx';

import { sessionOf } from './app-session.js';
import { ErrorBoundary } from './errors/error-boundary.jsx';
import { ServicesContext } from './hooks/use-services.js';
import { SessionContext } from './hooks/use-session.js';
import { startI18n } from './i18n/i18n.js';
import { theme } from './theme/theme.js';

export function App({ services }) {
  const { SafeArea } = services;
  const session = sessionOf(services);

  useEffect(() => {
    startI18n(services);
    session.start();

    return () => void session.screensClosed();
  }, [services, session]);

  return (
    <ServicesContext value={services}>
      <SafeArea>
        <ThemeProvider theme={theme}>
          <StatusBar barStyle="light-content" />
          <SessionContext value={session}>
            <ErrorBoundary>
              <SessionGate />
            </ErrorBoundary>
          </SessionContext>
        </ThemeProvider>
      </SafeArea>
    </ServicesContext>
  );
}
