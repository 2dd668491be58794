import { createContext, useContext, useSyncExternalStore } from 'react';

export const SessionContext = createContext(null);

export const useSession = () => useContext(SessionContext);

export function useSessionState() {
  const session = useSession();

  return useSyncExternalStore(session.subscribe, session.getState);
}
