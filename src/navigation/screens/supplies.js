import { CountingEditorScreen } from '#src/app/supplies/counting-editor.jsx';
import { SuppliesScreen } from '#src/app/supplies/supplies.jsx';
import { SupplyScreen } from '#src/app/supplies/supply.jsx';
import { SupplyEditorScreen } from '#src/app/supplies/supply-editor.jsx';
import { SupplyEntryScreen } from '#src/app/supplies/supply-entry.jsx';
import { routes } from '#src/navigation/routes.js';

export const suppliesScreens = [
  { name: routes.supplies, component: SuppliesScreen },
  { name: routes.supply, component: SupplyScreen },
  { name: routes.supplyEditor, component: SupplyEditorScreen },
  { name: routes.supplyEntry, component: SupplyEntryScreen },
  { name: routes.countingEditor, component: CountingEditorScreen, supervisorOnly: true },
];
