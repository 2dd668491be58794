import { BillingScreen } from '#src/app/billing/billing.jsx';
import { BillingSettingsScreen } from '#src/app/billing/billing-settings.jsx';
import { DailyAuditScreen } from '#src/app/billing/daily-audit.jsx';
import { routes } from '#src/navigation/routes.js';

export const billingScreens = [
  { name: routes.dailyAudit, component: DailyAuditScreen, supervisorOnly: true },
  { name: routes.billing, component: BillingScreen, supervisorOnly: true },
  { name: routes.billingSettings, component: BillingSettingsScreen, supervisorOnly: true },
];
