import { SettingsScreen } from '#src/app/settings/settings.jsx';
import { routes } from '#src/navigation/routes.js';

export const settingsScreens = [{ name: routes.settings, component: SettingsScreen }];
