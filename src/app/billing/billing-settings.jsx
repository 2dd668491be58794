import { useTranslation } from 'react-i18next';

import { billingSettingsSchema } from '#domain/billing/schemas.js';
import { useUpdateAgency } from '#src/agency/use-update-agency.js';
import { DateField } from '#src/forms/date-field.jsx';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';

export function BillingSettingsScreen() {
  const { t } = useTranslation();
  const { seen, save } = useUpdateAgency();
  const form = useAppForm({
    schema: billingSettingsSchema,
    // The day has no default, since a wrong one bills visits twice or never.
    defaultValues: seen.billing ?? { from: null, needsNotes: true },
    onSave: (billing) => save({ billing }),
  });
  const { control } = form;

  return (
    <ServerFormScreen form={form} title={t('billing:settings.title')}>
      <DateField
        control={control}
        hint={t('billing:settings.fromHint')}
        label={t('billing:settings.from')}
        name="from"
      />
      <ToggleField
        control={control}
        hint={t('billing:settings.needsNotesHint')}
        label={t('billing:settings.needsNotes')}
        name="needsNotes"
      />
    </ServerFormScreen>
  );
}
