import { ImportFileScreen } from '#src/app/import/import-file.jsx';
import { routes } from '#src/navigation/routes.js';

export const importScreens = [{ name: routes.importFile, component: ImportFileScreen, supervisorOnly: true }];
