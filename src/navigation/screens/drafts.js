import { DraftsScreen } from '#src/app/drafts/drafts.jsx';
import { routes } from '#src/navigation/routes.js';

export const draftsScreens = [{ name: routes.drafts, component: DraftsScreen }];
