import { createContext, useContext } from 'react';

export const ConcealedContext = createContext(false);

/**
 * True while the lock screen or the app switcher's cover hides the app. A modal is drawn above both, so it must hide
 * itself.
 */
export const useConcealed = () => useContext(ConcealedContext);
