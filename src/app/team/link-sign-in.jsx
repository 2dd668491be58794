import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { id, paragraph } from '#domain/records/fields.js';
import { mayLink, signInLabel } from '#domain/team/identity.js';
import { foldName } from '#domain/typing/fold-text.js';
import { Notice } from '#src/components/notice.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { SelectField } from '#src/forms/select-field.jsx';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';
import { linkMember } from '#src/team/team-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

const schema = z.object({ id, reason: paragraph });

/** Gives the sign-in of a newcomer, whose id is in the route, to the account that she already has. */
export function LinkSignInScreen({ navigation, route }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="users" params={route.params} title={t('team:link.title')}>
      {(newcomer) => <LinkForm newcomer={newcomer} onLinked={() => navigation.popTo(routes.team)} />}
    </WithOriginal>
  );
}

function LinkForm({ newcomer, onLinked }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { user } = useAccount();
  const accounts = useRecords('users').records.filter((member) => member.id !== newcomer.id && mayLink(user, member));
  const signIn = signInLabel(newcomer);

  const options = sortBy(accounts, ({ displayName }) => foldName(displayName)).map((account) => ({
    value: account.id,
    label: account.displayName,
    detail: joinWithDots([!account.active && t('team:membership.deactivated'), signInLabel(account)]),
  }));

  const form = useAppForm({
    schema,
    defaultValues: { id: null, reason: '' },
    async onSave(values) {
      const { displayName: name, active } = accounts.find((account) => account.id === values.id);
      const effect = active
        ? t('team:link.effect', { signIn, name })
        : t('team:link.effectDeactivated', { signIn, name });
      const agreed = await confirm({
        title: t('team:link.question', { name }),
        message: values.id === user.id ? t('team:link.effectOwn', { signIn }) : effect,
        confirmLabel: t('team:link.confirm'),
      });

      if (!agreed) return false;
      await dispatch(linkMember({ action: 'link', requestId: newcomer.id, ...values }));
      toast(t('team:link.done', { name }));
      onLinked();
    },
  });
  const { control } = form;

  return (
    <ServerFormScreen form={form} saveLabel={t('team:link.action')} title={t('team:link.title')}>
      <Notice icon="link-variant" message={t('team:link.about', { signIn })} title={newcomer.displayName} />
      <SelectField
        control={control}
        hint={t('team:link.accountHint')}
        label={t('team:link.account')}
        name="id"
        options={options}
      />
      <TextField
        multiline
        control={control}
        hint={t('team:link.reasonHint')}
        label={t('common:reason')}
        name="reason"
      />
    </ServerFormScreen>
  );
}
