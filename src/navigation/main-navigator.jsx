import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineContext } from '#src/components/layout/offline-banner.jsx';
import { guardScreen } from '#src/errors/error-boundary.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { RoundProvider } from '#src/medications/round-provider.jsx';
import { OwnWorkProvider } from '#src/review/own-work-provider.jsx';
import { colors } from '#src/theme/tokens.js';

import { routes } from './routes.js';
import { screensFor } from './screens.js';
import { ScreensContext } from './screens-context.js';
import { MainTabs } from './tabs.jsx';

const Stack = createStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary } };
const OPTIONS = { cardStyle: { flex: 1 }, headerShown: false };
const NO_TITLE = { enabled: false };

export const navigationRef = createNavigationContainerRef();

export function MainNavigator() {
  const { isSupervisor } = useAccount();
  const screens = useMemo(() => screensFor(isSupervisor), [isSupervisor]);

  return (
    <ScreensContext value={screens}>
      <Connection>
        <OwnWorkProvider>
          <RoundProvider>
            <NavigationContainer ref={navigationRef} documentTitle={NO_TITLE} theme={THEME}>
              <Stack.Navigator screenLayout={guardScreen} screenOptions={OPTIONS}>
                <Stack.Screen component={MainTabs} name={routes.tabs} />
                {screens
                  .filter(({ tab, profileTab }) => !tab && !profileTab)
                  .map(({ name, component }) => (
                    <Stack.Screen key={name} component={component} name={name} />
                  ))}
              </Stack.Navigator>
            </NavigationContainer>
          </RoundProvider>
        </OwnWorkProvider>
      </Connection>
    </ScreensContext>
  );
}

// Apart from the navigator, so that losing the signal redraws only the banners.
function Connection({ children }) {
  const { t } = useTranslation();
  const offline = !useOnline();

  useAnnouncement(offline && t('common:offline'));

  return <OfflineContext value={offline}>{children}</OfflineContext>;
}
