import { HomeScreen } from '#src/app/home/home.jsx';
import { OpenVisitsScreen } from '#src/app/home/open-visits.jsx';

import { routes } from '../routes.js';

export const homeScreens = [
  { name: routes.home, component: HomeScreen, tab: { icon: 'home-outline', labelKey: 'home:title' } },
  { name: routes.openVisits, component: OpenVisitsScreen, supervisorOnly: true },
];
