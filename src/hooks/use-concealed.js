import { createContext, useContext } from 'react';

export const ConcealedContext = createContext(false);

/**
 * True while the lock screen or the app switcher's cover hides the app. A modal is drawn above both, so it must hide
 * itself. The screens run under the lock, so whatever speaks, asks for a permission or counts as seen must wait too.
 */
export const useConcealed = () => useContext(ConcealedContext);
