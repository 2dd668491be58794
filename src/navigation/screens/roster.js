import { ProgramEditorScreen } from '#src/app/agency/program-editor.jsx';
import { ProgramsScreen } from '#src/app/agency/programs.jsx';
import { ClientEditorScreen } from '#src/app/clients/client-editor.jsx';
import { LocationEditorScreen } from '#src/app/clients/location-editor.jsx';
import { RosterScreen } from '#src/app/clients/roster.jsx';

import { routes } from '../routes.js';

export const rosterScreens = [
  { name: routes.roster, component: RosterScreen, tab: { icon: 'account-group', labelKey: 'roster:title' } },
  { name: routes.clientEditor, component: ClientEditorScreen, supervisorOnly: true },
  { name: routes.locationEditor, component: LocationEditorScreen, supervisorOnly: true },
  { name: routes.programs, component: ProgramsScreen, supervisorOnly: true },
  { name: routes.programEditor, component: ProgramEditorScreen, supervisorOnly: true },
];
