import { Fragment, memo, useDeferredValue, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';

import { StepCallouts } from '#src/components/protocols/step-callouts.jsx';
import { ConfirmProvider } from '#src/confirm/confirm-provider.jsx';
import { ConcealedContext } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';
import { useSession } from '#src/hooks/use-session.js';
import { MainNavigator } from '#src/navigation/main-navigator.jsx';
import { ToastProvider } from '#src/toast/toast-provider.jsx';

const Screens = memo(MainNavigator);

/**
 * The app's screens. They stay mounted while the app is locked, so that unlocking returns to the same screen with what
 * was typed. At a start they are mounted unseen while `unlocking`, so that Home is ready by the time the PIN is typed.
 */
export function SignedInApp({ covered, locked, unlocking }) {
  const { Guard = Fragment } = useServices();
  const [store] = useState(useSession().store);
  const [mounted, setMounted] = useState(false);
  // Deferred, so that the lock screen is drawn first and its keys can interrupt the work.
  const mayPrepare = useDeferredValue(unlocking, false);

  if ((mayPrepare || !locked) && !mounted) setMounted(true);

  useEffect(() => {
    if (!locked) return undefined;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;

    // While the app is locked, Android's Back button leaves it. Otherwise Back would close the hidden screens one by
    // one.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();

      return true;
    });

    return () => subscription.remove();
  }, [locked]);

  return (
    <View aria-hidden={locked} style={locked ? styles.hidden : styles.shown}>
      <Provider store={store}>
        <ConcealedContext value={locked || covered}>
          <ToastProvider>
            <StepCallouts />
            <ConfirmProvider>
              <Guard>{mounted ? <Screens /> : null}</Guard>
            </ConfirmProvider>
          </ToastProvider>
        </ConcealedContext>
      </Provider>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
