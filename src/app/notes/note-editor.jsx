import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { paragraph, shortText } from '#domain/records/fields.js';
import { namesInUse, usualSpelling } from '#domain/typing/names-in-use.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { Button } from '#src/components/button.jsx';
import { Suggestions } from '#src/components/records/suggestions.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { optional } from '#src/forms/schema.js';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useClosingAction } from '#src/forms/use-closing-action.js';
import { useGrowingHistory } from '#src/hooks/use-growing-history.js';
import { editRecord, saveRecord } from '#src/store/record-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

const schema = z.object({ text: paragraph, category: optional(shortText) });

export function NoteEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.id ? t('notes:edit') : t('notes:new');

  return (
    <WithOriginal entity="notes" params={params} title={title}>
      {(original) => <NoteForm clientId={params.clientId} original={original} title={title} />}
    </WithOriginal>
  );
}

function NoteForm({ clientId, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { records } = useGrowingHistory('notes', clientId).result;
  const categories = useMemo(() => namesInUse(records, 'category'), [records]);
  const form = useAppForm({
    draftKey: `note/${original?.id ?? clientId}`,
    schema,
    defaultValues: { text: original?.text ?? '', category: original?.category ?? '' },
    onSave: ({ text, category }) =>
      dispatch(
        saveRecord('notes', original, {
          clientId,
          text,
          category: usualSpelling(category, categories, original?.category),
        }),
      ),
  });

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={title}>
      <TextField multiline control={form.control} label={t('fields:entity.notes')} name="text" />
      <TextField optional control={form.control} label={t('fields:name.category')} name="category" />
      <Suggestions form={form} inUse={categories} name="category" />
      {original ? <RemoveButton note={original} /> : null}
    </FormScreen>
  );
}

function RemoveButton({ note }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const question = {
    title: t('notes:remove.question'),
    message: t('notes:remove.message'),
    confirmLabel: t('common:remove'),
  };
  const remove = useClosingAction({ ...question, warnsOfUnsaved: false }, async () => {
    await dispatch(editRecord('notes', note, { deleted: true }));
    toast(t('notes:remove.done'));
  });

  return (
    <Button icon="trash-can-outline" title={t('notes:remove.action')} variant="dangerOutline" onPress={remove.run} />
  );
}
