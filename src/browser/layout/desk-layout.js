import './pointer.css';

import { deskScreens } from '#src/desk/screens.js';

import { DeskContainer } from './desk-container.jsx';

/** What the desk adds to the wide layout. Its entry hands this in as `services.deskLayout`. */
export const deskLayout = { screens: deskScreens, Container: DeskContainer };
