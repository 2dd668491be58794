import { ImportFileScreen } from '#src/app/agency/import-file.jsx';

import { routes } from '../routes.js';

export const importScreens = [{ name: routes.importFile, component: ImportFileScreen, supervisorOnly: true }];
