import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DOSE_WINDOW } from '#domain/medications/slot-status.js';
import { RenewalGate } from '#src/app/sign-in/renewal-gate.jsx';
import { OfflineContext } from '#src/components/layout/offline-banner.jsx';
import { ShiftReminders } from '#src/components/shifts/shift-reminders.jsx';
import { AskForTotals } from '#src/components/totals/ask-for-totals.jsx';
import { guardScreen } from '#src/errors/error-boundary.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useServices } from '#src/hooks/use-services.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { useWide } from '#src/hooks/use-wide.js';
import { RoundProvider } from '#src/medications/round-provider.jsx';
import { MyWeekProvider } from '#src/shifts/my-week-provider.jsx';
import { OwnWorkProvider } from '#src/standing/own-work-provider.jsx';
import { selectSignInLapsed, selectSyncedAt } from '#src/store/sync-status.js';
import { colors } from '#src/theme/tokens.js';

import { routes } from './routes.js';
import { screensFor } from './screens.js';
import { ScreensContext } from './screens-context.js';
import { MainTabs } from './tabs.jsx';
import { WideScreens } from './wide/wide-screens.jsx';

const Stack = createStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary } };
const OPTIONS = { cardStyle: { flex: 1 }, headerShown: false };
const NO_TITLE = { enabled: false };

export const navigationRef = createNavigationContainerRef();

export function MainNavigator() {
  const { isSupervisor } = useAccount();
  const { deskLayout } = useServices();
  const screens = useMemo(() => screensFor(isSupervisor, deskLayout?.screens), [isSupervisor, deskLayout]);
  const Screens = useWide() ? WideScreens : PhoneScreens;

  return (
    <ScreensContext value={screens}>
      {isSupervisor ? <AskForTotals /> : null}
      <OfflineBannerProvider>
        <MyWeekProvider>
          <ShiftReminders>
            <OwnWorkProvider>
              <RoundProvider>
                <Screens ref={navigationRef} documentTitle={NO_TITLE} theme={THEME} />
              </RoundProvider>
            </OwnWorkProvider>
          </ShiftReminders>
        </MyWeekProvider>
      </OfflineBannerProvider>
    </ScreensContext>
  );
}

function PhoneScreens(container) {
  const screens = useContext(ScreensContext);

  return (
    <NavigationContainer {...container}>
      <Stack.Navigator screenLayout={guardScreen} screenOptions={OPTIONS}>
        <Stack.Screen component={GatedTabs} name={routes.tabs} />
        {screens
          .filter(({ tab, profileTab }) => !tab && !profileTab)
          .map(({ name, component }) => (
            <Stack.Screen key={name} component={component} name={name} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function GatedTabs() {
  return (
    <RenewalGate mayAsk={useIsFocused()}>
      <MainTabs />
    </RenewalGate>
  );
}

// Provides the offline banner's text. It is a component of its own, so that losing the signal does not redraw the
// navigator.
function OfflineBannerProvider({ children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const syncedAt = useSelector(selectSyncedAt);
  const lapsed = useSelector(selectSignInLapsed) && online && t('auth:renewal.lapsed.banner');
  const offline = online ? null : t('common:offline');
  // After DOSE_WINDOW without a sync, a dose that a colleague gave can show as overdue, so the banner says when the
  // phone last synced.
  const isOld = syncedAt > 0 && now - syncedAt >= DOSE_WINDOW;
  const old =
    isOld && t(online ? 'common:lastSynced' : 'common:offlineLastSynced', { ago: format.relative(syncedAt, now) });

  useAnnouncement(lapsed || offline);

  return <OfflineContext value={lapsed || old || offline}>{children}</OfflineContext>;
}
