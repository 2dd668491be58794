import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const MuteToastsContext = createContext(null);

/** No toast is shown or spoken while the calling component's screen is in front. */
export function useNoToasts() {
  const setMuted = useContext(MuteToastsContext);

  useFocusEffect(
    useCallback(() => {
      setMuted(true);

      return () => setMuted(false);
    }, [setMuted]),
  );
}
