import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { paragraph } from '#domain/records/fields.js';
import { useClientName } from '#src/clients/use-client-name.js';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { createRecord } from '#src/store/record-thunks.js';

const schema = z.object({ text: paragraph });

export function WaiverAddendumScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clientId, id, day } = route.params;
  const form = useAppForm({
    draftKey: `addendum/${id}`,
    schema,
    defaultValues: { text: '' },
    onSave: ({ text }) => dispatch(createRecord('addenda', { clientId, day, waiverNoteId: id, text })),
  });

  return (
    <FormScreen form={form} subtitle={useClientName(clientId)} title={t('waiver:addendum.new')}>
      <TextField
        multiline
        control={form.control}
        hint={t('waiver:addendum.hint')}
        label={t('fields:entity.addenda')}
        name="text"
      />
    </FormScreen>
  );
}
