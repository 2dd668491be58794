import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reasonCodesText } from '#domain/agency/reason-codes.js';
import { agencySettingsSchema } from '#domain/agency/settings.js';
import { phoneNumber } from '#domain/records/fields.js';
import { typedReasonCodes } from '#src/agency/reason-code-forms.js';
import { useUpdateAgency } from '#src/agency/use-update-agency.js';
import { FixedSettings } from '#src/components/agency/fixed-settings.jsx';
import { ReasonCodeLists } from '#src/components/agency/reason-code-lists.jsx';
import { OvertimeFields } from '#src/components/pay/overtime-fields.jsx';
import { PhoneField } from '#src/forms/phone-field.jsx';
import { optional } from '#src/forms/schema.js';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { overtimeDefaults, overtimeRulesFrom, overtimeSchema } from '#src/pay/overtime-form.js';

const schema = agencySettingsSchema
  .pick({ name: true, showFirstSteps: true })
  .extend({ onCallPhone: optional(phoneNumber), overtime: overtimeSchema });

export function AgencySettingsScreen() {
  const { t } = useTranslation();
  const { agency } = useAccount();
  const { seen, save } = useUpdateAgency();
  const [shownOvertime] = useState(overtimeDefaults(agency, useToday()));

  const form = useAppForm({
    schema: schema.extend({ correctionCodes: typedReasonCodes(t), missedVisitCodes: typedReasonCodes(t) }),
    defaultValues: {
      ...seen,
      overtime: shownOvertime,
      correctionCodes: reasonCodesText(seen.correctionCodes),
      missedVisitCodes: reasonCodesText(seen.missedVisitCodes),
    },
    onSave: ({ overtime, ...typed }) =>
      save({ ...typed, overtimeRules: overtimeRulesFrom(overtime, shownOvertime, { ...agency, ...seen }) }),
  });
  const { control } = form;

  return (
    <ServerFormScreen form={form} title={t('team:hub.titles.agencySettings')}>
      <TextField
        autoCapitalize="words"
        control={control}
        hint={t('agency:settings.nameHint')}
        label={t('fields:name.name')}
        name="name"
      />
      <PhoneField
        optional
        control={control}
        hint={t('agency:settings.onCallHint')}
        label={t('fields:name.onCallPhone')}
        name="onCallPhone"
      />
      <ToggleField control={control} label={t('fields:name.showFirstSteps')} name="showFirstSteps" />
      <OvertimeFields control={control} rules={seen.overtimeRules} />
      <ReasonCodeLists control={control} />
      <FixedSettings />
    </ServerFormScreen>
  );
}
