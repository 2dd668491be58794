import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { CODE_STATUSES, DRINK_THICKNESSES, FOOD_TEXTURES, RISKS } from '#domain/about/schemas.js';
import { fullName } from '#domain/clients/clients.js';
import { sameValue } from '#domain/records/revisions.js';
import { aboutFormSchema, aboutFormValues, mergeAboutDraft } from '#src/about/about-form.js';
import { choiceLabel, codeStatusLines } from '#src/about/about-words.js';
import { ContactFields } from '#src/components/about/contact-fields.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { FormScreen } from '#src/forms/form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { editRecord } from '#src/store/record-thunks.js';

export function AboutEditorScreen({ route: { params } }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="clients" params={params} title={t('about:form.title')}>
      {(client) => <AboutForm client={client} />}
    </WithOriginal>
  );
}

function AboutForm({ client }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const form = useAppForm({
    draftKey: `about/${client.id}`,
    schema: aboutFormSchema,
    defaultValues: aboutFormValues(client),
    merge: mergeAboutDraft,
    async onSave(values) {
      // One stray tap while scrolling could change whether she is resuscitated.
      const question = {
        title: t('about:form.codeStatusQuestion', { name: fullName(client) }),
        message: codeStatusLines(t, values).join('\n'),
        confirmLabel: t('about:form.changeCodeStatus'),
        cancelLabel: t('common:form.keepEditing'),
      };

      if (!sameValue(values.codeStatus, client.codeStatus) && !(await confirm(question))) return false;

      return dispatch(editRecord('clients', client, values));
    },
  });
  const field = (name) => ({ control: form.control, name, label: t(`fields:name.${name}`), optional: true });
  const hinted = (name) => ({ ...field(name), hint: t(`about:form.hint.${name}`) });
  const options = (values) => values.map((value) => ({ value, label: choiceLabel(t, value) }));

  return (
    <FormScreen form={form} subtitle={fullName(client)} title={t('about:form.title')}>
      <TextField {...field('preferredName')} autoCapitalize="words" autoCorrect={false} />
      <TextField {...field('spokenLanguage')} />
      <TextField {...hinted('communication')} multiline />
      <TextField {...hinted('howToGetIn')} multiline autoCorrect={false} />
      <ContactFields form={form} />
      <Section gap="lg" title={t('about:health')}>
        <ChoiceField {...hinted('codeStatus')} options={options(CODE_STATUSES)} />
        <TextField {...hinted('codeStatusNote')} />
        <ChoiceField {...field('risks')} multiple options={options(RISKS)} />
        <TextField {...hinted('otherRisks')} multiline />
        <ChoiceField {...field('foodTexture')} options={options(FOOD_TEXTURES)} />
        <ChoiceField {...field('drinkThickness')} options={options(DRINK_THICKNESSES)} />
        <TextField {...hinted('diet')} multiline />
        <TextField {...hinted('mobility')} multiline />
        <TextField {...hinted('diagnoses')} multiline />
      </Section>
    </FormScreen>
  );
}
