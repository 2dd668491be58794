import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { day, name } from '#domain/records/fields.js';
import { credentialsOf } from '#domain/team/credentials.js';
import { foldName } from '#domain/typing/fold-text.js';
import { namesInUse } from '#domain/typing/names-in-use.js';
import { Button } from '#src/components/button.jsx';
import { Suggestions } from '#src/components/records/suggestions.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { DateField } from '#src/forms/date-field.jsx';
import { notBefore, optional, requiredWhen } from '#src/forms/schema.js';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useClosingAction } from '#src/forms/use-closing-action.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useServices } from '#src/hooks/use-services.js';
import { useToday } from '#src/hooks/use-today.js';
import { saveCredential } from '#src/team/team-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

// `expired` are the folded names of the credentials that a new one would renew too late.
const schemaFor = (today, expired) =>
  z
    .object({
      name,
      issuedOn: optional(day.refine((issuedOn) => issuedOn <= today, 'credentials:issuedLater')),
      neverExpires: z.boolean(),
      expiresOn: optional(day),
    })
    .check(
      requiredWhen('expiresOn', ({ neverExpires }) => !neverExpires),
      // The daily audit needs to know which visits fell between the two.
      requiredWhen('issuedOn', (values) => expired.includes(foldName(values.name ?? ''))),
      notBefore('expiresOn', 'issuedOn', 'credentials:expiresEarlier'),
    );

export function CredentialEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const find = (member, id) => member.credentials?.find((credential) => credential.id === id) ?? null;

  return (
    <WithOriginal entity="users" params={{ id: params.userId }} title={t('fields:name.credential')}>
      {(member) => (
        <CredentialForm
          member={member}
          original={find(member, params.credentialId)}
          renewed={find(member, params.renewsId)}
        />
      )}
    </WithOriginal>
  );
}

// The names that the team's credentials have, and then the common ones.
function useCredentialNames() {
  const { t } = useTranslation();
  const held = useRecords('users').records.flatMap(({ credentials = [] }) => credentials);
  const common = Object.values(t('credentials:common', { returnObjects: true }));

  return namesInUse([...held, ...common.map((text) => ({ name: text }))], 'name');
}

function CredentialForm({ member, original, renewed }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { cipher } = useServices();
  const names = useCredentialNames();
  const today = useToday();
  const expired = credentialsOf(original ? {} : member, today)
    .filter(({ status }) => status === 'expired')
    .map((credential) => foldName(credential.name));
  // One id for the form's life, so that saving again after a lost answer adds nothing twice.
  const [id] = useState(() => original?.id ?? cipher.randomId());

  async function send(after) {
    await dispatch(saveCredential({ userId: member.id, before: original, after }));
    toast(after ? t('credentials:saved') : t('credentials:removed'));
  }

  const form = useAppForm({
    schema: schemaFor(today, expired),
    defaultValues: {
      name: (original ?? renewed)?.name ?? '',
      issuedOn: original?.issuedOn ?? null,
      neverExpires: original?.expiresOn === null,
      expiresOn: original?.expiresOn ?? null,
    },
    onSave: ({ neverExpires, ...fields }) => send({ id, ...fields }),
  });
  const { control } = form;
  const renewsExpired = expired.includes(foldName(form.watch('name')));

  return (
    <ServerFormScreen
      form={form}
      subtitle={member.displayName}
      title={renewed ? t('credentials:renewal') : t('fields:name.credential')}
    >
      <TextField control={control} label={t('fields:name.name')} name="name" />
      <Suggestions form={form} inUse={names} name="name" />
      <DateField
        control={control}
        hint={renewsExpired ? t('credentials:issuedHint') : undefined}
        label={t('credentials:issuedOn')}
        name="issuedOn"
        optional={!renewsExpired}
      />
      {form.watch('neverExpires') ? null : (
        <DateField
          control={control}
          hint={t('credentials:expiresHint')}
          label={t('credentials:expiresOn')}
          name="expiresOn"
        />
      )}
      <ToggleField
        control={control}
        label={t('credentials:neverExpires')}
        name="neverExpires"
        onChange={() => form.setValue('expiresOn', null)}
      />
      {original ? <RemoveButton credential={original} onRemove={() => send(null)} /> : null}
    </ServerFormScreen>
  );
}

function RemoveButton({ credential, onRemove }) {
  const { t } = useTranslation();
  const title = t('common:remove');
  const { run, busy } = useClosingAction(
    {
      title: t('credentials:removeQuestion', { name: credential.name }),
      message: t('credentials:removeEffect'),
      confirmLabel: title,
      warnsOfUnsaved: false,
    },
    onRemove,
  );

  return <Button busy={busy} title={title} variant="dangerOutline" onPress={run} />;
}
