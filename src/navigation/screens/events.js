import { EmergencyScreen } from '#src/app/events/emergency.jsx';
import { EventScreen } from '#src/app/events/event.jsx';
import { EventEditorScreen } from '#src/app/events/event-editor.jsx';
import { EventToldScreen } from '#src/app/events/event-told.jsx';
import { EventsScreen } from '#src/app/events/events.jsx';
import { routes } from '#src/navigation/routes.js';

export const eventsScreens = [
  { name: routes.emergency, component: EmergencyScreen },
  { name: routes.events, component: EventsScreen },
  { name: routes.event, component: EventScreen },
  { name: routes.eventEditor, component: EventEditorScreen },
  { name: routes.eventTold, component: EventToldScreen },
];
