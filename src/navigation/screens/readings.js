import { ReadingScreen } from '#src/app/readings/reading.jsx';
import { ReadingEditorScreen } from '#src/app/readings/reading-editor.jsx';
import { ReadingHistoryScreen } from '#src/app/readings/reading-history.jsx';
import { ReadingLimitsScreen } from '#src/app/readings/reading-limits.jsx';
import { ReadingsScreen } from '#src/app/readings/readings.jsx';
import { routes } from '#src/navigation/routes.js';

export const readingsScreens = [
  { name: routes.readings, component: ReadingsScreen },
  { name: routes.readingHistory, component: ReadingHistoryScreen },
  { name: routes.reading, component: ReadingScreen },
  { name: routes.readingEditor, component: ReadingEditorScreen },
  { name: routes.readingLimits, component: ReadingLimitsScreen, supervisorOnly: true },
];
