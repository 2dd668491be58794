// The phone's screens that need only a table in place of their list.
import { DailyAuditScreen } from '#src/app/billing/daily-audit.jsx';
import { PayPeriodScreen } from '#src/app/payroll/pay-period.jsx';
import { FindingTable } from '#src/components/desk/finding-table.jsx';
import { PeriodTable } from '#src/components/desk/period-table.jsx';

export const PayPeriodTableScreen = ({ route }) => <PayPeriodScreen fullWidth List={PeriodTable} route={route} />;

export const DailyAuditTableScreen = () => <DailyAuditScreen fullWidth Findings={FindingTable} />;
