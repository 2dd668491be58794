import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useSession } from '#src/hooks/use-session.js';
import { useNoToasts } from '#src/toast/use-no-toasts.js';

/**
 * For a component that is shown while a client holds the phone. Back calls `onBack` and does not leave the screen. The app locks
 * when the component goes for any reason or another screen opens over it. Toasts are muted, since one can be about another client
 * or offer Undo.
 */
export function useHandedOver(onBack) {
  const navigation = useNavigation();
  const { lock } = useSession();

  usePreventRemove(true, onBack);
  useNoToasts();

  useLayoutEffect(() => navigation.addListener('blur', lock), [lock, navigation]);

  useLayoutEffect(() => {
    // On iOS, half a swipe from the edge would show the screen underneath.
    navigation.setOptions({ gestureEnabled: false });

    return () => {
      lock();
      navigation.setOptions({ gestureEnabled: undefined });
    };
  }, [lock, navigation]);
}
