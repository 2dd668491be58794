import { ReportScreen } from '#src/app/reports/report.jsx';
import { ReportsScreen } from '#src/app/reports/reports.jsx';
import { routes } from '#src/navigation/routes.js';

export const reportsScreens = [
  { name: routes.reports, component: ReportsScreen, supervisorOnly: true },
  { name: routes.report, component: ReportScreen, supervisorOnly: true },
];
