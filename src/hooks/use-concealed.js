import { createContext, useContext } from 'react';

export const ConcealedContext = createContext(false);

// True under the lock and the app switcher's cover. A modal has a window of its own, above both, so it must hide itself.
export const useConcealed = () => useContext(ConcealedContext);
