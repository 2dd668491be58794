import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { longText, name } from '#domain/records/fields.js';
import { parseNumber } from '#domain/typing/typed-numbers.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { NumberField } from '#src/forms/number-field.jsx';
import { optional } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { saveRecord } from '#src/store/record-thunks.js';

const RANGE = 'goals:form.range';
const schema = z.object({
  title: name,
  targetRate: z.int().min(0, RANGE).max(100, RANGE),
  teachingSteps: optional(longText),
  archived: z.boolean(),
});
const parsePercent = (typed) => parseNumber(typed.replace(/%\s*$/, ''));

export function GoalEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('goals:form.edit') : t('goals:form.new');

  return (
    <WithOriginal entity="goals" params={params} title={title}>
      {(original) => <GoalForm clientId={params.clientId} original={original} title={title} />}
    </WithOriginal>
  );
}

function GoalForm({ clientId, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useAppForm({
    draftKey: `goal/${original?.id ?? clientId}`,
    schema,
    defaultValues: {
      title: original?.title ?? '',
      targetRate: original?.targetRate ?? 80,
      teachingSteps: original?.teachingSteps ?? '',
      archived: original?.active === false,
    },
    onSave: ({ archived, ...values }) =>
      dispatch(saveRecord('goals', original, { ...values, clientId, active: !archived })),
  });
  const field = (key) => ({ control: form.control, name: key, label: t(`fields:name.${key}`) });

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      <RecordStanding setUp record={original} />
      <TextField {...field('title')} multiline hint={t('goals:form.titleHint')} />
      <NumberField {...field('targetRate')} whole hint={t('goals:form.targetHint')} parse={parsePercent} unit="%" />
      <TextField {...field('teachingSteps')} multiline optional hint={t('goals:form.stepsHint')} />
      {original ? <ToggleField {...field('archived')} hint={t('goals:form.archiveWarning')} /> : null}
    </FormScreen>
  );
}
