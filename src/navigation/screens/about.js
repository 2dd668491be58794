import { AboutScreen } from '#src/app/about/about.jsx';
import { AboutEditorScreen } from '#src/app/about/about-editor.jsx';
import { HospitalSheetScreen } from '#src/app/about/hospital-sheet.jsx';
import { routes } from '#src/navigation/routes.js';

export const aboutScreens = [
  { name: routes.about, component: AboutScreen },
  { name: routes.aboutEditor, component: AboutEditorScreen, supervisorOnly: true },
  { name: routes.hospitalSheet, component: HospitalSheetScreen },
];
