import { ClientBehaviorScreen } from '#src/app/behavior/client-behavior.jsx';
import { IncidentScreen } from '#src/app/behavior/incident.jsx';
import { IncidentEditorScreen } from '#src/app/behavior/incident-editor.jsx';
import { RecentIncidentsScreen } from '#src/app/behavior/recent-incidents.jsx';
import { routes } from '#src/navigation/routes.js';

export const behaviorScreens = [
  {
    name: routes.clientBehavior,
    component: ClientBehaviorScreen,
    profileTab: { icon: 'chart-bar', labelKey: 'behavior:tab' },
  },
  { name: routes.incident, component: IncidentScreen },
  { name: routes.incidentEditor, component: IncidentEditorScreen },
  { name: routes.recentIncidents, component: RecentIncidentsScreen },
];
