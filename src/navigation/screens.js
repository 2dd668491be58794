import sortBy from 'lodash/sortBy.js';

import { rosterScreens } from '#src/navigation/screens/clients.js';
import { timeScreens } from '#src/navigation/screens/visits.js';

import { routes } from './routes.js';
import { agencyScreens } from './screens/agency.js';
import { goalsScreens } from './screens/goals.js';
import { homeScreens } from './screens/home.js';
import { importScreens } from './screens/import.js';
import { medicationsScreens } from './screens/medications.js';
import { ordersScreens } from './screens/orders.js';
import { profileScreens } from './screens/profile.js';
import { reportsScreens } from './screens/reports.js';
import { reviewScreens } from './screens/review.js';
import { settingsScreens } from './screens/settings.js';

const ORDER = Object.values(routes);

// Each is { name, component, supervisorOnly?, tab?, profileTab? }. Tabs appear in the order of routes.js.
const screens = sortBy(
  [
    agencyScreens,
    goalsScreens,
    homeScreens,
    importScreens,
    medicationsScreens,
    ordersScreens,
    profileScreens,
    reportsScreens,
    reviewScreens,
    rosterScreens,
    settingsScreens,
    timeScreens,
  ].flat(),
  ({ name }) => ORDER.indexOf(name),
);

export const screensFor = (isSupervisor) => screens.filter(({ supervisorOnly }) => isSupervisor || !supervisorOnly);
