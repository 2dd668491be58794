import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CONTACT_ROLES } from '#domain/about/schemas.js';
import { BLANK_CONTACT } from '#src/about/about-form.js';
import { choiceLabel } from '#src/about/about-words.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { PhoneField } from '#src/forms/phone-field.jsx';
import { TextField } from '#src/forms/text-field.jsx';

/** In About's form, a card of fields for each of the client's contacts. */
export function ContactFields({ form: { control, getValues } }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  const roles = CONTACT_ROLES.map((value) => ({ value, label: choiceLabel(t, value) }));
  const field = (index, name, label) => ({ control, label, name: `contacts.${index}.${name}` });

  async function askToRemove(index) {
    const name = getValues(`contacts.${index}.name`);
    const question = { title: t('about:form.removeQuestion', { name }), confirmLabel: t('common:remove') };

    if (!name || (await confirm({ ...question, danger: true }))) remove(index);
  }

  return (
    <Section title={t('fields:name.contacts')}>
      {fields.map(({ id }, index) => (
        <Card key={id} aria-label={t('about:form.contact', { number: index + 1 })} role="group">
          <TextField
            {...field(index, 'name', t('about:form.contactName'))}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <ChoiceField {...field(index, 'role', t('about:form.contactRole'))} options={roles} />
          <PhoneField {...field(index, 'phone', t('fields:name.phone'))} optional />
          <TextField
            {...field(index, 'note', t('about:form.contactNote'))}
            optional
            hint={t('about:form.contactNoteHint')}
          />
          <Button
            compact
            title={t('about:form.removeContact')}
            variant="dangerOutline"
            onPress={() => askToRemove(index)}
          />
        </Card>
      ))}
      <Button
        icon="plus"
        title={t('about:form.addContact')}
        variant="outline"
        onPress={() => append(BLANK_CONTACT, { shouldFocus: false })}
      />
    </Section>
  );
}
