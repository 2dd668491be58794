import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { reasonCodesText } from '#domain/agency/reason-codes.js';
import { agencySettingsSchema, settingsOf } from '#domain/agency/settings.js';
import { phoneNumber } from '#domain/records/fields.js';
import { changedFields, valuesOf } from '#domain/records/revisions.js';
import { updateAgency } from '#src/agency/agency-thunks.js';
import { typedReasonCodes } from '#src/agency/reason-code-forms.js';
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
import { useFieldWords } from '#src/records/use-field-words.js';
import { useToast } from '#src/toast/use-toast.js';

const schema = agencySettingsSchema.extend({ onCallPhone: optional(phoneNumber), overtime: overtimeSchema });

export function AgencySettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { labels, describe } = useFieldWords();
  const { agency } = useAccount();
  const [original] = useState(() => settingsOf(agency));
  const [shownOvertime] = useState(overtimeDefaults(agency, useToday()));
  const [seen, setSeen] = useState(original);

  // The failure quotes what another supervisor has saved meanwhile. Now that it has been seen, the next save replaces it.
  function quoteCrossed(error) {
    const current = error.details?.current ?? {};
    const lines = Object.entries(current).map(([field, value]) => `${labels[field]}: ${describe(field, value)}`);

    setSeen({ ...seen, ...current });
    throw Object.assign(error, { values: { current: lines.join('\n') } });
  }

  const form = useAppForm({
    schema: schema.extend({ correctionCodes: typedReasonCodes(t), missedVisitCodes: typedReasonCodes(t) }),
    defaultValues: {
      ...original,
      overtime: shownOvertime,
      correctionCodes: reasonCodesText(original.correctionCodes),
      missedVisitCodes: reasonCodesText(original.missedVisitCodes),
    },
    async onSave({ overtime, ...typed }) {
      const values = { ...typed, overtimeRules: overtimeRulesFrom(overtime, shownOvertime, { ...agency, ...seen }) };

      await dispatch(updateAgency(valuesOf(values, changedFields(seen, values)), seen)).catch(quoteCrossed);
      toast(t('agency:settings.saved'));
    },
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
