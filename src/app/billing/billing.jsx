import { useTranslation } from 'react-i18next';

import { BillingOverview } from '#src/components/billing/billing-overview.jsx';
import { WithDailyAudit } from '#src/components/billing/with-daily-audit.jsx';

export function BillingScreen() {
  const { t } = useTranslation();

  return <WithDailyAudit title={t('billing:title')}>{(result) => <BillingOverview {...result} />}</WithDailyAudit>;
}
