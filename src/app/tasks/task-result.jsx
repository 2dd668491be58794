import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { longText, paragraph } from '#domain/records/fields.js';
import { TASK_RESULTS } from '#domain/tasks/schemas.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Byline } from '#src/components/byline.jsx';
import { Card } from '#src/components/card.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { ChangeHistory } from '#src/components/records/change-history.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ResultChip } from '#src/components/tasks/result-chip.jsx';
import { SignedNoteNotice } from '#src/components/tasks/signed-note-notice.jsx';
import { Text } from '#src/components/text.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { optional } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecord } from '#src/hooks/use-record.js';
import { editRecord } from '#src/store/record-thunks.js';
import { resultLabel, taskLabel } from '#src/tasks/task-words.js';

/** One task's result: a form for its author and for supervisors, and a page to read for colleagues. */
export function TaskResultScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { user, isSupervisor } = useAccount();
  const { record } = useRecord('taskResults', params);
  const clientName = useClientName(params.clientId);

  if (record && record.userId !== user.id && !isSupervisor) {
    return (
      <Screen subtitle={clientName} title={taskLabel(record)}>
        <Card>
          <Row>
            <ResultChip result={record.result} />
          </Row>
          {record.notes ? <Text>{record.notes}</Text> : null}
          <Byline record={record} />
        </Card>
        <ChangeHistory record={record} />
      </Screen>
    );
  }

  return (
    <WithOriginal entity="taskResults" params={params} title={t('fields:entity.taskResults')}>
      {(original) => <ResultForm clientName={clientName} original={original} record={record ?? original} />}
    </WithOriginal>
  );
}

function ResultForm({ original, record, clientName }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const needsReason = original.userId !== useAccount().user.id;
  const form = useAppForm({
    draftKey: `taskResult/${original.id}`,
    schema: z.object({
      result: z.enum(TASK_RESULTS).nullable(),
      notes: optional(longText),
      reason: needsReason ? paragraph : z.string(),
    }),
    defaultValues: { result: original.result ?? null, notes: original.notes ?? '', reason: '' },
    onSave: ({ reason, ...changes }) => dispatch(editRecord('taskResults', original, changes, { reason })),
  });
  const field = (name) => ({ control: form.control, name, label: t(`fields:name.${name}`) });

  return (
    <FormScreen form={form} subtitle={clientName} title={taskLabel(original)}>
      <Byline record={record} />
      <RecordStanding record={record} />
      <SignedNoteNotice clientId={original.clientId} day={original.day} visitId={original.visitId} />
      <ChoiceField
        {...field('result')}
        options={[...TASK_RESULTS, null].map((value) => ({ value, label: resultLabel(value) }))}
      />
      <TextField {...field('notes')} multiline optional hint={t('tasks:result.notesHint')} />
      {needsReason ? <TextField {...field('reason')} multiline hint={t('review:reasonHint')} /> : null}
      <ChangeHistory record={record} />
    </FormScreen>
  );
}
