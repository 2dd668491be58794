import './pointer.css';

import { guardDeskScreen } from '#src/app/desk/named-records.jsx';
import { deskScreens } from '#src/desk/screens.js';

import { DeskContainer } from './desk-container.jsx';
import { focusField } from './focus.js';

/** What the desk adds to the wide layout. Its entry hands this in as `services.deskLayout`. */
export const deskLayout = { screens: deskScreens, Container: DeskContainer, screenLayout: guardDeskScreen, focusField };
