import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ALLERGY_STATES, clientFormSchema, clientFormValues, mergeClientDraft } from '#src/clients/client-form.js';
import { AddProgramButton } from '#src/components/clients/add-program-button.jsx';
import { ClientLocations } from '#src/components/clients/client-locations.jsx';
import { UnreadTypedAllergies } from '#src/components/drugs/unread-allergies.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ArchiveButton } from '#src/components/records/archive-button.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { RecordStanding } from '#src/components/standing/record-standing.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { useFieldWords } from '#src/records/use-field-words.js';
import { saveRecord } from '#src/store/record-thunks.js';

export function ClientEditorScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = params?.id ? t('roster:client.edit') : t('roster:client.new');

  return (
    <WithOriginal entity="clients" params={params} title={title}>
      {(original) => <ClientForm navigation={navigation} original={original} title={title} />}
    </WithOriginal>
  );
}

function ClientForm({ navigation, original, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { labels, describe } = useFieldWords();
  const programs = useRecords('programs').records.filter(
    ({ id, archived }) => !archived || original?.programIds.includes(id),
  );
  const genders = [...new Set(['female', 'male', 'other', original?.gender ?? 'other'])];
  const form = useAppForm({
    draftKey: `client/${original?.id ?? 'new'}`,
    schema: clientFormSchema({ original, clients: useRecords('clients').records, today: useToday() }),
    defaultValues: clientFormValues(original),
    merge: mergeClientDraft,
    async onSave(values) {
      const { id } = await dispatch(saveRecord('clients', original, values));

      // Nobody can clock in for a client who has no location, so a new client leads straight to the location editor.
      if (!original) navigation.replace(routes.locationEditor, { clientId: id });
    },
  });
  const tickProgram = (id) =>
    form.setValue('programIds', [...form.getValues('programIds'), id], { shouldDirty: true, shouldValidate: true });
  const field = (name) => ({ control: form.control, name, label: labels[name] });

  return (
    <FormScreen form={form} title={title}>
      <RecordStanding setUp record={original} />
      <TextField {...field('firstName')} autoCapitalize="words" autoCorrect={false} />
      <TextField {...field('lastName')} autoCapitalize="words" autoCorrect={false} />
      <DateField {...field('dob')} past />
      <ChoiceField
        {...field('gender')}
        optional
        options={genders.map((value) => ({ value, label: describe('gender', value) }))}
      />
      <TextField {...field('recordNo')} autoCapitalize="characters" autoCorrect={false} />
      {programs.length > 0 ? (
        <ChoiceField
          {...field('programIds')}
          multiple
          hint={t('roster:client.programsHint')}
          options={sortBy(programs, 'name').map(({ id, name }) => ({ value: id, label: name }))}
        />
      ) : null}
      <AddProgramButton programs={programs} onAdded={tickProgram} />
      <ChoiceField
        {...field('allergyState')}
        label={labels.allergies}
        options={ALLERGY_STATES.map((value) => ({ value, label: t(`roster:client.allergyState.${value}`) }))}
      />
      {form.watch('allergyState') === 'listed' ? (
        <>
          <TextField
            {...field('allergyText')}
            multiline
            hint={t('roster:listHint')}
            label={t('roster:client.allergicTo')}
          />
          <UnreadTypedAllergies control={form.control} />
        </>
      ) : null}
      <Section gap="lg" title={t('roster:client.waiver')}>
        <TextField {...field('waiverType')} optional />
        <TextField {...field('waiverId')} optional autoCapitalize="characters" autoCorrect={false} />
        <DateField {...field('waiverStart')} optional />
        <DateField
          {...field('waiverEnd')}
          optional
          hint={original?.waiverEnd ? t('roster:client.renewalHint') : undefined}
        />
      </Section>
      {original ? <ClientLocations clientId={original.id} /> : null}
      {original ? <ArchiveButton entity="clients" record={original} warning={t('roster:client.archiving')} /> : null}
    </FormScreen>
  );
}
