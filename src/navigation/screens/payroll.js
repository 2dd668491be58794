import { MyPayScreen } from '#src/app/payroll/my-pay.jsx';
import { PayPeriodScreen } from '#src/app/payroll/pay-period.jsx';
import { PayrollScreen } from '#src/app/payroll/payroll.jsx';
import { PayrollSettingsScreen } from '#src/app/payroll/payroll-settings.jsx';
import { routes } from '#src/navigation/routes.js';

export const payrollScreens = [
  { name: routes.payroll, component: PayrollScreen, supervisorOnly: true },
  { name: routes.payPeriod, component: PayPeriodScreen, supervisorOnly: true },
  { name: routes.payrollSettings, component: PayrollSettingsScreen, supervisorOnly: true },
  { name: routes.myPay, component: MyPayScreen },
];
