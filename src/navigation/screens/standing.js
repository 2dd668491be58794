import { DecisionsScreen } from '#src/app/standing/decisions.jsx';
import { routes } from '#src/navigation/routes.js';

export const standingScreens = [{ name: routes.decisions, component: DecisionsScreen }];
