import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { WEEKDAYS } from '#domain/calendar/days.js';
import { TASK_TYPES } from '#domain/tasks/schemas.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { ArchiveButton } from '#src/components/records/archive-button.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useFormat } from '#src/hooks/use-format.js';
import { weekdayLabel } from '#src/orders/schedule-words.js';
import { saveRecord } from '#src/store/record-thunks.js';
import { taskDefaults, taskFormSchema, taskFromForm } from '#src/tasks/task-form.js';

export function TaskEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('tasks:form.edit') : t('tasks:form.new');

  return (
    <WithOriginal entity="careTasks" params={params} title={title}>
      {(original) => <TaskForm clientId={params.clientId} original={original} title={title} />}
    </WithOriginal>
  );
}

function TaskForm({ clientId, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const form = useAppForm({
    draftKey: `task/${original?.id ?? clientId}`,
    schema: taskFormSchema,
    defaultValues: taskDefaults(original),
    onSave: (values) => dispatch(saveRecord('careTasks', original, { ...taskFromForm(values), clientId })),
  });
  const { control } = form;
  const field = (name) => ({ control, name, label: t(`fields:name.${name}`) });

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      <RecordStanding setUp record={original} />
      <ChoiceField
        {...field('taskType')}
        options={TASK_TYPES.map((value) => ({ value, label: t(`fields:value.${value}`) }))}
      />
      {useWatch({ control, name: 'taskType' }) === 'ownWords' ? (
        <>
          <TextField {...field('taskName')} hint={t('tasks:form.nameHint')} />
          <TextField {...field('taskNameEs')} optional hint={t('tasks:form.spanishHint')} />
        </>
      ) : null}
      <ChoiceField
        multiple
        {...field('weekdays')}
        options={WEEKDAYS.map((value) => ({ value, label: weekdayLabel(format, value) }))}
      />
      <ToggleField {...field('eachVisit')} hint={t('tasks:form.eachVisitHint')} />
      <TextField {...field('taskDetails')} multiline optional hint={t('tasks:form.detailsHint')} />
      {original ? (
        <ArchiveButton entity="careTasks" record={original} warning={t('tasks:form.archiveWarning')} />
      ) : null}
    </FormScreen>
  );
}
