import { TimeEntryScreen } from '#src/app/pay/time-entry.jsx';
import { TimeEntryEditorScreen } from '#src/app/pay/time-entry-editor.jsx';
import { routes } from '#src/navigation/routes.js';

export const payScreens = [
  { name: routes.timeEntry, component: TimeEntryScreen },
  { name: routes.timeEntryEditor, component: TimeEntryEditorScreen },
];
