import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { openPeriod, periodAfter } from '#domain/payroll/pay-periods.js';
import { payrollSettingsSchema } from '#domain/payroll/schemas.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { periodDates } from '#src/payroll/payroll-words.js';

const scheduleSchema = payrollSettingsSchema.pick({ every: true, from: true });

/** The next three pay periods that the settings form would give. */
export function NextPeriods({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: payroll } = scheduleSchema.safeParse(useWatch({ control }));
  const agency = { ...useAccount().agency, payroll };

  if (!payroll) return null;

  const first = openPeriod(agency);
  const second = periodAfter(agency, first);
  const dates = [first, second, periodAfter(agency, second)].map((period) => periodDates(format, period));

  return <Notice icon="calendar-range" message={dates.join('\n')} title={t('payroll:settings.next')} tone="neutral" />;
}
