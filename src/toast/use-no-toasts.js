import { createContext, useContext, useLayoutEffect } from 'react';

export const MuteToastsContext = createContext(null);

/** No toast is shown or spoken while the calling component is mounted. */
export function useNoToasts() {
  const setMuted = useContext(MuteToastsContext);

  useLayoutEffect(() => {
    setMuted(true);

    return () => setMuted(false);
  }, [setMuted]);
}
