import { AllAuthorizationsScreen } from '#src/app/desk/all-authorizations.jsx';
import { AuditTableScreen } from '#src/app/desk/audit-table.jsx';
import { DailyAuditTableScreen, PayPeriodTableScreen } from '#src/app/desk/tables.jsx';
import { TodayScreen } from '#src/app/desk/today.jsx';
import { WeekScreen } from '#src/app/desk/week.jsx';
import { AUTHORIZATION_ICON } from '#src/authorizations/authorization-words.js';
import { DAILY_AUDIT_ICON } from '#src/billing/billing-words.js';
import { routes } from '#src/navigation/routes.js';

import { deskRoutes } from './routes.js';

/**
 * The pages that only the desk has, listed as in src/navigation/screens/. One with the name of a phone's screen takes
 * that screen's place.
 */
export const deskScreens = [
  {
    name: deskRoutes.today,
    component: TodayScreen,
    menu: { icon: 'view-dashboard-outline', labelKey: 'common:today', before: routes.home },
  },
  { name: routes.schedule, component: WeekScreen },
  { name: routes.payPeriod, component: PayPeriodTableScreen },
  {
    name: routes.dailyAudit,
    component: DailyAuditTableScreen,
    menu: { icon: DAILY_AUDIT_ICON, labelKey: 'billing:dailyAudit', before: routes.reports },
  },
  {
    name: deskRoutes.allAuthorizations,
    component: AllAuthorizationsScreen,
    menu: { icon: AUTHORIZATION_ICON, labelKey: 'authorizations:title', before: routes.reports },
  },
  { name: routes.auditTrail, component: AuditTableScreen },
].map((screen) => ({ ...screen, supervisorOnly: true, fullWidth: true }));
