import { createContext } from 'react';

/**
 * The screens that the signed-in user may open. The client profile's tabs read them here, since importing screens.js
 * would be circular.
 */
export const ScreensContext = createContext([]);
