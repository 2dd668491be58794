import { deskScreens } from './screens.js';

/** What the desk adds to the wide layout. Its entry hands this in as `services.deskLayout`. */
export const deskLayout = { screens: deskScreens };
