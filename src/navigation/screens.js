import sortBy from 'lodash/sortBy.js';

import { routes } from './routes.js';
import { aboutScreens } from './screens/about.js';
import { agencyScreens } from './screens/agency.js';
import { authorizationsScreens } from './screens/authorizations.js';
import { behaviorScreens } from './screens/behavior.js';
import { billingScreens } from './screens/billing.js';
import { clientsScreens } from './screens/clients.js';
import { draftsScreens } from './screens/drafts.js';
import { eventsScreens } from './screens/events.js';
import { goalsScreens } from './screens/goals.js';
import { groupsScreens } from './screens/groups.js';
import { homeScreens } from './screens/home.js';
import { importScreens } from './screens/import.js';
import { medicationsScreens } from './screens/medications.js';
import { notesScreens } from './screens/notes.js';
import { ordersScreens } from './screens/orders.js';
import { payScreens } from './screens/pay.js';
import { payrollScreens } from './screens/payroll.js';
import { protocolsScreens } from './screens/protocols.js';
import { readingsScreens } from './screens/readings.js';
import { recordsScreens } from './screens/records.js';
import { reportsScreens } from './screens/reports.js';
import { reviewScreens } from './screens/review.js';
import { settingsScreens } from './screens/settings.js';
import { shiftsScreens } from './screens/shifts.js';
import { signaturesScreens } from './screens/signatures.js';
import { standingScreens } from './screens/standing.js';
import { suppliesScreens } from './screens/supplies.js';
import { syncScreens } from './screens/sync.js';
import { tasksScreens } from './screens/tasks.js';
import { teamScreens } from './screens/team.js';
import { visitsScreens } from './screens/visits.js';
import { waiverScreens } from './screens/waiver.js';

const ORDER = Object.values(routes);

// Each folder of src/app lists its screens as { name, component, supervisorOnly?, tab?, profileTab?, fullWidth? }. Tabs
// appear in the order of routes.js.
const screens = sortBy(
  [
    aboutScreens,
    agencyScreens,
    authorizationsScreens,
    behaviorScreens,
    billingScreens,
    clientsScreens,
    draftsScreens,
    eventsScreens,
    goalsScreens,
    groupsScreens,
    homeScreens,
    importScreens,
    medicationsScreens,
    notesScreens,
    ordersScreens,
    protocolsScreens,
    readingsScreens,
    recordsScreens,
    reportsScreens,
    reviewScreens,
    settingsScreens,
    shiftsScreens,
    signaturesScreens,
    standingScreens,
    suppliesScreens,
    payScreens,
    payrollScreens,
    syncScreens,
    tasksScreens,
    teamScreens,
    visitsScreens,
    waiverScreens,
  ].flat(),
  ({ name }) => ORDER.indexOf(name),
);

/** The screens that a role may open. Each of `deskScreens` is added, or laid over the screen of its name. */
export function screensFor(isSupervisor, deskScreens = []) {
  const all = new Map(screens.map((screen) => [screen.name, screen]));

  for (const screen of deskScreens) all.set(screen.name, { ...all.get(screen.name), ...screen });

  return [...all.values()].filter(({ supervisorOnly }) => isSupervisor || !supervisorOnly);
}
