import { DraftsScreen } from '#src/app/drafts/drafts.jsx';
import { SettingsScreen } from '#src/app/settings/settings.jsx';

import { routes } from '../routes.js';

export const settingsScreens = [
  { name: routes.settings, component: SettingsScreen },
  { name: routes.drafts, component: DraftsScreen },
];
