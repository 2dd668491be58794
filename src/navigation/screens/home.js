import { HomeScreen } from '#src/app/home/home.jsx';
import { routes } from '#src/navigation/routes.js';

export const homeScreens = [
  { name: routes.home, component: HomeScreen, tab: { icon: 'home-outline', labelKey: 'home:title' } },
];
