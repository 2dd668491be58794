import { UnsentWorkScreen } from '#src/app/sync/unsent-work.jsx';
import { routes } from '#src/navigation/routes.js';

export const syncScreens = [{ name: routes.unsentWork, component: UnsentWorkScreen }];
