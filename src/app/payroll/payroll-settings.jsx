import { useTranslation } from 'react-i18next';

import { startOfWeek } from '#domain/calendar/days.js';
import { adpCode, PAY_FREQUENCIES, payrollSettingsSchema } from '#domain/payroll/schemas.js';
import { useUpdateAgency } from '#src/agency/use-update-agency.js';
import { Fold } from '#src/components/layout/fold.jsx';
import { NextPeriods } from '#src/components/payroll/next-periods.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { optional } from '#src/forms/schema.js';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';

const ADP_FIELDS = ['adpCompanyCode', 'adpDoubleCode'];

const schema = payrollSettingsSchema.extend({ adpCompanyCode: optional(adpCode), adpDoubleCode: optional(adpCode) });

export function PayrollSettingsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const { seen, save } = useUpdateAgency();
  const from = startOfWeek(useToday(), agency.weekStart);
  const form = useAppForm({
    schema,
    defaultValues: seen.payroll ?? { every: 'twoWeeks', from, adpCompanyCode: null, adpDoubleCode: null },
    onSave: (payroll) => save({ payroll }),
  });
  const { control } = form;

  return (
    <ServerFormScreen form={form} title={t('payroll:settings.title')}>
      <ChoiceField
        control={control}
        label={t('payroll:settings.every')}
        name="every"
        options={PAY_FREQUENCIES.map((value) => ({ value, label: t(`payroll:every.${value}`) }))}
      />
      <DateField
        control={control}
        hint={t(agency.lastPayClose ? 'payroll:settings.anyStartHint' : 'payroll:settings.firstStartHint')}
        label={t('payroll:settings.from')}
        name="from"
      />
      <NextPeriods control={control} />
      <Fold open={Boolean(params?.forAdp || seen.payroll?.adpCompanyCode)} title={t('payroll:settings.adp')}>
        {ADP_FIELDS.map((name) => (
          <TextField
            key={name}
            optional
            autoCapitalize="characters"
            autoCorrect={false}
            control={control}
            label={t(`payroll:settings.code.${name}`)}
            name={name}
          />
        ))}
      </Fold>
    </ServerFormScreen>
  );
}
