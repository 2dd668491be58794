import { ClientBehaviorScreen } from '#src/app/behavior/client-behavior.jsx';
import { IncidentScreen } from '#src/app/behavior/incident.jsx';
import { IncidentEditorScreen } from '#src/app/behavior/incident-editor.jsx';
import { ClientScreen } from '#src/app/clients/client.jsx';
import { ClientDetailsScreen } from '#src/app/clients/client-details.jsx';
import { RecentIncidentsScreen } from '#src/app/home/recent-incidents.jsx';
import { ClientNotesScreen } from '#src/app/notes/client-notes.jsx';
import { NoteEditorScreen } from '#src/app/notes/note-editor.jsx';

import { routes } from '../routes.js';

export const profileScreens = [
  { name: routes.client, component: ClientScreen },
  { name: routes.clientDetails, component: ClientDetailsScreen },
  {
    name: routes.clientNotes,
    component: ClientNotesScreen,
    profileTab: { icon: 'note-text-outline', labelKey: 'notes:tab' },
  },
  { name: routes.noteEditor, component: NoteEditorScreen },
  {
    name: routes.clientBehavior,
    component: ClientBehaviorScreen,
    profileTab: { icon: 'chart-bar', labelKey: 'behavior:tab' },
  },
  { name: routes.incident, component: IncidentScreen },
  { name: routes.incidentEditor, component: IncidentEditorScreen },
  { name: routes.recentIncidents, component: RecentIncidentsScreen },
];
