import { ClientScreen } from '#src/app/clients/client.jsx';
import { ClientEditorScreen } from '#src/app/clients/client-editor.jsx';
import { LocationEditorScreen } from '#src/app/clients/location-editor.jsx';
import { ProgramEditorScreen } from '#src/app/clients/program-editor.jsx';
import { ProgramsScreen } from '#src/app/clients/programs.jsx';
import { RosterScreen } from '#src/app/clients/roster.jsx';
import { routes } from '#src/navigation/routes.js';

export const clientsScreens = [
  { name: routes.roster, component: RosterScreen, tab: { icon: 'account-group', labelKey: 'roster:title' } },
  { name: routes.clientEditor, component: ClientEditorScreen, supervisorOnly: true },
  { name: routes.locationEditor, component: LocationEditorScreen, supervisorOnly: true },
  { name: routes.programs, component: ProgramsScreen, supervisorOnly: true },
  { name: routes.programEditor, component: ProgramEditorScreen, supervisorOnly: true },
  { name: routes.client, component: ClientScreen },
];
